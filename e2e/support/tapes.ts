import type { Device } from './device';

export const TAPE_STEP_WIDTH = 13;
/** A drag starts after the pointer has moved this far. */
const ACTIVATION_DISTANCE = 5;

export async function enterLengths(device: Device, cc: string, ss: string, st: string) {
  await device.enterText('Circumference (CC)', cc);
  await device.enterText('Side to side (SS)', ss);
  await device.enterText('Stem to blossom (ST)', st);
}

/** Slides a tape forward by stepCount marks, each a quarter of an inch. */
export async function dragTape({ page }: Device, dimensionName: string, stepCount: number) {
  const tape = page.getByRole('slider', { name: `${dimensionName} tape` });
  await tape.hover();
  const { x, y, width, height } = await tape.boundingBox();
  const dragStartX = x + width / 2 - ACTIVATION_DISTANCE;
  await page.mouse.down();
  await page.mouse.move(dragStartX, y + height / 2);
  await page.mouse.move(dragStartX - stepCount * TAPE_STEP_WIDTH, y + height / 2, { steps: stepCount });
  await page.mouse.up();
}
