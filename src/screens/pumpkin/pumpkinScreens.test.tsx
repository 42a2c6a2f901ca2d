import { screen } from '@testing-library/react-native';

import { getRecord } from '@/lib/repositories/recordStorage';
import { buildMeasurement, buildPlant, buildPumpkin } from '@dev/testing/builders';
import { enterText, pressControl, renderApp } from '@dev/testing/renderApp';

const plant = buildPlant({ seedLabel: '2145 McMullen' });
const pumpkin = buildPumpkin({ plantId: plant.id, pollinationDate: '2026-06-24', goalWeightLb: 1501.3 });
const detailUrl = `/pumpkins/${pumpkin.id}`;
const records = {
  plant: [plant],
  pumpkin: [pumpkin],
  measurement: [
    buildMeasurement({ pumpkinId: pumpkin.id, date: '2026-08-10', ccIn: 146.5 }),
    buildMeasurement({ pumpkinId: pumpkin.id }),
  ],
};

describe('Pumpkin detail', () => {
  it.each([
    '916 lb likely 810 to 1,020',
    'OTT 340 in',
    'Since pollination 48 days',
    'Daily gain: +27 lb a day',
    'Best day: +27 lb, Aug 11',
  ])('shows "%s"', async (label) => {
    await renderApp(detailUrl, { records });

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  it.each([
    ['Add measurement', 'measure'],
    ['Chart', 'chart'],
    ['Photo estimate', 'photo-estimate'],
    ['Record weigh-off', 'weigh-off'],
    ['Share a picture', 'share'],
  ])('opens "%s"', async (buttonName, expectedRouteName) => {
    await renderApp(detailUrl, { records });

    await pressControl(buttonName);

    expect(screen).toHavePathname(`${detailUrl}/${expectedRouteName}`);
  });

  it('recomputes the gain when a past row is corrected', async () => {
    await renderApp(detailUrl, { records });
    await pressControl(/^Aug 10, CC 146.5/);
    await enterText('Circumference (CC)', '149');

    await pressControl('Save measurement');

    expect(screen.getByLabelText('Daily gain: +7 lb a day')).toBeOnTheScreen();
  });

  it('offers the next growing pumpkin without a measurement today', async () => {
    const measured = buildPumpkin({ plantId: plant.id, label: 'Measured' });
    const others = [
      measured,
      buildPumpkin({ plantId: plant.id, label: 'Picked', status: 'picked' }),
      buildPumpkin({ plantId: plant.id, label: 'P2' }),
    ];
    const measurement = [...records.measurement, buildMeasurement({ pumpkinId: measured.id })];

    await renderApp(`${detailUrl}?isJustMeasured=true`, {
      records: { plant: [plant], pumpkin: [pumpkin, ...others], measurement },
    });

    expect(screen.getByText('Measure P2 next')).toBeOnTheScreen();
  });
});

describe('the pumpkin form', () => {
  it('shows the cross of a new pumpkin pollinated by Self', async () => {
    await renderApp(`/plants/${plant.id}/new-pumpkin`, { records });
    await enterText('Label', 'P2');
    await pressControl('Self', 'radio');

    await pressControl('Save pumpkin');

    expect(screen.getAllByText('2145 McMullen × self')).not.toHaveLength(0);
  });

  it('keeps an untouched goal weight that it shows rounded in kg', async () => {
    const { database } = await renderApp(`${detailUrl}/edit`, { records, settings: { units: 'metric' } });
    await enterText('Label', 'Bertha');

    await pressControl('Save pumpkin');

    expect(await getRecord(database, 'pumpkin', pumpkin.id)).toMatchObject({ label: 'Bertha', goalWeightLb: 1501.3 });
  });

  it('opens the plant after deleting the pumpkin', async () => {
    await renderApp(`${detailUrl}/edit`, { records });
    await pressControl('Delete pumpkin');

    await pressControl('Delete pumpkin');

    expect(screen.getByRole('heading', { name: 'No pumpkin yet' })).toBeOnTheScreen();
  });
});

describe('Record weigh-off', () => {
  async function recordWeighOff(weightText, settings) {
    await renderApp(detailUrl, { records, settings });
    await pressControl('Record weigh-off');
    await enterText('Weight on the scale', weightText);
    await pressControl('Save weigh-off');
  }

  it.each([
    ['961.8', '+5.0% heavy'],
    ['824,4', '−10.0% light'],
  ])('shows %s lb against an estimate of 916 lb as %s', async (weightText, expectedText) => {
    await recordWeighOff(weightText);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows 754.5 kg again as typed', async () => {
    await recordWeighOff('754.5', { units: 'metric' });

    expect(screen.getByText('754.5')).toBeOnTheScreen();
  });

  it.each([
    ['', 'Enter the weight that the scale showed.'],
    ['5001', 'Enter 1 to 5,000 lb.'],
  ])('rejects the weight %j', async (weightText, expectedMessage) => {
    await recordWeighOff(weightText);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});
