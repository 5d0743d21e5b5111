import type { LinkingOptions } from '@react-navigation/native';
import type { RouteParameters } from '../../types/navigation';
import { STACK_ROUTES } from './routes';
import { TABS } from './tabs';

function mapNamesToPaths(routes: { name: string; path: string }[]): Record<string, string> {
  return Object.fromEntries(routes.map(({ name, path }) => [name, path]));
}

export const LINKING: LinkingOptions<RouteParameters> = {
  prefixes: ['olai://'],
  config: {
    // Puts the tabs under a linked screen, so that Back has a destination.
    initialRouteName: 'Tabs',
    screens: { ...mapNamesToPaths(STACK_ROUTES), Tabs: { screens: mapNamesToPaths(TABS) } },
  },
};
