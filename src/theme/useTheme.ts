import { createContext, useContext } from 'react';

import { COLORS, type Colors, type ColorScheme } from './colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

/** What a control lies on, which decides its fill. */
export const SurfaceContext = createContext<'page' | 'card'>('page');

export function useColors(): Colors {
  return COLORS[useContext(ColorSchemeContext)];
}

export function useControlColor(): string {
  const colors = useColors();
  return useContext(SurfaceContext) === 'card' ? colors.cardControl : colors.pageControl;
}

/** Builds a style sheet once for each colour scheme, and returns the hook that selects the current one. */
export function createStylesHook<Styles>(createStyles: (colors: Colors) => Styles): () => Styles {
  const stylesByScheme = { light: createStyles(COLORS.light), dark: createStyles(COLORS.dark) };
  return function useStyles() {
    return stylesByScheme[useContext(ColorSchemeContext)];
  };
}
