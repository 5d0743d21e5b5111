import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../types/geometry';

/** Returns a view's size, null until it is measured, and the handler for its `onLayout`. */
export function useLayoutSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const handleLayout = useCallback((event: LayoutChangeEvent) => {
    const { width, height } = event.nativeEvent.layout;
    // A hidden screen can measure as empty; its content keeps the last size.
    if (width === 0 || height === 0) return;
    setSize((previousSize) =>
      previousSize?.width === width && previousSize.height === height
        ? previousSize
        : { width, height },
    );
  }, []);
  return [size, handleLayout];
}
