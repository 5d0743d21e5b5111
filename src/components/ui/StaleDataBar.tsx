import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SPACING } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TintedCard } from './TintedCard';

/** A compact bar that states the age of cached content. */
export function StaleDataBar({ title, detail }: { title: string; detail?: string }): ReactElement {
  useAnnouncement(title);
  return (
    <TintedCard tone="warning" accessible role="alert" aria-live="polite" style={styles.bar}>
      <Icon icon={CloudOff} color="warning" size="sm" />
      <View style={styles.text}>
        <AppText preset="captionStrong">{title}</AppText>
        {detail !== undefined && (
          <AppText preset="footnote" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
    </TintedCard>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  text: { flexShrink: 1 },
});
