import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/tokens';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

interface SliderRowProps {
  title: string;
  detail: string;
  /** Adds a play and pause button. */
  playback?: { isPlaying: boolean; onToggle: () => void };
  /** A `Slider`. */
  children: ReactNode;
}

export function SliderRow({ title, detail, playback, children }: SliderRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {playback && (
        <IconButton
          isAccented
          icon={playback.isPlaying ? Pause : Play}
          label={playback.isPlaying ? 'Pause' : 'Play'}
          onPress={playback.onToggle}
        />
      )}
      <View style={styles.slider}>
        <View style={styles.captions}>
          <AppText preset="bodyStrong" style={styles.caption}>
            {title}
          </AppText>
          <AppText preset="caption" color="textSecondary" style={styles.caption}>
            {detail}
          </AppText>
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  slider: { flex: 1 },
  captions: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    // The slider's touch target is much taller than its track.
    marginBottom: -SPACING.sm,
  },
  caption: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
