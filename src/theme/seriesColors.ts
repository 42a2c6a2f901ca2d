import { useContext } from 'react';

import { COLORS, type ColorScheme } from './colors';
import { ColorSchemeContext } from './useTheme';

/** The colours of the series after the first, which has the accent. Each has 4.5:1 contrast, since it colours a name. */
const COMPARISON_COLORS: Readonly<Record<ColorScheme, readonly string[]>> = {
  dark: ['#56c2b1', '#b79cff', '#6fb3ff', '#f58bb0'],
  light: ['#0b6e62', '#6f42c1', '#1a5fb4', '#b0285c'],
};

/** Returns the function that gives the colour of the series at seriesIndex. */
export function useSeriesColor(): (seriesIndex: number) => string {
  const colorScheme = useContext(ColorSchemeContext);
  return (seriesIndex) => COMPARISON_COLORS[colorScheme][seriesIndex - 1] ?? COLORS[colorScheme].accent;
}
