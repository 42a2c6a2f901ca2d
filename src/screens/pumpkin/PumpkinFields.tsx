import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipField } from '@/components/forms/ChipField';
import { DateField } from '@/components/forms/DateField';
import { TextField } from '@/components/forms/TextField';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { listOptions } from '@/components/ui/option';
import type { Form } from '@/hooks/useForm';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';
import { POLLINATOR_SHORTHANDS } from '@/lib/domain/cross';
import { STATUS_LABELS } from '@/lib/format/pumpkinLabels';

import type { PumpkinFormValues } from './pumpkinForm';

const POLLINATOR_OPTIONS = POLLINATOR_SHORTHANDS.map((label) => ({ value: label, label }));

interface PumpkinFieldsProps {
  form: Form<PumpkinFormValues>;
  isNew?: boolean;
}

export function PumpkinFields({ form, isNew = false }: PumpkinFieldsProps): ReactElement {
  const { weightUnit } = useFormatter();
  const pollinator = form.bindField('pollinatorLabel');
  return (
    <>
      <TextField label="Label" placeholder="Bertha" autoFocus={isNew} {...form.bindField('label')} />
      <DateField
        label="Pollination date"
        hint="Its age in days counts from here."
        maxDate={useToday()}
        {...form.bindField('pollinationDate')}
        onClear={() => form.setValues({ pollinationDate: null })}
      />
      <View style={styles.pollinator}>
        <TextField label="Pollinator" placeholder="Seed label of the male plant" autoCorrect={false} {...pollinator} />
        <ChipGroup label="Common pollinators" options={POLLINATOR_OPTIONS} {...pollinator} />
      </View>
      <TextField label="Position on the vine" placeholder="Main vine, 14 ft out" {...form.bindField('vinePosition')} />
      <TextField
        label="Goal weight"
        placeholder="Optional"
        inputMode="decimal"
        unit={weightUnit}
        {...form.bindField('goalWeight')}
      />
      <ChipField label="Status" options={listOptions(STATUS_LABELS)} {...form.bindField('status')} />
    </>
  );
}

const styles = StyleSheet.create({
  pollinator: { gap: 8 },
});
