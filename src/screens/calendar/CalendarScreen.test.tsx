import { act, fireEvent, screen } from '@testing-library/react-native';

import { listRecords } from '@/lib/repositories/recordStorage';
import { buildCareTask, buildCompetition, buildPlant } from '@dev/testing/builders';
import { enterText, pressControl, renderApp } from '@dev/testing/renderApp';

const plant = buildPlant();
const series = buildCareTask({ plantId: plant.id, repeat: 'daily', note: '80 gal' });
const records = { plant: [plant], careTask: [series] };

function requestRowDeletion() {
  fireEvent(screen.getByRole('checkbox'), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
}

describe('the day list', () => {
  it('marks a task done with a tap', async () => {
    await renderApp('/calendar', { records });

    await pressControl(/^Water Vine A/, 'checkbox');

    expect(screen.getByText('1 of 1 done')).toBeOnTheScreen();
  });

  it('reopens a task with a second tap', async () => {
    await renderApp('/calendar', { records });

    await pressControl(/^Water Vine A/, 'checkbox');
    await pressControl(/^Water Vine A/, 'checkbox');

    expect(screen.getByText('0 of 1 done')).toBeOnTheScreen();
  });

  it.each([
    [/^Only this one/, 20],
    [/^All of them/, 0],
  ])('leaves, after deleting with %s, %i of 21 marked days', async (choice, markedDayCount) => {
    await renderApp('/calendar', { records });

    requestRowDeletion();
    await pressControl(choice);

    expect(screen.queryAllByLabelText(/2026, Water$/)).toHaveLength(markedDayCount);
  });

  it('shows a note saved for that day', async () => {
    await renderApp('/calendar', { records });

    await pressControl('Options for Water Vine A');
    await pressControl('Note for today');
    await enterText('Note', '3 oz today');
    await pressControl('Save note');

    expect(screen.getByText('6:00 PM, daily. 3 oz today')).toBeOnTheScreen();
  });

  it('shows the time chosen while editing', async () => {
    await renderApp('/calendar', { records });

    await pressControl('Options for Water Vine A');
    await pressControl('Edit task');
    await pressControl(/^Time:/);
    for (const name of ['AM', 'Hour 11', 'Minute 45']) await pressControl(name, 'radio');
    await pressControl('Set time');
    await pressControl('Save task');

    expect(screen.getByText('11:45 AM, daily. 80 gal')).toBeOnTheScreen();
  });

  it('marks a task overdue when its time passes', async () => {
    await renderApp('/calendar', { records, now: '2026-08-11T18:00:50' });
    expect(screen.queryByText('overdue')).toBeNull();

    await act(() => jest.advanceTimersByTimeAsync(20_000));

    expect(screen.getByText('overdue')).toBeOnTheScreen();
  });

  it("lists yesterday's open task under today", async () => {
    await renderApp('/calendar', { records: { careTask: [buildCareTask({ dueAt: '2026-08-10T07:00' })] } });

    expect(screen.getByText('Yesterday, 7:00 AM')).toBeOnTheScreen();
  });
});

describe('the month grid', () => {
  it('selects the first day of the next month', async () => {
    await renderApp('/calendar');

    await pressControl('Next month');

    expect(screen.getByText('Tue, Sep 1')).toBeOnTheScreen();
  });

  it('returns to today from a linked date', async () => {
    await renderApp('/calendar?date=2026-10-03');

    await pressControl('Today');

    expect(screen.getByText('Today, Aug 11')).toBeOnTheScreen();
  });
});

describe('a planned weigh-off', () => {
  const options = { records: { competition: [buildCompetition({ date: '2026-10-03' })] } };

  it('marks its day', async () => {
    await renderApp('/calendar?date=2026-10-01', options);

    expect(screen.getByLabelText('Saturday, October 3, 2026, Weigh-off')).toBeOnTheScreen();
  });

  it('opens from the list of its day', async () => {
    await renderApp('/calendar?date=2026-10-03', options);

    await pressControl(/^Valley Harvest Fair/);

    expect(screen).toHavePathname(`/competitions/${options.records.competition[0].id}`);
  });

  it('shows its countdown', async () => {
    await renderApp('/calendar', options);

    expect(await screen.findByText('53 days')).toBeOnTheScreen();
  });
});

describe('the new task form', () => {
  it('saves the values of its route parameters', async () => {
    const url = `/tasks/new?date=2026-08-14&plantId=${plant.id}&type=spray&note=Neem%20oil`;
    const { database } = await renderApp(url, { records: { plant: [plant] } });

    await pressControl('Save task');

    expect(await listRecords(database, 'careTask')).toMatchObject([
      { dueAt: '2026-08-14T07:00', plantId: plant.id, type: 'spray', note: 'Neem oil' },
    ]);
  });

  it('ignores a plantId that does not exist', async () => {
    await renderApp('/tasks/new?plantId=unknown');

    expect(screen.getByLabelText('Plant: Whole patch')).toBeOnTheScreen();
  });
});

describe('other screens', () => {
  const patchTask = buildCareTask({ type: 'spray', dueAt: '2026-08-11T19:30' });
  const options = { records: { plant: [plant], careTask: [patchTask, series] } };

  it("shows today's next task on the Garden", async () => {
    await renderApp('/', options);

    expect(await screen.findByText('Today, 6:00 PM, and 1 more task')).toBeOnTheScreen();
  });

  it('shows the following task on the Garden once the first is done', async () => {
    await renderApp('/', options);

    await pressControl('Water Vine A', 'checkbox');

    expect(screen.getByText('Today, 7:30 PM')).toBeOnTheScreen();
  });

  it("lists only that plant's tasks on Plant detail", async () => {
    await renderApp(`/plants/${plant.id}`, options);

    expect(await screen.findByRole('checkbox')).toHaveAccessibleName(/^Water Vine A, Today/);
  });
});
