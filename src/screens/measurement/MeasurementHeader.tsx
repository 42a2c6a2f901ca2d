import Calendar from 'lucide-react-native/icons/calendar';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { requestDate } from '@/components/sheets/requestDate';
import { Chip } from '@/components/ui/Chip';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';
import { getOtherLengthUnit, type LengthUnit } from '@/lib/domain/length';
import { countDaysAfterPollination } from '@/lib/domain/pumpkinSummary';
import type { LocalDate, Pumpkin } from '@/lib/domain/records';
import { LENGTH_UNIT_NAMES } from '@/lib/format/pumpkinLabels';
import { ScreenHeader } from '@/navigation/ScreenHeader';

interface MeasurementHeaderProps {
  pumpkin: Pumpkin;
  date: LocalDate;
  onChangeDate: (date: LocalDate) => void;
  onChangeUnit: (unit: LengthUnit) => void;
}

export const MeasurementHeader = memo(function MeasurementHeader({
  pumpkin,
  date,
  onChangeDate,
  onChangeUnit,
}: MeasurementHeaderProps): ReactElement {
  const { formatMonthAndDay, lengthUnit } = useFormatter();
  const today = useToday();
  const ageDays = countDaysAfterPollination(pumpkin, date);
  const otherUnit = getOtherLengthUnit(lengthUnit);
  const dateText = date === today ? 'Today' : formatMonthAndDay(date);

  async function chooseDate(): Promise<void> {
    const chosenDate = await requestDate({
      title: 'Measured on',
      selectedDate: date,
      minDate: pumpkin.pollinationDate,
      maxDate: today,
    });
    if (chosenDate) onChangeDate(chosenDate);
  }

  return (
    <ScreenHeader title={pumpkin.label} subtitle={ageDays === null ? null : `Day ${ageDays}`} exitButton="close">
      <Chip
        label={lengthUnit}
        aria-label={`Switch to ${LENGTH_UNIT_NAMES[otherUnit]}`}
        trailingIcon={ArrowLeftRight}
        onPress={() => onChangeUnit(otherUnit)}
        style={styles.chip}
      />
      <Chip
        label={dateText}
        aria-label={`Date: ${dateText}`}
        icon={Calendar}
        onPress={chooseDate}
        style={styles.chip}
      />
    </ScreenHeader>
  );
});

const styles = StyleSheet.create({
  chip: { paddingHorizontal: 12 },
});
