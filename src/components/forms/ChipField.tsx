import type { ReactElement } from 'react';

import { ChipGroup } from '@/components/ui/ChipGroup';
import type { Option } from '@/components/ui/option';

import { Field, type FieldProps } from './Field';

interface ChipFieldProps<Value> extends FieldProps {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChipField<Value>({ options, value, onChange, ...fieldProps }: ChipFieldProps<Value>): ReactElement {
  return (
    <Field {...fieldProps}>
      <ChipGroup label={fieldProps.label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
