import openApiDocument from '../../../server/openapi.json';
import * as limits from './limits';

it.each([
  ['MAX_PLANT_NAME_LENGTH', 'PlantRecord', 'name', 'maxLength'],
  ['MAX_LABEL_LENGTH', 'PlantRecord', 'seedLabel', 'maxLength'],
  ['MIN_YEAR', 'PlantRecord', 'seasonYear', 'minimum'],
  ['MAX_YEAR', 'PlantRecord', 'seasonYear', 'maximum'],
  ['MAX_PUMPKIN_LABEL_LENGTH', 'PumpkinRecord', 'label', 'maxLength'],
  ['MIN_WEIGHT_LB', 'PumpkinRecord', 'actualWeightLb', 'minimum'],
  ['MAX_WEIGHT_LB', 'PumpkinRecord', 'actualWeightLb', 'maximum'],
  ['MIN_LENGTH_IN', 'MeasurementRecord', 'ccIn', 'minimum'],
  ['MAX_LENGTH_IN', 'MeasurementRecord', 'ccIn', 'maximum'],
  ['MAX_ATTACHED_PHOTO_COUNT', 'MeasurementRecord', 'photoIds', 'maxItems'],
  ['MAX_NOTE_LENGTH', 'CareTaskRecord', 'note', 'maxLength'],
  ['MAX_REPEAT_DAY_COUNT', 'CareTaskRecord', 'repeatN', 'maximum'],
  ['MAX_TEXT_LENGTH', 'JournalEntryRecord', 'text', 'maxLength'],
  ['MAX_TAG_COUNT', 'PhotoRecord', 'tags', 'maxItems'],
  ['MAX_AMOUNT_MINOR', 'ExpenseRecord', 'amountMinor', 'maximum'],
  ['MAX_SEED_QUANTITY', 'SeedRecord', 'quantity', 'maximum'],
  ['MAX_COMPETITION_PUMPKIN_COUNT', 'CompetitionRecord', 'pumpkinIds', 'maxItems'],
  ['MAX_DISPLAY_NAME_LENGTH', 'SettingsRecord', 'displayName', 'maxLength'],
])("%s equals the server's limit on %s.%s", (limitName, schemaName, fieldName, keyword) => {
  const fieldSchema = openApiDocument.components.schemas[schemaName].properties[fieldName];

  expect(fieldSchema).toHaveProperty(keyword, limits[limitName]);
});
