import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import { useTheme } from '../../hooks/useTheme';

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

/** Occupies the space of content that is loading. */
export function Skeleton({ width = '100%', height, radius = 8 }: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={{ width, height, borderRadius: radius, backgroundColor: colors.surfaceRaised }} />
  );
}
