import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { clampNumber } from '@/lib/domain/numbers';
import { FONT_SIZES } from '@/theme/typography';

import { Text, type TextProps } from './Text';

const MAX_FONT_SIZE = 104;
// Upper bounds of Fredoka Light's advance widths.
const CHARACTER_WIDTH_EM = 0.56;
const SEPARATOR_WIDTH_EM = 0.22;

interface HeroNumberProps extends Pick<TextProps, 'color'> {
  text: string;
  maxFontSize?: number;
}

function estimateTextWidthEm(text: string): number {
  const separatorCount = text.match(/[.,\s'’]/g)?.length ?? 0;
  return (text.length - separatorCount) * CHARACTER_WIDTH_EM + separatorCount * SEPARATOR_WIDTH_EM;
}

/** A very large number that shrinks to its parent's width instead of wrapping. */
export function HeroNumber({ text, color, maxFontSize = MAX_FONT_SIZE }: HeroNumberProps): ReactElement {
  const windowWidth = useWindowDimensions().width;
  const [availableWidth, setAvailableWidth] = useState(windowWidth * 0.6);
  const fontSize = clampNumber(
    Math.floor(availableWidth / estimateTextWidthEm(text)),
    FONT_SIZES.statement,
    maxFontSize,
  );
  return (
    <View onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setAvailableWidth(layout.width)}>
      <Text fontSize={fontSize} color={color} numberOfLines={1} adjustsFontSizeToFit>
        {text}
      </Text>
    </View>
  );
}
