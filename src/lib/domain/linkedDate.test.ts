import { buildMilestone, buildPlant, buildPumpkin } from '@dev/testing/builders';

import { findLinkedDate, isWithinBounds } from './linkedDate';

const plant = buildPlant({ sowDate: '2026-04-14', transplantDate: '2026-05-02' });
const pumpkin = buildPumpkin({ plantId: plant.id, pollinationDate: null });
const context = { plant, pumpkin, firstMeasurementDate: '2026-07-01', today: '2026-08-11' };

it('links an edited event to the field that it showed', () => {
  const event = buildMilestone({ type: 'transplanted', date: '2026-05-02' });

  expect(findLinkedDate('transplanted', event, context)).toMatchObject({ fieldName: 'transplantDate' });
});

it('links a new milestone to an empty field', () => {
  expect(findLinkedDate('pollinated', undefined, context)).toMatchObject({ fieldName: 'pollinationDate' });
});

it('does not link a second milestone of a type', () => {
  expect(findLinkedDate('transplanted', undefined, context)).toBeNull();
});

it('does not link a weighed milestone to a pumpkin without a weigh-off', () => {
  expect(findLinkedDate('weighed', undefined, context)).toBeNull();
});

it('does not move pollination after the first measurement', () => {
  expect(isWithinBounds(findLinkedDate('pollinated', undefined, context), '2026-07-02')).toBe(false);
});
