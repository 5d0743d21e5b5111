import { useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { THUMBNAIL_SIZE } from '../../services/scene/thumbnails/thumbnailProjection';
import { SCENE_PALETTE } from '../../styles/scenePalette';

/** Fills its parent with the scenes' vignette, and fits SVG `children` of `THUMBNAIL_SIZE` in it. */
export function ThumbnailFrame({ children }: { children: ReactNode }): ReactElement {
  const gradientId = useId();
  const { width, height } = THUMBNAIL_SIZE;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.frame]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={gradientId} r="75%">
            <Stop offset={0} stopColor={SCENE_PALETTE.backgroundCenter} />
            <Stop offset={1} stopColor={SCENE_PALETTE.background} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
          {children}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { pointerEvents: 'none' },
});
