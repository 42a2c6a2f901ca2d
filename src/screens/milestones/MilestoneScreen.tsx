import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ChipField } from '@/components/forms/ChipField';
import { DateField } from '@/components/forms/DateField';
import { FormScreen } from '@/components/forms/FormScreen';
import { SelectField } from '@/components/forms/SelectField';
import { TextField } from '@/components/forms/TextField';
import { RecordLoader } from '@/components/layout/RecordLoader';
import { PhotosField } from '@/components/photos/PhotosField';
import { requestDeletion } from '@/components/sheets/requestDeletion';
import { useDatabase } from '@/hooks/useDatabase';
import { isWithinBounds, type LinkedDate } from '@/lib/domain/linkedDate';
import { MILESTONE_TYPES } from '@/lib/domain/records';
import type { Timeline } from '@/lib/repositories/milestoneRepository';
import { deleteRecords } from '@/lib/repositories/recordWrites';

import { MILESTONE_DISPLAY } from './milestoneTypes';
import { useMilestoneForm, type MilestoneParams } from './useMilestoneForm';
import { useTimeline } from './useTimeline';

const TYPE_OPTIONS = MILESTONE_TYPES.map((type) => ({ value: type, label: MILESTONE_DISPLAY[type].label }));

const LINKED_DATE_HINTS: Record<LinkedDate['fieldName'], string> = {
  sowDate: 'This is also the plant’s sow date.',
  transplantDate: 'This is also the plant’s transplant date.',
  pollinationDate: 'The pumpkin’s age in days counts from here.',
  weighOffDate: 'This is also the date of its weigh-off.',
};

function MilestoneForm(timeline: Timeline): ReactElement {
  const params = useLocalSearchParams<MilestoneParams>();
  const database = useDatabase();
  const { form, storedId, linkedDate, changeType } = useMilestoneForm(timeline, params);
  const { plant, pumpkins } = timeline;
  const { type, date, pumpkinId, note } = form.values;
  const isDateLinked = linkedDate !== null && isWithinBounds(linkedDate, date);

  async function deleteMilestone(id: string): Promise<void> {
    const isConfirmed = await requestDeletion(
      'milestone',
      'Any photos stay in the plant’s gallery. You cannot undo this.',
    );
    if (!isConfirmed) return;
    await deleteRecords(database, 'milestone', [id]);
    form.leaveScreen();
  }

  const pumpkinOptions = pumpkins.map(({ id, label }) => ({ value: id, label }));
  return (
    <FormScreen
      title={params.eventKey === undefined ? 'Add milestone' : 'Edit milestone'}
      subtitle={plant.name}
      form={form}
      saveLabel="Save milestone"
      deleteAction={
        storedId === null ? undefined : { label: 'Delete milestone', onPress: () => deleteMilestone(storedId) }
      }
    >
      <ChipField label="Milestone" options={TYPE_OPTIONS} value={type} onChange={changeType} />
      <DateField
        label="Date"
        hint={isDateLinked ? LINKED_DATE_HINTS[linkedDate.fieldName] : undefined}
        minDate={linkedDate?.minDate}
        maxDate={linkedDate?.maxDate}
        {...form.bindField('date')}
      />
      {pumpkins.length > 0 && (
        <SelectField
          label="Pumpkin"
          options={[{ value: null, label: 'Whole plant' }, ...pumpkinOptions]}
          {...form.bindField('pumpkinId')}
        />
      )}
      <TextField
        label="Note"
        placeholder={type === 'custom' ? 'Hoop house came off' : 'Anything worth remembering'}
        hint={type === 'custom' ? 'The first line names the milestone.' : undefined}
        multiline
        {...form.bindField('note')}
      />
      <PhotosField context={{ plantId: plant.id, pumpkinId, text: note }} {...form.bindField('attachments')} />
    </FormScreen>
  );
}

/** Adds a milestone, or edits the event that the eventKey parameter names. Saving a derived event stores it. */
export function MilestoneScreen(): ReactElement {
  const { plantId, pumpkinId } = useLocalSearchParams<{ plantId: string; pumpkinId?: string }>();
  return (
    <RecordLoader query={useTimeline(plantId, pumpkinId)} title="Milestone" exitButton="close">
      {(timeline) => <MilestoneForm {...timeline} />}
    </RecordLoader>
  );
}
