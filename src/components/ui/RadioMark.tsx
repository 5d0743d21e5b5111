import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';

export function RadioMark({ isSelected }: { isSelected: boolean }): ReactElement {
  const { colors } = useTheme();
  const borderStyle = isSelected
    ? { borderColor: colors.accent, borderWidth: 7 }
    : { borderColor: colors.textTertiary, borderWidth: 2 };
  return <View style={[styles.mark, borderStyle]} />;
}

const styles = StyleSheet.create({
  mark: { width: 22, height: 22, borderRadius: 11 },
});
