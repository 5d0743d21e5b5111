import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatAlertLevel } from '../../services/observatory/describeVolcanoStatus';
import { ALERT_LEVEL_COLORS } from '../../styles/alertLevelScale';
import { MAX_CONTROL_FONT_SCALE, SPACING } from '../../styles/tokens';
import type { AlertLevel } from '../../types/observatory';
import { AppText } from '../ui/AppText';

export function ScaleBadge({ text, color }: { text: string; color: string }): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: color }]}>
      <AppText
        preset="label"
        color="onScale"
        align="center"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

export function AlertLevelBadge({ alertLevel }: { alertLevel: AlertLevel | null }): ReactElement {
  return (
    <ScaleBadge
      text={formatAlertLevel(alertLevel)}
      color={ALERT_LEVEL_COLORS[alertLevel ?? 'unassigned']}
    />
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs, borderRadius: 7 },
  text: { textTransform: 'uppercase', letterSpacing: 0.4 },
});
