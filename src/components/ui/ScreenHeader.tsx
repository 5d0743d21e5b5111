import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { MAX_CONTROL_FONT_SCALE, MIN_TOUCH_TARGET, SPACING } from '../../styles/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title?: string;
  /** An `IconButton`. */
  action?: ReactNode;
}

/** The header of a stack screen. */
export function ScreenHeader({ title, action }: ScreenHeaderProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon={ChevronLeft} label="Back" onPress={() => navigation.goBack()} />
      <View style={styles.title}>
        {title !== undefined && (
          <AppText
            preset="headerTitle"
            role="heading"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {title}
          </AppText>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  action: { minWidth: MIN_TOUCH_TARGET },
});
