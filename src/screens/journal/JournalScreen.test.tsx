import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { deleteWithDependents } from '@/lib/repositories/deleteCascade';
import { listRecords } from '@/lib/repositories/recordStorage';
import { buildJournalEntry, buildPlant } from '@dev/testing/builders';
import { enterText, pressControl, renderApp, settleApp } from '@dev/testing/renderApp';

const plant = buildPlant();
const entry = buildJournalEntry({ plantId: plant.id, text: 'Fed kelp' });
const records = { plant: [plant], journalEntry: [entry, buildJournalEntry({ text: 'Mended the fence' })] };

it('shows the empty state without entries', async () => {
  await renderApp('/journal');

  expect(screen.getByRole('heading', { name: 'Start your grow journal' })).toBeOnTheScreen();
});

it('lists an entry after it is saved', async () => {
  await renderApp('/journal');

  await pressControl('Add entry');
  await enterText('Entry', 'Buried the vines');
  await pressControl('Save entry');

  expect(
    screen.getByRole('button', { name: 'Tuesday, August 11, 2026, Whole patch, Buried the vines' }),
  ).toBeOnTheScreen();
});

it('asks for text or a photo', async () => {
  await renderApp('/journal/new');

  await pressControl('Save entry');

  expect(screen.getByText('Write something, or add a photo.')).toBeOnTheScreen();
});

it('saves the photo for the whole patch when the plant is deleted while the form is open', async () => {
  const { database } = await renderApp(`/journal/new?plantId=${plant.id}`, { records: { plant: [plant] } });
  await pressControl('Add photo');
  await pressControl('Take a photo');

  await act(() => deleteWithDependents(database, 'plant', [plant.id]));
  await pressControl('Save entry');

  expect(await listRecords(database, 'photo')).toMatchObject([{ plantId: null }]);
});

it('filters by plant', async () => {
  await renderApp('/journal', { records });

  await pressControl('Vine A', 'radio');

  expect(screen.getByText('Fed kelp')).toBeOnTheScreen();
  expect(screen.queryByText('Mended the fence')).toBeNull();
});

it('filters by the search text', async () => {
  await renderApp('/journal', { records });

  await enterText('Search the journal', 'FENCE');
  await settleApp();

  expect(screen.getByText('Mended the fence')).toBeOnTheScreen();
  expect(screen.queryByText('Fed kelp')).toBeNull();
});

it('reads one more page at the end of the list', async () => {
  await renderApp('/journal', { records: { journalEntry: Array.from({ length: 100 }, () => buildJournalEntry()) } });

  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
  await settleApp();

  expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(60);
});

it('marks a diagnosis with a badge', async () => {
  const diagnosis = buildJournalEntry({ kind: 'diagnosis', text: 'Powdery mildew (82%)\nSpray in the evening.' });
  await renderApp('/journal', { records: { journalEntry: [diagnosis] } });

  expect(screen.getByText('Plant doctor')).toBeOnTheScreen();
});

it('uses the first line of a diagnosis as its title', async () => {
  const diagnosis = buildJournalEntry({ kind: 'diagnosis', text: 'Powdery mildew (82%)\nSpray in the evening.' });
  await renderApp('/journal', { records: { journalEntry: [diagnosis] } });

  expect(screen.getByText('Powdery mildew (82%)')).toBeOnTheScreen();
});

it('keeps the other fields when the text is edited', async () => {
  const { database } = await renderApp(`/journal/${entry.id}`, { records });

  await pressControl('Edit entry');
  await enterText('Entry', 'Fed fish');
  await pressControl('Save entry');

  const [editedEntry] = await listRecords(database, 'journalEntry');
  expect(editedEntry).toMatchObject({ id: entry.id, text: 'Fed fish', plantId: plant.id, date: '2026-08-11' });
});

it('removes a deleted entry from the list', async () => {
  await renderApp('/journal', { records });

  await pressControl(/Fed kelp/);
  await pressControl('Delete entry');
  await pressControl('Delete entry');

  expect(screen.getByText('Mended the fence')).toBeOnTheScreen();
  expect(screen.queryByText('Fed kelp')).toBeNull();
});

it('shows an entry added from Plant detail among its recent ones', async () => {
  await renderApp(`/plants/${plant.id}`, { records });

  await pressControl('Add journal entry');
  await enterText('Entry', 'Pruned tertiaries');
  await pressControl('Save entry');

  expect(screen.getByRole('button', { name: /Pruned tertiaries/ })).toBeOnTheScreen();
});
