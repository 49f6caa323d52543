import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { darkColors, lightColors, type Colors } from './colors';
import { phoneFonts, type Fonts } from './fonts';

export type ColorScheme = 'light' | 'dark';
export type Appearance = ColorScheme | 'system';

export interface Theme {
  scheme: ColorScheme;
  isDark: boolean;
  colors: Colors;
  fonts: Fonts;
}

function createTheme(scheme: ColorScheme, fonts: Fonts): Theme {
  const isDark = scheme === 'dark';
  return { scheme, isDark, colors: isDark ? darkColors : lightColors, fonts };
}

const ThemeContext = createContext(createTheme('light', phoneFonts));

interface ThemeProviderProps {
  appearance: Appearance;
  fonts: Fonts;
  children: ReactNode;
}

export function ThemeProvider({
  appearance,
  fonts,
  children,
}: ThemeProviderProps) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = useMemo(() => createTheme(scheme, fonts), [scheme, fonts]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
