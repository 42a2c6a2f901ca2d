import { useState, type ReactElement } from 'react';

import { MonthGrid } from '@/components/calendar/MonthGrid';
import { Button } from '@/components/ui/Button';
import { useToday } from '@/hooks/useToday';
import type { LocalDate } from '@/lib/domain/records';
import { showSheet } from '@/stores/sheetStore';

interface DateOptions {
  title: string;
  selectedDate: LocalDate | null;
  minDate?: LocalDate | null;
  maxDate?: LocalDate | null;
  isClearable?: boolean;
}

interface DatePickerProps extends DateOptions {
  onSelect: (date: LocalDate | null) => void;
}

function DatePicker({ selectedDate, minDate, maxDate, isClearable, onSelect }: DatePickerProps): ReactElement {
  const today = useToday();
  const [monthDate, setMonthDate] = useState(() => {
    if (selectedDate) return selectedDate;
    if (minDate && minDate > today) return minDate;
    return maxDate && maxDate < today ? maxDate : today;
  });
  return (
    <>
      <MonthGrid
        monthDate={monthDate}
        onChangeMonth={setMonthDate}
        selectedDate={selectedDate}
        onSelectDate={onSelect}
        minDate={minDate}
        maxDate={maxDate}
        hasFixedHeight
      />
      {isClearable && <Button label="Clear date" variant="secondary" onPress={() => onSelect(null)} />}
    </>
  );
}

/** Resolves with null when the grower clears the date, and with undefined when they dismiss the sheet. */
export function requestDate(options: DateOptions): Promise<LocalDate | null | undefined> {
  return showSheet<LocalDate | null>({
    title: options.title,
    renderContent: (closeSheet) => <DatePicker {...options} onSelect={closeSheet} />,
  });
}
