import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { LineChart } from 'react-native-gifted-charts';

import { buildCompetition, buildMeasurement, buildPlant, buildPumpkin } from '@dev/testing/builders';
import { grantPro } from '@dev/testing/grantPro';
import { enterText, pressControl, renderApp } from '@dev/testing/renderApp';

// Counts the renders of the real LineChart.
jest.mock('react-native-gifted-charts', () => ({
  LineChart: jest.fn(jest.requireActual('react-native-gifted-charts').LineChart),
}));

const plant = buildPlant();
const pastPlant = buildPlant({ seasonYear: 2025 });
const bertha = buildPumpkin({ plantId: plant.id, label: 'Bertha', pollinationDate: '2026-06-24', goalWeightLb: 1500 });
const chartUrl = `/pumpkins/${bertha.id}/chart`;

/** Bertha has 889 lb on day 47 and 916 lb on day 48. Each past pumpkin has 889 lb on both days. */
function renderChart({ pumpkinFields, latestFields, pastPumpkinCount = 0, competitionDate, settings } = {}) {
  const pastPumpkins = Array.from({ length: pastPumpkinCount }, (_, index) =>
    buildPumpkin({ plantId: pastPlant.id, label: `Gus ${index + 1}`, pollinationDate: '2025-06-24' }),
  );
  const records = {
    plant: [plant, pastPlant],
    pumpkin: [{ ...bertha, ...pumpkinFields }, ...pastPumpkins],
    measurement: [
      buildMeasurement({ pumpkinId: bertha.id, date: '2026-08-10', ccIn: 146.5 }),
      buildMeasurement({ pumpkinId: bertha.id, ...latestFields }),
      ...pastPumpkins.flatMap(({ id }) =>
        ['2025-08-10', '2025-08-11'].map((date) => buildMeasurement({ pumpkinId: id, date, ccIn: 146.5 })),
      ),
    ],
    competition: competitionDate && [buildCompetition({ date: competitionDate, pumpkinIds: [bertha.id] })],
  };
  grantPro();
  return renderApp(chartUrl, { records, settings });
}

async function dragCursorToLeftEdge() {
  act(() => fireGestureHandler(getByGestureTestId('growthChart'), [{ state: State.ACTIVE, x: 200 }, { x: 0 }]));
  return screen.findByLabelText('889 lb Bertha, day 47');
}

describe('Chart', () => {
  it('shows the Pro hub to a free grower', async () => {
    await renderApp(chartUrl, { records: { plant: [plant], pumpkin: [bertha] } });

    expect(screen.getByText(/Pay once/)).toBeOnTheScreen();
  });

  it('asks for a second measurement', async () => {
    grantPro();
    const measurement = [buildMeasurement({ pumpkinId: bertha.id })];

    await renderApp(chartUrl, { records: { plant: [plant], pumpkin: [bertha], measurement } });

    expect(screen.getByText('Add another measurement to see growth')).toBeOnTheScreen();
  });

  it.each([
    '916 lb Bertha, day 48',
    'Goal: 1,500 lb by Oct 2',
    'Needs: +11 lb a day',
    /^Weight chart\. Bertha: 889 lb on day 47, 916 lb on day 48\. Forecast: About 1,\d{3} by Oct 2\.$/,
  ])('shows %s', async (label) => {
    await renderChart();

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  it.each([
    ['OTT', '340 in Bertha, day 48'],
    ['Daily gain', '+27 lb a day Bertha, day 48'],
  ])('switches the hero to %s', async (metricLabel, expectedLabel) => {
    await renderChart();

    await pressControl(metricLabel, 'radio');

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('shows kilograms in metric units', async () => {
    await renderChart({ settings: { units: 'metric' } });

    expect(screen.getByLabelText('415 kg Bertha, day 48')).toBeOnTheScreen();
  });

  it('marks a photo estimate', async () => {
    await renderChart({ latestFields: { source: 'photo' } });

    expect(screen.getByLabelText('916 lb photo-estimated, day 48')).toBeOnTheScreen();
  });

  it('counts days from the first measurement without a pollination date', async () => {
    await renderChart({ pumpkinFields: { pollinationDate: null } });

    expect(screen.getByLabelText('916 lb Bertha, day 1')).toBeOnTheScreen();
  });

  it('says that a pumpkin has no pollination date', async () => {
    await renderChart({ pumpkinFields: { pollinationDate: null } });

    expect(screen.getByText(/Bertha has no pollination date/)).toBeOnTheScreen();
  });

  it('explains a weigh-off date before the last measurement', async () => {
    await renderChart({ latestFields: { ccIn: 160.5 }, competitionDate: '2026-08-01' });

    expect(screen.getByText(/is dated Aug 1, before the last measurement on Aug 11/)).toBeOnTheScreen();
  });

  it('does not render the lines again during a drag', async () => {
    await renderChart();
    LineChart.mockClear();

    await dragCursorToLeftEdge();

    expect(LineChart).not.toHaveBeenCalled();
  });

  it('steps to the previous day for a screen reader', async () => {
    await renderChart();

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: 'Day 47. Bertha 889 lb.' });
  });
});

describe('Compare', () => {
  it.each(['Gus 1, 2025 889 lb', 'Ahead by +27 lb'])('shows "%s" for a pumpkin of another season', async (label) => {
    await renderChart({ pastPumpkinCount: 1 });

    await pressControl('Gus 1, 2025', 'checkbox');

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  it('disables the search at five pumpkins', async () => {
    await renderChart({ pastPumpkinCount: 5 });

    for (const number of [1, 2, 3, 4]) await pressControl(`Gus ${number}, 2025`, 'checkbox');

    expect(screen.getByRole('button', { name: 'Find another' })).toBeDisabled();
  });

  it('finds one of 300 pumpkins by search', async () => {
    await renderChart({ pastPumpkinCount: 300 });
    await pressControl('Find another');
    await enterText('Name, year, plant or seed', 'gus 287');

    await pressControl(/^Gus 287/);

    expect(screen.getByRole('checkbox', { name: 'Gus 287, 2025' })).toBeChecked();
  });
});
