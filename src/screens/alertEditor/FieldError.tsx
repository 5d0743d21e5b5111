import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SPACING } from '../../styles/tokens';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (message === undefined) return null;
  return (
    <AppText
      preset="caption"
      color="danger"
      align="right"
      role="alert"
      aria-live="polite"
      style={styles.error}
    >
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  error: { marginTop: SPACING.xs },
});
