import { CheckCircle } from '@/components/ui/CheckCircle';
import { List } from '@/components/ui/List';
import type { Option } from '@/components/ui/option';
import { Row, type RowProps } from '@/components/ui/Row';
import { playSelectionHaptic } from '@/lib/platform/haptics';
import { showSheet } from '@/stores/sheetStore';

interface ChoiceOptions<Value> {
  title: string;
  message?: string;
  options: Option<Value>[];
  /** With it the options are radio buttons, and without it actions. */
  selectedValue?: Value;
}

function getRadioProps(isChecked: boolean): Partial<RowProps> {
  return { role: 'radio', 'aria-checked': isChecked, trailing: <CheckCircle isChecked={isChecked} /> };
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
    renderContent: (close) => (
      <List>
        {options.map(({ value, label, description, icon }, index) => (
          <Row
            key={index}
            title={label}
            subtitle={description}
            icon={icon}
            {...(selectedValue !== undefined && getRadioProps(value === selectedValue))}
            onPress={() => {
              playSelectionHaptic();
              close(value);
            }}
          />
        ))}
      </List>
    ),
  });
}
