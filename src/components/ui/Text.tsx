import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { Colors } from '@/theme/colors';
import { FONT_SIZES, getFontStyle, getLineStyle, getMaxFontScale, type TextVariant } from '@/theme/typography';
import { useColors } from '@/theme/useTheme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Overrides the size of `variant`. */
  fontSize?: number;
  color?: keyof Colors;
  isEmphasized?: boolean;
  /** For text inside another Text, whose line height must apply to the whole line. */
  isInline?: boolean;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  fontSize = FONT_SIZES[variant],
  color = 'text',
  isEmphasized = false,
  isInline = false,
  align,
  style,
  ...nativeProps
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(fontSize)}
      {...nativeProps}
      style={[
        getFontStyle(fontSize, isEmphasized),
        { color: colors[color], textAlign: align },
        !isInline && getLineStyle(fontSize, nativeProps.adjustsFontSizeToFit),
        style,
      ]}
    />
  );
}
