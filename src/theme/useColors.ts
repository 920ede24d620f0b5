import { createContext, use } from 'react';
import { useColorScheme, type StyleSheet } from 'react-native';

import { palettes, type Colors, type ColorScheme } from './colors';

/** Fixes the scheme of a subtree whose surface does not follow the system's. */
export const SchemeContext = createContext<ColorScheme | null>(null);

export function useScheme(): ColorScheme {
  const systemScheme = useColorScheme();
  return use(SchemeContext) ?? (systemScheme === 'dark' ? 'dark' : 'light');
}

export function useColors(): Colors {
  return palettes[useScheme()];
}

/** Builds a style sheet for each scheme, and returns the hook that selects between them. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = { light: defineStyles(palettes.light), dark: defineStyles(palettes.dark) };
  return function useStyles() {
    return styleSheets[useScheme()];
  };
}
