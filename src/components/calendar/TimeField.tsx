import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import type { FieldProps } from '@/components/forms/Field';
import { PickerField } from '@/components/forms/PickerField';
import { useFormatter } from '@/hooks/useFormatter';
import type { LocalTime } from '@/lib/domain/wallClock';
import { showSheet } from '@/stores/sheetStore';

import { formatClockTime } from './clockOptions';
import { TimePicker } from './TimePicker';

interface TimeFieldProps extends FieldProps {
  value: LocalTime;
  onChange: (time: LocalTime) => void;
}

export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps): ReactElement {
  const formatter = useFormatter();

  async function chooseTime(): Promise<void> {
    const time = await showSheet<LocalTime>({
      title: fieldProps.label,
      renderContent: (closeSheet) => <TimePicker initialTime={value} onConfirm={closeSheet} />,
    });
    if (time !== undefined) onChange(time);
  }

  return (
    <PickerField {...fieldProps} valueText={formatClockTime(value, formatter)} icon={Clock} onPress={chooseTime} />
  );
}
