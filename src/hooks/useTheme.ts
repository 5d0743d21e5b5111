import { createContext, useContext, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { THEMES, type Theme } from '../styles/themes';
import { useServices } from './DependencyContext';
import { useSettings } from './useSettings';

/** A subtree that is dark in both themes provides `THEMES.dark`. */
export const ThemeContext = createContext(THEMES.dark);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns the theme that Settings selects, or the system's, and applies it to native views. */
export function usePreferredTheme(): Theme {
  const { applyNativeTheme } = useServices();
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { theme: preference } = useSettings();
  const theme = THEMES[preference === 'system' ? systemThemeName : preference];
  useEffect(
    () => applyNativeTheme(preference, theme.colors.background),
    [applyNativeTheme, preference, theme],
  );
  return theme;
}
