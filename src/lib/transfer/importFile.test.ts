import backupFixture from '@dev/testing/fixtures/backupVersion1.json';

import { readImportContent } from './importFile';

function readChangedBackup(entityType, changes) {
  const records = { [entityType]: [{ ...backupFixture.records[entityType][0], ...changes }] };
  return readImportContent(JSON.stringify({ ...backupFixture, records })).backup;
}

it.each([
  ['a newer version', JSON.stringify({ format: 'overtop-backup', version: 2 }), /newer Overtop\. Update the app/],
  ['a truncated backup', JSON.stringify(backupFixture).slice(0, 500), /damaged or cut short/],
  ['other JSON', '[{"date": "2026-08-05"}]', /not an Overtop backup/],
  ['a workbook', 'PK\u0003\u0004\u0014', /workbook or a ZIP file/],
  ['UTF-16 text', '\ufffd\ufffdD\0a\0t\0e\0', /CSV UTF-8/],
])('names the cause for %s', (_kind, text, expectedMessage) => {
  expect(readImportContent(text).errorMessage).toMatch(expectedMessage);
});

it('reads a backup that starts with a byte order mark', () => {
  expect(readImportContent(`\ufeff${JSON.stringify(backupFixture)}`).backup.entries).toHaveLength(12);
});

it.each([
  ['plant', 'name', 'x'.repeat(41)],
  ['plant', 'notes', 'a\0b'],
  ['plant', 'sowDate', '0000-04-14'],
  ['plant', 'updatedAt', '2026-08-05T10:00:00+02:00'],
  ['pumpkin', 'plantId', 'ABCDEF00-0000-4000-8000-000000000000'],
  ['pumpkin', 'status', undefined],
  ['measurement', 'ccIn', 401],
  ['measurement', 'pumpkinId', 'P1'],
  ['careTask', 'dueAt', 'sixteen letters!'],
  ['careTask', 'doneAt', '2026-08-05T10:00:00'],
  ['photo', 'takenAt', 'yesterday'],
  ['photo', 'tags', ['\ud83c']],
])('rejects the %s whose %s is %j, as the server would', (entityType, fieldName, value) => {
  expect(readChangedBackup(entityType, { [fieldName]: value })).toMatchObject({
    entries: [],
    errors: [{ entityType, recordNumber: 1, message: `Its “${fieldName}” is missing or not valid.` }],
  });
});

it('rejects a second measurement of one pumpkin and day', () => {
  const [first, second] = backupFixture.records.measurement;
  const records = { measurement: [first, { ...second, date: first.date }] };

  const { backup } = readImportContent(JSON.stringify({ ...backupFixture, records }));

  expect(backup.errors).toMatchObject([{ recordNumber: 2, message: 'It repeats an earlier record in the file.' }]);
});

it('keeps the records when the settings are invalid', () => {
  const { backup } = readImportContent(JSON.stringify({ ...backupFixture, settings: { units: 'stone' } }));

  expect([backup.settings, backup.entries.length]).toEqual([null, 12]);
});

describe('a file of 21 MB', () => {
  const padding = ' '.repeat(21 * 1024 * 1024);

  it('is read if it is a backup', () => {
    expect(readImportContent(JSON.stringify(backupFixture) + padding)).toHaveProperty('backup');
  });

  it('is refused if it is a spreadsheet', () => {
    expect(readImportContent(`Date,CC,SS,ST${padding}`).errorMessage).toMatch(/a spreadsheet of up to 20 MB/);
  });
});
