import { useDeferredValue, type ReactElement } from 'react';

import { CheckCircle } from '@/components/ui/CheckCircle';
import { List } from '@/components/ui/List';
import type { Option } from '@/components/ui/option';
import { Row, type RowProps } from '@/components/ui/Row';
import { playSelectionHaptic } from '@/lib/platform/haptics';
import { showSheet } from '@/stores/sheetStore';

/** The later rows start below the fold, and mount in a background render. */
const INITIAL_ROW_COUNT = 14;

interface ChoiceOptions<Value> {
  title: string;
  message?: string;
  options: Option<Value>[];
  /** With it the options are radio buttons, and without it actions. */
  selectedValue?: Value;
}

interface OptionListProps<Value> extends Pick<ChoiceOptions<Value>, 'options' | 'selectedValue'> {
  onChoose: (value: Value) => void;
}

function getRadioProps(isChecked: boolean): Partial<RowProps> {
  return { role: 'radio', 'aria-checked': isChecked, trailing: <CheckCircle isChecked={isChecked} /> };
}

function OptionList<Value>({ options, selectedValue, onChoose }: OptionListProps<Value>): ReactElement {
  const rowCount = useDeferredValue(Infinity, INITIAL_ROW_COUNT);
  return (
    <List>
      {options.slice(0, rowCount).map(({ value, label, description, icon }, index) => (
        <Row
          key={index}
          title={label}
          subtitle={description}
          icon={icon}
          {...(selectedValue !== undefined && getRadioProps(value === selectedValue))}
          onPress={() => {
            playSelectionHaptic();
            onChoose(value);
          }}
        />
      ))}
    </List>
  );
}

/** Resolves with undefined when the grower dismisses the sheet. */
export function requestChoice<Value>({
  title,
  message,
  options,
  selectedValue,
}: ChoiceOptions<Value>): Promise<Value | undefined> {
  return showSheet<Value>({
    title,
    message,
    renderContent: (closeSheet) => <OptionList options={options} selectedValue={selectedValue} onChoose={closeSheet} />,
  });
}

/** Like requestChoice, but resolves with an only option without showing a sheet. */
export async function requestChoiceIfSeveral<Value>(
  title: string,
  options: Option<Value>[],
): Promise<Value | undefined> {
  return options.length === 1 ? options[0]?.value : requestChoice({ title, options });
}
