import { useAtomValue } from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { ListGroup } from '../../components/ui/ListGroup';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { TextButton } from '../../components/ui/TextButton';
import { feedbackAtom, useIsSendingFeedback } from '../../hooks/useFeedbackDelivery';
import { useNow } from '../../hooks/useNow';
import { useSaveRecord } from '../../hooks/useSaveRecord';
import { feedbackRecord, setFeedbackStatus } from '../../services/feedback/feedbackQueue';
import { formatAge } from '../../services/formatting/formatTime';
import { SPACING } from '../../styles/tokens';
import type { Feedback } from '../../types/feedback';
import { CATEGORY_OPTIONS } from './categoryOptions';

const STATUS_STYLES = {
  sending: { label: 'Sending…', icon: Clock, color: 'textSecondary' },
  queued: { label: 'Queued', icon: Clock, color: 'warning' },
  sent: { label: 'Sent', icon: CircleCheck, color: 'success' },
  failed: { label: 'Not accepted', icon: CircleAlert, color: 'danger' },
} as const;

function FeedbackRow({ id, category, message, createdAt, status }: Feedback): ReactElement {
  const now = useNow();
  const saveFeedback = useSaveRecord(feedbackRecord);
  const displayedStatus = useIsSendingFeedback() && status === 'queued' ? 'sending' : status;
  const { label, icon, color } = STATUS_STYLES[displayedStatus];
  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <AppText preset="caption" color="textSecondary" style={styles.category}>
          {CATEGORY_OPTIONS[category].label} · {formatAge(createdAt, now)}
        </AppText>
        <Icon icon={icon} color={color} size="sm" />
        <AppText preset="captionStrong" color={color} aria-live="polite">
          {label}
        </AppText>
      </View>
      <AppText selectable>{message}</AppText>
      {displayedStatus === 'queued' && (
        <AppText preset="footnote" color="textTertiary">
          Saved on this device. It will be sent as soon as Ōlaʻi can connect.
        </AppText>
      )}
      {status === 'failed' && (
        <TextButton
          label="Try again"
          onPress={() => void saveFeedback((items) => setFeedbackStatus(items, id, 'queued'))}
        />
      )}
    </View>
  );
}

export function FeedbackHistory(): ReactElement | null {
  const items = useAtomValue(feedbackAtom);
  if (items.length === 0) return null;
  return (
    <>
      <SectionHeader title="Your messages" />
      <ListGroup>
        {[...items].reverse().map((item) => (
          <FeedbackRow key={item.id} {...item} />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingVertical: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  category: { flex: 1 },
});
