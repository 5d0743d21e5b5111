import { useWindowDimensions } from 'react-native';
import { LARGE_SCREEN_MIN_SIDE } from '../styles/tokens';

export function useIsLargeScreen(): boolean {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height) >= LARGE_SCREEN_MIN_SIDE;
}
