import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { requestChoice } from '@/components/sheets/requestChoice';
import type { Option } from '@/components/ui/option';
import { Row } from '@/components/ui/Row';

interface ChoiceRowProps<Value> {
  icon: LucideIcon;
  title: string;
  /** Shown in the sheet, above the options. */
  message: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceRow<Value>({
  icon,
  title,
  message,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  async function chooseValue(): Promise<void> {
    const chosenValue = await requestChoice({ title, message, options, selectedValue: value });
    if (chosenValue !== undefined) onChange(chosenValue);
  }

  return (
    <Row
      icon={icon}
      title={title}
      value={options.find((option) => option.value === value)?.label}
      onPress={chooseValue}
    />
  );
}
