import { createContext, useContext, type PropsWithChildren } from 'react';
import { StatusBar, useColorScheme } from 'react-native';

import { heroThemes, themes, type ColorScheme, type Theme } from './themes';

export type AppearancePreference = 'system' | ColorScheme;

const ThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function ThemeProvider({
  appearance = 'system',
  children,
}: PropsWithChildren<{ appearance?: AppearancePreference }>) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <ThemeContext value={themes[scheme]}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}

/** Gives `children` the colours for a hero card's dark background. */
export function HeroThemeProvider({ children }: PropsWithChildren) {
  const { scheme } = useTheme();
  return <ThemeContext value={heroThemes[scheme]}>{children}</ThemeContext>;
}
