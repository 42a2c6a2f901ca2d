import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';

import { requestDate } from '@/components/sheets/requestDate';
import { useFormatter } from '@/hooks/useFormatter';
import type { LocalDate } from '@/lib/domain/records';
import { capitalizeText } from '@/lib/format/text';

import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

interface DateFieldProps extends FieldProps {
  value: LocalDate | null;
  onChange: (date: LocalDate) => void;
  /** Makes the date optional. */
  onClear?: () => void;
  placeholder?: string;
  minDate?: LocalDate | null;
  maxDate?: LocalDate | null;
}

export function DateField({ value, onChange, onClear, minDate, maxDate, ...fieldProps }: DateFieldProps): ReactElement {
  const { formatRelativeDate } = useFormatter();

  async function chooseDate(): Promise<void> {
    const isClearable = onClear !== undefined && value !== null;
    const date = await requestDate({ title: fieldProps.label, selectedDate: value, minDate, maxDate, isClearable });
    if (date === null) onClear?.();
    else if (date !== undefined) onChange(date);
  }

  const valueText = value === null ? null : capitalizeText(formatRelativeDate(value));
  return <PickerField {...fieldProps} valueText={valueText} icon={Calendar} onPress={chooseDate} />;
}
