import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CameraFrame } from '../../components/observatory/CameraFrame';
import { Touchable } from '../../components/ui/Touchable';
import { useTheme } from '../../hooks/useTheme';
import { RADII, SPACING } from '../../styles/tokens';
import type { Camera } from '../../types/observatory';

const ITEM_WIDTH = 92;
/** A phone in landscape needs its whole height for the image. */
const MIN_WINDOW_HEIGHT = 500;

interface CameraStripProps {
  cameras: Camera[];
  selectedId: string;
  onSelect: (cameraId: string) => void;
}

/** A row of thumbnails that switches cameras, above the bottom safe area. */
export function CameraStrip({ cameras, selectedId, onSelect }: CameraStripProps): ReactElement {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.md);
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollToSelection(): void {
    const selectedIndex = cameras.findIndex(({ id }) => id === selectedId);
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, selectedIndex - 1) * ITEM_WIDTH,
      animated: false,
    });
  }

  if (height < MIN_WINDOW_HEIGHT) return <View style={{ paddingBottom }} />;
  return (
    <View role="radiogroup" aria-label="Camera" style={[styles.strip, { paddingBottom }]}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={scrollToSelection}
        contentContainerStyle={styles.items}
      >
        {cameras.map((camera) => (
          <Touchable
            key={camera.id}
            role="radio"
            label={`${camera.name}, ${camera.viewpoint}`}
            aria-checked={camera.id === selectedId}
            onPress={() => onSelect(camera.id)}
            style={[
              styles.item,
              { borderColor: camera.id === selectedId ? colors.accent : colors.background },
            ]}
          >
            <CameraFrame camera={camera} style={styles.frame} />
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -SPACING.lg },
  items: { paddingHorizontal: SPACING.md },
  item: { width: ITEM_WIDTH, padding: 2, borderWidth: 2, borderRadius: RADII.field },
  frame: { height: 56, borderRadius: RADII.field - 4 },
});
