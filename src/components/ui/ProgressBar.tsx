import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useTheme } from '../../hooks/useTheme';

const BAR_HEIGHT = 8;

interface ProgressBarProps {
  label: string;
  /** An integer in [0, 100]. */
  percent: number;
}

export function ProgressBar({ label, percent }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Bar
        progress={percent / 100}
        // An animation would compete for the thread with the work that it reports.
        animated={false}
        width={null}
        height={BAR_HEIGHT}
        borderWidth={0}
        borderRadius={BAR_HEIGHT / 2}
        color={colors.accent}
        unfilledColor={colors.border}
      />
    </View>
  );
}
