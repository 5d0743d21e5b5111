import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { THEMES, type Theme } from '../styles/themes';
import { useSettings } from './useSettings';

/** A subtree that is dark in both themes provides `THEMES.dark`. */
export const ThemeContext = createContext(THEMES.dark);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns the theme that Settings selects, or the system's. */
export function usePreferredTheme(): Theme {
  const systemScheme = useColorScheme();
  const { theme } = useSettings();
  if (theme !== 'system') return THEMES[theme];
  return systemScheme === 'dark' ? THEMES.dark : THEMES.light;
}
