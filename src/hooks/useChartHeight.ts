import { useIsInPane } from './useIsInPane';
import { useIsLargeScreen } from './useIsLargeScreen';

const COMPACT_HEIGHT = 170;
const LARGE_HEIGHT = 250;

/** Returns the default height of a chart in dp. */
export function useChartHeight(): number {
  const isLargeScreen = useIsLargeScreen();
  const isInPane = useIsInPane();
  return isLargeScreen && !isInPane ? LARGE_HEIGHT : COMPACT_HEIGHT;
}
