/** The fields whose name does not read well when it is split into words. */
const FIELD_LABELS: Record<string, string> = {
  ccIn: 'circumference',
  ssIn: 'side to side',
  stIn: 'stem to blossom',
  actualWeightLb: 'weight on the scale',
  goalWeightLb: 'goal weight',
  amountMinor: 'amount',
  dueAt: 'date and time',
  takenAt: 'date',
  repeatN: 'repeat',
  photoIds: 'photos',
  pumpkinIds: 'pumpkins',
};

/** A validation message starts with its field's path and is technical. Any other is already written for the grower. */
export function describeRejection(serverMessage: string): string {
  const fieldName = /^(\w+)[.\d]*: /.exec(serverMessage)?.[1];
  if (fieldName === undefined) return serverMessage;
  return `Check the ${FIELD_LABELS[fieldName] ?? fieldName.replace(/[A-Z]/g, ' $&').toLowerCase()}.`;
}
