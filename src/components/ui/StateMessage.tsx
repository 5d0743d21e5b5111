import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { RADII, SPACING } from '../../styles/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import type { LabelledAction } from './TextButton';

export interface StateMessageProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: LabelledAction;
}

/** An empty or error state: what happened, and the next step. */
export function StateMessage({ icon, title, message, action }: StateMessageProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.iconCircle, { backgroundColor: colors.surfaceRaised }]}>
        <Icon icon={icon} color="textSecondary" size="lg" />
      </View>
      <AppText preset="heading" role="heading" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  iconCircle: { padding: SPACING.lg, marginBottom: SPACING.xs, borderRadius: RADII.pill },
  message: { maxWidth: 340 },
  action: { marginTop: SPACING.sm },
});
