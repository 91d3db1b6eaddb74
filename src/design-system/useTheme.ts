import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorRole, darkTheme, lightTheme, type Theme, type Tone } from './tokens/theme';

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook that gives the styles for the current theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const styles = { light: buildStyles(lightTheme), dark: buildStyles(darkTheme) };
  return function useStyles() {
    return styles[useTheme().scheme];
  };
}

/** The colour of text or an icon: a role, or a tone's text colour. */
export type ForegroundColor = ColorRole | Tone;

export function useForegroundColor(color: ForegroundColor): string {
  const { colors, tones } = useTheme();
  return color in tones ? tones[color as Tone].text : colors[color as ColorRole];
}
