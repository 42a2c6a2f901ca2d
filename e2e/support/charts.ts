import { addDaysToDate } from '@/lib/domain/dates';
import { buildCompetition, buildPlant, buildPumpkin } from '@dev/testing/builders';

import type { Device } from './device';
import { bertha, buildGrowthSeries, sampleGarden } from './sampleGarden';

const VALUE_AXIS_WIDTH = 60;

const pastSeasons = ['Gus', 'Big Earl', 'Marmalade', 'Dumpling', 'Otis'].map((label, index) => {
  const seasonYear = 2024 - index;
  const plant = buildPlant({ name: 'North plot', seedLabel: `${1900 - index * 115} Example`, seasonYear });
  const pollinationDate = `${seasonYear}-06-26`;
  const pumpkin = buildPumpkin({
    plantId: plant.id,
    label,
    pollinationDate,
    status: 'weighed',
    actualWeightLb: 1210 - index * 180,
    weighOffDate: addDaysToDate(pollinationDate, 100),
  });
  return {
    plant,
    pumpkin,
    measurements: buildGrowthSeries(pumpkin, 99 - index * 3, 372 - index * 42 + index ** 2 * 4),
  };
});

/** The sample garden with five earlier seasons, and with Bertha entered in a weigh-off, as launch options. */
export const multiSeasonGarden = {
  now: sampleGarden.now,
  records: {
    plant: [...sampleGarden.records.plant, ...pastSeasons.map(({ plant }) => plant)],
    pumpkin: [...sampleGarden.records.pumpkin, ...pastSeasons.map(({ pumpkin }) => pumpkin)],
    measurement: [...sampleGarden.records.measurement, ...pastSeasons.flatMap(({ measurements }) => measurements)],
    competition: [buildCompetition({ date: '2026-10-02', pumpkinIds: [bertha.id] })],
  },
};

export function getChart({ page }: Device) {
  return page.getByRole('slider', { name: / chart\./ });
}

/** Drags from the middle of the chart to plotFraction of its day axis. */
export async function dragChart(device: Device, plotFraction: number) {
  const { mouse } = device.page;
  await getChart(device).hover();
  const { y, width, height } = await getChart(device).boundingBox();
  await mouse.down();
  await mouse.move((width - VALUE_AXIS_WIDTH) * plotFraction, y + height / 2, { steps: 6 });
  await mouse.up();
}
