import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ServerImage } from '../../../components/observatory/ServerImage';
import { ZoomableView } from '../../../components/observatory/ZoomableView';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { THEMES } from '../../../styles/themes';
import { RADII } from '../../../styles/tokens';
import type { TiltPlot } from '../../../types/observatory';
import { TiltCardHeader } from './TiltCardHeader';

const PLOT_ASPECT_RATIO = 3;

interface TiltImageCardProps {
  /** Undefined if the server has never received this plot. */
  plot: TiltPlot | undefined;
  rangeControl: ReactNode;
}

/** Shows the USGS image in place of a chart whose values could not be read. */
export function TiltImageCard({ plot, rangeControl }: TiltImageCardProps): ReactElement {
  return (
    <Card>
      <TiltCardHeader rangeControl={rangeControl}>
        <AppText preset="heading" role="heading">
          Values unavailable
        </AppText>
      </TiltCardHeader>
      <AppText preset="caption" color="textSecondary">
        {plot
          ? 'Ōlaʻi couldn’t read this plot’s scale and won’t guess. Here it is as USGS published it.'
          : 'USGS hasn’t supplied this plot. Try the other range, or check back later.'}
      </AppText>
      {plot && (
        <ZoomableView
          label="USGS plot of summit tilt"
          aspectRatio={PLOT_ASPECT_RATIO}
          style={styles.image}
        >
          <ServerImage urls={[plot.imageUrl]} contentFit="contain" />
        </ZoomableView>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  image: {
    height: 230,
    borderRadius: RADII.field,
    overflow: 'hidden',
    backgroundColor: THEMES.light.colors.surface,
  },
});
