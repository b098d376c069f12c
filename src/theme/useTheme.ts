import { createContext, use } from 'react';

import { themes, type Theme } from './themes';

export const ThemeContext = createContext<Theme>(themes.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Creates the styles once for each colour scheme. The returned hook selects the active ones. */
export function createStyleHook<Styles>(createStyles: (theme: Theme) => Styles): () => Styles {
  const stylesByScheme = { light: createStyles(themes.light), dark: createStyles(themes.dark) };
  return function useStyles() {
    return stylesByScheme[useTheme().colorScheme];
  };
}
