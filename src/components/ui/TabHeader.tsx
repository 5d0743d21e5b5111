import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_CONTROL_FONT_SCALE, MIN_TOUCH_TARGET, SPACING } from '../../styles/tokens';
import { AppText } from './AppText';

interface TabHeaderProps {
  title: string;
  subtitle?: ReactNode;
  action?: ReactNode;
}

/** The large title at the top of a tab. */
export function TabHeader({ title, subtitle, action }: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText preset="title" role="heading" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {title}
        </AppText>
        {subtitle}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_TARGET,
  },
  titles: { flex: 1 },
});
