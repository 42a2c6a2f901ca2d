import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { ApiError } from '@/lib/api/apiError';
import { listRecords } from '@/lib/repositories/recordStorage';
import { buildPickedPhoto, createFakePhotoPicker } from '@dev/fakes/fakePhotoPicker';
import { buildPhotoEstimate } from '@dev/testing/aiBuilders';
import { buildMeasurement, buildPlant, buildPumpkin } from '@dev/testing/builders';
import { grantPro } from '@dev/testing/grantPro';
import { pressControl, renderApp, settleApp } from '@dev/testing/renderApp';

const ROUTE = 'POST /ai/photo-estimate';
/** The 4:3 photo fills it exactly. */
const CANVAS_SIZE = { width: 400, height: 300 };

const plant = buildPlant();
const pumpkin = buildPumpkin({ plantId: plant.id, pollinationDate: '2026-06-20' });

function openPhotoEstimate({ measurements = [], photo, settings, handleRequest = () => buildPhotoEstimate() } = {}) {
  return renderApp(`/pumpkins/${pumpkin.id}/photo-estimate`, {
    records: { plant: [plant], pumpkin: [pumpkin], measurement: measurements },
    settings,
    session: 'signedIn',
    services: { photoPicker: createFakePhotoPicker({ photos: [buildPickedPhoto(photo)] }) },
    routes: { [ROUTE]: handleRequest },
  });
}

async function takePhoto() {
  await pressControl('Take a photo');
  fireEvent(screen.getByTestId('photo-canvas'), 'layout', { nativeEvent: { layout: CANVAS_SIZE } });
  await settleApp();
}

function dragHandle(label, translationX, translationY) {
  const move = { state: State.ACTIVE, translationX, translationY };
  act(() => fireGestureHandler(getByGestureTestId(label), [{ state: State.BEGAN }, move, move]));
}

async function annotatePhoto() {
  await takePhoto();
  dragHandle('Top left corner', 20, 30);
  await pressControl('Next');
  dragHandle('Top marker', 40, -45);
  dragHandle('Bottom marker', 40, 15);
  await pressControl('Next');
}

async function submitForm() {
  await pressControl('Yardstick', 'radio');
  await pressControl('Estimate weight');
}

async function requestEstimate(options) {
  const app = await openPhotoEstimate(options);
  await annotatePhoto();
  await submitForm();
  return app;
}

async function requestTwoViewEstimate() {
  const app = await openPhotoEstimate();
  await annotatePhoto();
  await pressControl('Add an end-on photo');
  await annotatePhoto();
  await submitForm();
  return app;
}

beforeEach(grantPro);

describe('the editor', () => {
  it('does not accept markers that were never moved', async () => {
    await openPhotoEstimate();
    await takePhoto();
    await pressControl('Next');

    await pressControl('Next');

    expect(screen.getByText('Both markers must sit on the ends of the yardstick.')).toBeOnTheScreen();
  });

  it.each([
    ['increment', '25% from the left, 29% from the top'],
    ['moveRight', '26% from the left, 30% from the top'],
  ])('moves a handle with the accessibility action %s', async (actionName, expectedText) => {
    await openPhotoEstimate();
    await takePhoto();

    fireEvent(screen.getByLabelText('Top left corner'), 'accessibilityAction', { nativeEvent: { actionName } });

    expect(screen.getByLabelText('Top left corner')).toHaveAccessibilityValue({ text: expectedText });
  });
});

describe('the request', () => {
  it('has the frame, the markers and the focal length', async () => {
    const { server } = await requestEstimate({ photo: { focalLength35mm: 24 } });

    expect(JSON.parse(server.listRequests(ROUTE)[0].form.annotation)).toEqual({
      boundingBox: [0.3, 0.4, 0.75, 0.7],
      referencePoints: [
        [0.9, 0.2],
        [0.9, 0.7],
      ],
      focalLength35mm: 24,
    });
  });

  it('has the reference length in inches for a grower who tapes in cm', async () => {
    const { server } = await requestEstimate({ settings: { lengthUnit: 'cm' } });

    expect(Number(server.listRequests(ROUTE)[0].form.referenceLengthIn)).toBeCloseTo(36, 1);
  });

  it("has the grower's weight chart", async () => {
    const { server } = await requestEstimate({ settings: { formulaId: 'gpc-2017' } });

    expect(server.listRequests(ROUTE)[0].form.formulaId).toBe('gpc-2017');
  });

  it('has the proportions of the last tape measurement', async () => {
    const taped = buildMeasurement({ pumpkinId: pumpkin.id, date: '2026-08-01', ssIn: 100, stIn: 80 });

    const { server } = await requestEstimate({ measurements: [taped] });

    expect(server.listRequests(ROUTE)[0].form.ssToStRatio).toBe('1.25');
  });

  it('has the end-on photo', async () => {
    const { server } = await requestTwoViewEstimate();

    expect(server.listRequests(ROUTE)[0].form).toMatchObject({
      endViewImage: { uri: 'file:///cache/picked.jpg' },
      endViewAnnotation: expect.stringContaining('[0.3,0.4,0.75,0.7]'),
    });
  });

  it('is sent once after a double tap', async () => {
    const { server } = await openPhotoEstimate();
    await annotatePhoto();
    await pressControl('Yardstick', 'radio');
    const button = screen.getByRole('button', { name: 'Estimate weight' });

    fireEvent.press(button);
    fireEvent.press(button);
    await settleApp();

    expect(server.listRequests(ROUTE)).toHaveLength(1);
  });

  it('is repeated unchanged by Retry', async () => {
    const { server } = await requestEstimate({ handleRequest: () => Promise.reject(new ApiError('timeout', '')) });

    await pressControl('Retry');

    const [firstRequest, secondRequest] = server.listRequests(ROUTE);
    expect(secondRequest.form).toEqual(firstRequest.form);
  });
});

describe('the result', () => {
  it('shows the weight with its range', async () => {
    await requestEstimate();

    expect(screen.getByLabelText('916 lb likely 740 to 1,110')).toBeOnTheScreen();
  });

  it('says what would raise the confidence', async () => {
    await requestEstimate();

    expect(screen.getByText('Add an end-on photo, which shows how wide it is.')).toBeOnTheScreen();
  });

  it('asks before it is discarded', async () => {
    await requestEstimate();

    await pressControl('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  it('stores a photo-estimated measurement on the day of the photo', async () => {
    const { database } = await requestEstimate({ photo: { takenAt: '2026-08-09T23:30:00' } });

    await pressControl('Save measurement');

    expect(await listRecords(database, 'measurement')).toMatchObject([
      { date: '2026-08-09', source: 'photo', ccIn: 150, ssIn: 100, stIn: 90, confidence: 0.65 },
    ]);
  });

  it('uses the date that the grower chooses', async () => {
    const { database } = await requestEstimate();
    await pressControl('Date: Today');
    await pressControl('Wednesday, August 5, 2026', 'radio');

    await pressControl('Save measurement');

    expect(await listRecords(database, 'measurement')).toMatchObject([{ date: '2026-08-05' }]);
  });

  it('attaches both photos', async () => {
    const { database } = await requestTwoViewEstimate();

    await pressControl('Save measurement');

    const [measurement] = await listRecords(database, 'measurement');
    expect(measurement.photoIds).toHaveLength(2);
  });

  it("asks before replacing the day's photo estimate", async () => {
    await requestEstimate({ measurements: [buildMeasurement({ pumpkinId: pumpkin.id, source: 'photo' })] });

    await pressControl('Save measurement');

    expect(screen.getByText('Replace the measurement?')).toBeOnTheScreen();
  });

  it("cannot replace the day's tape measurement", async () => {
    await requestEstimate({ measurements: [buildMeasurement({ pumpkinId: pumpkin.id })] });

    expect(screen.getByRole('button', { name: 'Save measurement' })).toBeDisabled();
  });

  it('explains a photo that is dated before pollination', async () => {
    await requestEstimate({ photo: { takenAt: '2026-06-19T08:00:00' } });

    expect(screen.getByText('Jun 19 is before P1 was pollinated.')).toBeOnTheScreen();
  });
});
