import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';
import type { RouteParameters } from '../types/navigation';

export type ScreenProps<Name extends keyof RouteParameters> = StackScreenProps<
  RouteParameters,
  Name
>;

export function useAppNavigation(): StackNavigationProp<RouteParameters> {
  return useNavigation();
}
