import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { formatAge } from '../../services/formatting/formatTime';
import { SPACING } from '../../styles/tokens';
import type { NoticeSummary } from '../../types/observatory';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface NoticeRowProps {
  notice: NoticeSummary;
  onPress: () => void;
  /** Precedes the notice's age. */
  byline?: string;
  isSelected?: boolean;
}

export function NoticeRow({ notice, onPress, byline, isSelected }: NoticeRowProps): ReactElement {
  const ageText = formatAge(notice.published, useNow());
  const isEruptive = notice.phase === 'fountaining' || notice.phase === 'lavaActive';
  return (
    <Touchable
      label={`${notice.title}, ${ageText}. ${notice.synopsis}`}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText preset="footnote" color="textTertiary">
          {byline === undefined ? ageText : `${byline} · ${ageText}`}
        </AppText>
        <View style={styles.titleRow}>
          {isEruptive && <Icon icon={Flame} color="data" size="sm" />}
          <AppText preset="bodyStrong" color={isSelected ? 'accent' : 'text'} style={styles.text}>
            {notice.title}
          </AppText>
        </View>
        <AppText preset="caption" color="textSecondary" numberOfLines={2}>
          {notice.synopsis}
        </AppText>
      </View>
      <Icon icon={ChevronRight} color={isSelected ? 'accent' : 'textTertiary'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  text: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
