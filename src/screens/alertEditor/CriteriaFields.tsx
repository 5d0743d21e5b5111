import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { AlertExplanation } from '../../components/alerts/AlertExplanation';
import { ListGroup } from '../../components/ui/ListGroup';
import { Notice } from '../../components/ui/Notice';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSettings } from '../../hooks/useSettings';
import { HOME_POINT_MESSAGE, type AlertFormValues } from '../../services/alerts/rules/alertForm';
import { ThresholdField } from './ThresholdField';
import { ToggleField } from './ToggleField';

const EXPLANATIONS = {
  swarm: {
    title: 'When a swarm begins',
    text: 'A swarm is 10 or more quakes close together within 24 hours. You get one alert for each swarm, not one for each quake.',
  },
  lava: {
    title: 'When new lava appears',
    text: 'You get an alert when the Hawaiian Volcano Observatory reports that lava has started, reports flows in an activity notice, or raises a volcano to WARNING. It covers the whole island.',
  },
  fountain: {
    title: 'When fountaining starts',
    text: 'You get one alert for each episode at any volcano, in the Hawaiian Volcano Observatory’s own words. Its notice usually comes 20–30 minutes after the start.',
  },
};

/** The fields, or the explanation, of the selected rule type. */
export function CriteriaFields(): ReactElement {
  const navigation = useAppNavigation();
  const { homePoint } = useSettings();
  const { control } = useFormContext<AlertFormValues>();
  const [type, hasMinMag] = useWatch({ control, name: ['type', 'hasMinMag'] });

  if (type === 'swarm' || type === 'lava' || type === 'fountain') {
    return <AlertExplanation {...EXPLANATIONS[type]} />;
  }

  const isMinMagOptional = type === 'depth' || type === 'proximity';
  return (
    <>
      {type === 'proximity' && homePoint === null && (
        <Notice
          tone="warning"
          icon={House}
          title={HOME_POINT_MESSAGE}
          message="Distance is measured from there."
          action={{ label: 'Set home point', onPress: () => navigation.navigate('HomePoint') }}
        />
      )}
      <ListGroup>
        {type === 'depth' && <ThresholdField name="maxDepthKm" />}
        {type === 'proximity' && <ThresholdField name="radiusKm" />}
        {type === 'tilt' && <ThresholdField name="tiltDeltaMicrorad" />}
        {isMinMagOptional && <ToggleField name="hasMinMag" label="Ignore small quakes" />}
        {(type === 'mag' || (isMinMagOptional && hasMinMag)) && <ThresholdField name="minMag" />}
      </ListGroup>
    </>
  );
}
