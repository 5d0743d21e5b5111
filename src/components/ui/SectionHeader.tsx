import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_TARGET, SPACING } from '../../styles/tokens';
import { AppText } from './AppText';
import { TextButton, type LabelledAction } from './TextButton';

interface SectionHeaderProps {
  title: string;
  action?: LabelledAction;
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText preset="heading" role="heading" style={styles.title}>
        {title}
      </AppText>
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_TARGET,
    // Offsets the gap between cards, so that the header belongs to the card below it.
    marginBottom: -SPACING.sm,
  },
  title: { flex: 1 },
});
