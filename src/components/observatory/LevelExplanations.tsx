import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ALERT_LEVEL_MEANINGS,
  COLOR_CODE_MEANINGS,
} from '../../services/observatory/describeVolcanoStatus';
import { COLOR_CODE_COLORS } from '../../styles/alertLevelScale';
import { SPACING } from '../../styles/tokens';
import type { AlertLevel, ColorCode } from '../../types/observatory';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { AlertLevelBadge, ScaleBadge } from './AlertLevelBadge';

function Explanation({ badge, meaning }: { badge: ReactNode; meaning: string }): ReactElement {
  return (
    <View accessible style={styles.row}>
      <View style={styles.badge}>{badge}</View>
      <AppText preset="caption" color="textSecondary" style={styles.meaning}>
        {meaning}
      </AppText>
    </View>
  );
}

interface LevelExplanationsProps {
  alertLevels: AlertLevel[];
  colorCodes: ColorCode[];
}

export function LevelExplanations({
  alertLevels,
  colorCodes,
}: LevelExplanationsProps): ReactElement {
  return (
    <Card>
      <AppText preset="captionStrong">Alert level, for people on the ground</AppText>
      {alertLevels.map((level) => (
        <Explanation
          key={level}
          badge={<AlertLevelBadge alertLevel={level} />}
          meaning={ALERT_LEVEL_MEANINGS[level]}
        />
      ))}
      <Divider />
      <AppText preset="captionStrong">Aviation color, for ash in the air</AppText>
      {colorCodes.map((code) => (
        <Explanation
          key={code}
          badge={
            <ScaleBadge
              text={code === 'unassigned' ? 'None' : code}
              color={COLOR_CODE_COLORS[code]}
            />
          }
          meaning={COLOR_CODE_MEANINGS[code]}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  badge: { minWidth: 80 },
  meaning: { flex: 1 },
});
