import { Fredoka_300Light } from '@expo-google-fonts/fredoka/300Light';
import { Fredoka_400Regular } from '@expo-google-fonts/fredoka/400Regular';
import { Fredoka_500Medium } from '@expo-google-fonts/fredoka/500Medium';
import type { TextStyle } from 'react-native';

export const FONT_FILES = { Fredoka_300Light, Fredoka_400Regular, Fredoka_500Medium };

export const FONT_SIZES = {
  statement: 44,
  headline: 34,
  title: 24,
  section: 20,
  value: 18,
  button: 17,
  body: 15,
  caption: 13,
  tab: 12,
} as const;

export type TextVariant = keyof typeof FONT_SIZES;

/** For text that shares one line with its neighbours, where a larger scale would break words. */
export const COMPACT_MAX_FONT_SCALE = 1.25;

const MIN_LIGHT_FONT_SIZE = 26;
/** Fredoka's ascent plus its descent. */
const NATURAL_LINE_HEIGHT_EM = 1.21;

/** Each weight is a font family of its own, because Android does not select a file from fontWeight. */
function getFontFamily(fontSize: number, isEmphasized: boolean): keyof typeof FONT_FILES {
  if (isEmphasized) return 'Fredoka_500Medium';
  return fontSize >= MIN_LIGHT_FONT_SIZE ? 'Fredoka_300Light' : 'Fredoka_400Regular';
}

export function getFontStyle(fontSize: number, isEmphasized = false): TextStyle {
  const letterSpacing = fontSize >= FONT_SIZES.statement ? -0.025 * fontSize : 0;
  return { fontFamily: getFontFamily(fontSize, isEmphasized), fontSize, letterSpacing, includeFontPadding: false };
}

function getLineHeight(fontSize: number): number {
  return Math.round(fontSize * (fontSize >= MIN_LIGHT_FONT_SIZE ? 1.1 : 1.33));
}

/**
 * iOS can shrink text to 4 pt when it has both lineHeight and adjustsFontSizeToFit, because no font size makes a fixed
 * line fit a frame that was rounded down. Margins give such text the same height instead.
 */
export function getLineStyle(fontSize: number, adjustsFontSizeToFit = false): TextStyle {
  const lineHeight = getLineHeight(fontSize);
  if (!adjustsFontSizeToFit) return { lineHeight };
  return { marginVertical: (lineHeight - fontSize * NATURAL_LINE_HEIGHT_EM) / 2 };
}

/** Display sizes already fill their space, so they follow the system text size less. */
export function getMaxFontScale(fontSize: number): number {
  if (fontSize >= FONT_SIZES.statement) return 1;
  return fontSize >= FONT_SIZES.title ? COMPACT_MAX_FONT_SCALE : 1.6;
}
