import { useWindowDimensions } from 'react-native';

const MIN_TALL_HEIGHT = 1000;
/** The side rail, the screen margins and two `Columns`. */
const MIN_TWO_COLUMN_WIDTH = 800;

/** True in a window that two columns of phone-sized cards do not fill, such as a portrait tablet. */
export function useIsTallScreen(): boolean {
  const { width, height } = useWindowDimensions();
  return height >= MIN_TALL_HEIGHT && height > width && width >= MIN_TWO_COLUMN_WIDTH;
}
