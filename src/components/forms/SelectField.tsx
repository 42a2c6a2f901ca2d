import type { ReactElement } from 'react';

import { requestChoice } from '@/components/sheets/requestChoice';
import type { Option } from '@/components/ui/option';

import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

interface SelectFieldProps<Value> extends FieldProps {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SelectField<Value>({ options, value, onChange, ...fieldProps }: SelectFieldProps<Value>): ReactElement {
  async function chooseValue(): Promise<void> {
    const chosenValue = await requestChoice({ title: fieldProps.label, options, selectedValue: value });
    if (chosenValue !== undefined) onChange(chosenValue);
  }

  const selectedOption = options.find((option) => option.value === value);
  return <PickerField {...fieldProps} valueText={selectedOption?.label ?? null} onPress={chooseValue} />;
}
