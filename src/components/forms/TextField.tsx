import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { TextInput, type TextInputProps } from '@/components/ui/TextInput';

import { Field, useInputFrameStyle, type FieldProps } from './Field';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'onChange' | 'onFocus' | 'onBlur'> {
  value: string;
  onChange: (text: string) => void;
  unit?: string;
  /** A control at the right, inside the frame. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  onChange,
  unit,
  trailing,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const frameStyle = useInputFrameStyle({ hasError: error !== undefined, isFocused });
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={frameStyle}>
        <TextInput
          aria-label={label}
          returnKeyType={inputProps.multiline ? undefined : 'done'}
          {...inputProps}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
        />
        {unit !== undefined && <Text color="secondaryText">{unit}</Text>}
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, alignSelf: 'stretch' },
  multiline: { minHeight: 112, maxHeight: 220, paddingTop: 14, paddingBottom: 14, textAlignVertical: 'top' },
});
