import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SPACING } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextButton, type LabelledAction } from './TextButton';
import { TintedCard, type Tone } from './TintedCard';

interface NoticeProps {
  tone: Tone;
  icon: LucideIcon;
  title?: string;
  message?: string;
  action?: LabelledAction;
}

/** An inline status message, which screen readers announce when it appears. */
export function Notice({ tone, icon, title, message, action }: NoticeProps): ReactElement {
  useAnnouncement(title ?? message);
  return (
    <TintedCard tone={tone} style={[styles.notice, action && styles.noticeWithAction]}>
      <Icon icon={icon} color={tone} />
      <View style={styles.content}>
        <View accessible role="alert" aria-live="polite">
          {title !== undefined && <AppText preset="bodyStrong">{title}</AppText>}
          {message !== undefined && (
            <AppText color={title === undefined ? 'text' : 'textSecondary'}>{message}</AppText>
          )}
        </View>
        {action && <TextButton {...action} />}
      </View>
    </TintedCard>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
  noticeWithAction: { paddingBottom: 0 },
  content: { flex: 1 },
});
