import type { LocalDate, MilestoneType, Plant, Pumpkin } from './records';
import type { TimelineEvent } from './timeline';

/** A date field of a plant or a pumpkin, with the inclusive bounds that the record's own form applies to it. */
export interface LinkedDate {
  entityType: 'plant' | 'pumpkin';
  recordId: string;
  fieldName: 'sowDate' | 'transplantDate' | 'pollinationDate' | 'weighOffDate';
  date: LocalDate | null;
  minDate?: LocalDate | null;
  maxDate?: LocalDate | null;
}

interface LinkContext {
  plant: Plant;
  pumpkin: Pumpkin | undefined;
  firstMeasurementDate: LocalDate | undefined;
  today: LocalDate;
}

function findPlantDate(type: MilestoneType, { id, sowDate, transplantDate }: Plant): LinkedDate | null {
  const record = { entityType: 'plant', recordId: id } as const;
  if (type === 'sown') return { ...record, fieldName: 'sowDate', date: sowDate, maxDate: transplantDate };
  if (type === 'transplanted')
    return { ...record, fieldName: 'transplantDate', date: transplantDate, minDate: sowDate };
  return null;
}

function findPumpkinDate(
  type: MilestoneType,
  { pumpkin, firstMeasurementDate, today }: LinkContext,
): LinkedDate | null {
  if (!pumpkin) return null;
  const { id, pollinationDate, weighOffDate } = pumpkin;
  const record = { entityType: 'pumpkin', recordId: id } as const;
  if (type === 'pollinated') {
    const maxDate = firstMeasurementDate ?? weighOffDate ?? today;
    return { ...record, fieldName: 'pollinationDate', date: pollinationDate, maxDate };
  }
  // Only Record weigh-off may give a pumpkin its first weighOffDate.
  if (type !== 'weighed' || weighOffDate === null) return null;
  return { ...record, fieldName: 'weighOffDate', date: weighOffDate, minDate: pollinationDate, maxDate: today };
}

/**
 * Returns the field that a milestone of `type` stands for: one that is still empty, or one that editedEvent showed.
 * A further milestone of that type, such as a second transplant, stands for none.
 */
export function findLinkedDate(
  type: MilestoneType,
  editedEvent: TimelineEvent | undefined,
  context: LinkContext,
): LinkedDate | null {
  const field = findPlantDate(type, context.plant) ?? findPumpkinDate(type, context);
  if (!field || field.date === null) return field;
  const isSameRecord = field.entityType === 'plant' || editedEvent?.pumpkinId === field.recordId;
  return isSameRecord && editedEvent?.type === type && editedEvent.date === field.date ? field : null;
}

export function isWithinBounds({ minDate, maxDate }: LinkedDate, date: LocalDate): boolean {
  return date >= (minDate ?? date) && date <= (maxDate ?? date);
}
