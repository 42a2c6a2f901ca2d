import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Colors } from '@/theme/colors';

import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface TextButtonProps extends TouchableProps {
  label: string;
  color?: keyof Colors;
  align?: 'left' | 'center' | 'right';
}

export function TextButton({
  label,
  color = 'accentText',
  align = 'center',
  style,
  ...touchableProps
}: TextButtonProps): ReactElement {
  return (
    <Touchable {...touchableProps} style={[styles.button, style]}>
      <Text color={color} align={align}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center' },
});
