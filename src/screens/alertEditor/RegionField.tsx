import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Icon } from '../../components/ui/Icon';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { RadioRow } from '../../components/ui/RadioRow';
import {
  listRuleRegions,
  resolveRuleRegion,
  type AlertFormValues,
} from '../../services/alerts/rules/alertForm';
import { REGIONS } from '../../services/geometry/regions';
import type { RegionId } from '../../types/filter';

export function RegionField(): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  const { field } = useController<AlertFormValues, 'region'>({ name: 'region' });
  const type = useWatch<AlertFormValues, 'type'>({ name: 'type' });
  const regions = listRuleRegions(type);
  const selectedRegion = resolveRuleRegion(type, field.value);
  if (regions.length === 0) return null;

  function selectRegion(region: RegionId): void {
    field.onChange(region);
    setIsExpanded(false);
  }

  return (
    <ListGroup>
      <ListRow
        title="Region"
        subtitle={REGIONS[selectedRegion].label}
        trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textTertiary" />}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        regions.map((region) => (
          <RadioRow
            key={region}
            title={REGIONS[region].label}
            isSelected={region === selectedRegion}
            onPress={() => selectRegion(region)}
          />
        ))}
    </ListGroup>
  );
}
