import { useContext, type ReactElement, type Ref } from 'react';
import {
  Platform,
  TextInput as NativeTextInput,
  StyleSheet,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { FONT_SIZES, getFontStyle, getMaxFontScale } from '@/theme/typography';
import { ColorSchemeContext, useColors } from '@/theme/useTheme';

export type TextInputHandle = NativeTextInput;

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<TextInputHandle>;
  fontSize?: number;
}

/** An unframed input in the app's font. Forms use TextField. */
export function TextInput({ fontSize = FONT_SIZES.button, style, ...nativeProps }: TextInputProps): ReactElement {
  const colors = useColors();
  return (
    <NativeTextInput
      maxFontSizeMultiplier={getMaxFontScale(fontSize)}
      keyboardAppearance={useContext(ColorSchemeContext)}
      placeholderTextColor={colors.secondaryText}
      // Android draws the highlight in exactly this colour, whereas iOS makes it translucent.
      selectionColor={Platform.OS === 'android' ? colors.textSelection : colors.accent}
      selectionHandleColor={colors.accent}
      cursorColor={colors.accent}
      {...nativeProps}
      style={[getFontStyle(fontSize), styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
