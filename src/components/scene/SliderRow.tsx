import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_CONTROL_FONT_SCALE, MIN_TOUCH_TARGET, RADII, SPACING } from '../../styles/tokens';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Skeleton } from '../ui/Skeleton';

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
          {/* One line, because a change of height during playback would resize the scene. */}
          <AppText
            preset="bodyStrong"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            style={[styles.caption, styles.title]}
          >
            {title}
          </AppText>
          <AppText
            preset="caption"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            style={styles.caption}
          >
            {detail}
          </AppText>
        </View>
        {children}
      </View>
    </View>
  );
}

export function SliderRowSkeleton(): ReactElement {
  return (
    <View style={styles.row}>
      <Skeleton width={MIN_TOUCH_TARGET} height={MIN_TOUCH_TARGET} radius={RADII.pill} />
      <View style={styles.skeletonLines}>
        <Skeleton width="55%" height={14} />
        <Skeleton height={4} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  slider: { flex: 1 },
  skeletonLines: { flex: 1, height: 57, gap: SPACING.lg, paddingTop: SPACING.xs },
  captions: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    // The slider's touch target is much taller than its track.
    marginBottom: -SPACING.sm,
  },
  title: { flexShrink: 1 },
  caption: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
