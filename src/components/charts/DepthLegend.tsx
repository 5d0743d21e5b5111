import type { ReactElement } from 'react';
import { useSettings } from '../../hooks/useSettings';
import { formatDistance } from '../../services/formatting/formatDistance';
import { DEPTH_STOPS, MAX_SCALE_DEPTH_KM } from '../../styles/depthScale';
import { GradientLegend } from './GradientLegend';

const GRADIENT_STOPS = DEPTH_STOPS.map(({ depthKm, color }) => ({
  offset: depthKm / MAX_SCALE_DEPTH_KM,
  color,
}));

export function DepthLegend(): ReactElement {
  const { units } = useSettings();
  const endLabel = `${formatDistance(MAX_SCALE_DEPTH_KM, units)} deep`;
  return <GradientLegend stops={GRADIENT_STOPS} startLabel="0" endLabel={endLabel} />;
}
