import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

import { Field, useInputFrameStyle, type FieldProps } from './Field';

interface PickerFieldProps extends FieldProps {
  valueText: string | null;
  placeholder?: string;
  icon?: LucideIcon;
  onPress: () => void;
}

/** A field whose value is chosen in a sheet. */
export function PickerField({
  valueText,
  placeholder = 'Not set',
  icon = ChevronDown,
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const frameStyle = useInputFrameStyle({ hasError: fieldProps.error !== undefined });
  return (
    <Field {...fieldProps}>
      <Touchable aria-label={`${fieldProps.label}: ${valueText ?? placeholder}`} onPress={onPress} style={frameStyle}>
        <Text
          variant="button"
          color={valueText === null ? 'secondaryText' : 'text'}
          numberOfLines={2}
          style={styles.value}
        >
          {valueText ?? placeholder}
        </Text>
        <Icon icon={icon} size={18} color="secondaryText" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, marginVertical: 8 },
});
