import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { applyOpacity } from '../../styles/applyOpacity';
import { MAX_CONTROL_FONT_SCALE, RADII, SPACING } from '../../styles/tokens';
import { AppText } from '../ui/AppText';

export function SceneNotes({ notes }: { notes: string[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      {notes.length > 0 && (
        <View style={[styles.notes, { backgroundColor: applyOpacity(colors.background, 0.7) }]}>
          {notes.map((note) => (
            <AppText
              key={note}
              preset="footnote"
              color="textTertiary"
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            >
              {note}
            </AppText>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'flex-start',
    marginHorizontal: -SPACING.sm,
    marginBottom: SPACING.xs,
    pointerEvents: 'none',
  },
  notes: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs, borderRadius: RADII.field },
});
