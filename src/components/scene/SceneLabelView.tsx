import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { LABEL_HEIGHT, type SceneLabel } from '../../services/scene/layOutLabels';
import { applyOpacity } from '../../styles/applyOpacity';
import { SCENE_LABEL_BACKGROUND } from '../../styles/scenePalette';
import { AppText } from '../ui/AppText';
import { LineSegment } from './LineSegment';

/** Positioned by a transform, so that a camera movement causes no text layout. */
export function SceneLabelView({ text, x, y, width, leaderLength }: SceneLabel): ReactElement {
  const { colors } = useTheme();
  const isLandmark = leaderLength > 0;
  const transform = [{ translateX: x - width / 2 }, { translateY: y - LABEL_HEIGHT }];
  return (
    <>
      {isLandmark && (
        <LineSegment
          start={{ x, y }}
          end={{ x, y: y + leaderLength }}
          color={applyOpacity(colors.text, 0.5)}
        />
      )}
      <View style={[styles.box, { width, transform }]}>
        <View style={styles.background}>
          <AppText
            preset="label"
            color={isLandmark ? 'text' : 'textSecondary'}
            numberOfLines={1}
            allowFontScaling={false}
          >
            {text}
          </AppText>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  box: { position: 'absolute', zIndex: 1, alignItems: 'center' },
  background: {
    justifyContent: 'center',
    height: LABEL_HEIGHT,
    paddingHorizontal: 5,
    borderRadius: LABEL_HEIGHT / 2,
    backgroundColor: SCENE_LABEL_BACKGROUND,
  },
});
