import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { themes, type Theme, type ThemeColors } from '../config/theme';
import { useServices, useSetting } from './AppContext';
import { createRequiredContext } from './createRequiredContext';

const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeContext');

export { useTheme };

export function ThemeProvider({ children }: PropsWithChildren) {
  const { system } = useServices();
  const preference = useSetting('theme');
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? deviceScheme : preference;

  useEffect(() => {
    system.setColorScheme(preference === 'system' ? null : preference);
  }, [system, preference]);

  return (
    <ThemeContext value={themes[scheme]}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}

/** Builds a style sheet once per theme, and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(themes.light.colors)),
    dark: StyleSheet.create(buildStyles(themes.dark.colors)),
  };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}
