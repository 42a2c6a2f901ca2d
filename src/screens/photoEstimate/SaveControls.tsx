import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { requestDate } from '@/components/sheets/requestDate';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';
import type { LocalDate } from '@/lib/domain/records';
import { capitalizeText } from '@/lib/format/text';

import type { EstimateSaving } from './useEstimateSaving';

interface SaveControlsProps extends EstimateSaving {
  minDate: LocalDate | null;
}

/** The date stays beside Save, because it comes from the photo and may not be today. */
export function SaveControls({ dateField, saveAction, minDate }: SaveControlsProps): ReactElement {
  const { formatRelativeDate } = useFormatter();
  const today = useToday();
  const dateText = capitalizeText(formatRelativeDate(dateField.value));

  async function chooseDate(): Promise<void> {
    const date = await requestDate({
      title: 'Photographed on',
      selectedDate: dateField.value,
      minDate,
      maxDate: today,
    });
    if (date) dateField.onChange(date);
  }

  return (
    <>
      {dateField.error !== undefined && <Notice tone="error" message={dateField.error} />}
      <View style={styles.buttons}>
        <Button
          label={dateText}
          aria-label={`Date: ${dateText}`}
          icon={Calendar}
          variant="secondary"
          onPress={chooseDate}
        />
        <Button
          label="Save"
          aria-label="Save measurement"
          disabled={dateField.error !== undefined}
          onPress={saveAction.runAction}
          style={styles.saveButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  saveButton: { flexGrow: 1 },
});
