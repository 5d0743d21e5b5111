import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useSection } from '../../hooks/useSection';
import { DEFAULT_LINE } from '../../services/section/presetLines';
import type { Size } from '../../types/geometry';
import { SectionDrawing } from './SectionDrawing';

const TOP_MARGIN = 20;

function ThumbnailDrawing({ width, height }: Size): ReactElement | null {
  const section = useSection(DEFAULT_LINE, { width, height: height - TOP_MARGIN });
  return section && <SectionDrawing section={section} left={0} top={TOP_MARGIN} />;
}

/** Fills its parent with the default section of the filtered quakes. */
export function SectionThumbnail(): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View onLayout={handleLayout} style={StyleSheet.absoluteFill}>
      {size && <ThumbnailDrawing {...size} />}
    </View>
  );
}
