import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SPACING } from '../../styles/tokens';

const QUESTION = 'Leave without saving this alert?';

interface DiscardPromptProps {
  onDiscard: () => void;
  onCancel: () => void;
}

export function DiscardPrompt({ onDiscard, onCancel }: DiscardPromptProps): ReactElement {
  useAnnouncement(QUESTION);
  return (
    <Card>
      <AppText preset="bodyStrong" role="alert" aria-live="assertive" align="center">
        {QUESTION}
      </AppText>
      <View style={styles.buttons}>
        <Button label="Discard" variant="destructive" onPress={onDiscard} style={styles.button} />
        <Button label="Keep editing" onPress={onCancel} style={styles.button} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
