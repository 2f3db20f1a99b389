import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {themes} from './tokens';

export {themes};

export const ThemeContext = createContext(themes.light);

export function useTheme() {
  return useContext(ThemeContext);
}

/**
 * Returns a hook that gives the style sheet for the current theme.
 * `buildStyles` runs once per theme.
 */
export function createStyles(buildStyles) {
  const styleSheets = {};
  return function useStyles() {
    const theme = useTheme();
    styleSheets[theme.scheme] ??= StyleSheet.create(buildStyles(theme));
    return styleSheets[theme.scheme];
  };
}
