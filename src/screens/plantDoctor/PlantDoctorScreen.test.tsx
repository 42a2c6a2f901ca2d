import { screen } from '@testing-library/react-native';

import { ApiError, createResponseError } from '@/lib/api/apiError';
import { listRecords } from '@/lib/repositories/recordStorage';
import { createFakePhotoStorage } from '@dev/fakes/fakePhotoStorage';
import { buildDiagnosis, buildDiagnosisResult } from '@dev/testing/aiBuilders';
import { buildPlant } from '@dev/testing/builders';
import { grantPro } from '@dev/testing/grantPro';
import { enterText, pressControl, renderApp, settleApp } from '@dev/testing/renderApp';

const ROUTE = 'POST /ai/diagnose';
const plant = buildPlant();

function openDoctor(handleRequest = () => buildDiagnosisResult(), options = {}) {
  return renderApp(`/plants/${plant.id}/doctor`, {
    records: { plant: [plant] },
    session: 'signedIn',
    routes: { [ROUTE]: handleRequest },
    ...options,
  });
}

async function addPhoto() {
  await pressControl('Add photo');
  await pressControl('Take a photo');
}

async function requestDiagnosis(handleRequest, options) {
  const app = await openDoctor(handleRequest, options);
  await addPhoto();
  await enterText('Symptoms (optional)', 'Since Monday');
  await pressControl('White powder', 'checkbox');
  await pressControl('Check my plant');
  return app;
}

beforeEach(grantPro);

describe('the form', () => {
  it('sends the photo, and the typed and tapped symptoms', async () => {
    const { server } = await requestDiagnosis();

    expect(server.listRequests(ROUTE).map(({ form }) => form)).toEqual([
      { images: [{ uri: 'file:///cache/picked.jpg' }], text: 'Since Monday. White powder.' },
    ]);
  });

  it('asks for a photo', async () => {
    await openDoctor();

    await pressControl('Check my plant');

    expect(screen.getByText('Add at least one photo of a leaf or the vine.')).toBeOnTheScreen();
  });

  it('takes no more than three photos', async () => {
    await openDoctor();

    await addPhoto();
    await addPhoto();
    await addPhoto();

    expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
  });

  it('asks for an account when the session has expired', async () => {
    await requestDiagnosis(undefined, { session: 'expired' });

    expect(screen.getByText('This needs an account')).toBeOnTheScreen();
  });
});

describe('a result', () => {
  it.each([
    ['likely', buildDiagnosis(), 'Most likely: Powdery mildew (82%)'],
    ['healthy', buildDiagnosis({ issueId: 'healthy', issue: 'Looks healthy' }), 'Most likely: Looks healthy (82%)'],
    ['uncertain', buildDiagnosis({ likelihood: 0.2 }), 'Not sure'],
  ])('has a heading for the outcome %s', async (outcome, diagnosis, expectedHeading) => {
    await requestDiagnosis(() => buildDiagnosisResult({ outcome, diagnoses: [diagnosis] }));

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  it('is labelled as guidance', async () => {
    await requestDiagnosis();

    expect(screen.getByText(/^Guidance, not certainty/)).toBeOnTheScreen();
  });

  it('is saved once to the journal, with its photo', async () => {
    const { database } = await requestDiagnosis();

    await pressControl('Done');

    const [photo] = await listRecords(database, 'photo');
    expect(await listRecords(database, 'journalEntry')).toMatchObject([
      { kind: 'diagnosis', plantId: plant.id, date: '2026-08-11', photoIds: [photo.id] },
    ]);
  });

  it('can be saved again after a failed save', async () => {
    const photoStorage = createFakePhotoStorage();
    jest.spyOn(photoStorage, 'storeFile').mockRejectedValueOnce(new Error('disk is full'));
    const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
    const { database } = await requestDiagnosis(undefined, { services: { photoStorage } });
    warnSpy.mockRestore();

    await pressControl('Save to journal');

    expect(await listRecords(database, 'journalEntry')).toHaveLength(1);
  });

  it('closes without a question once it is saved', async () => {
    await requestDiagnosis();

    await pressControl('Close');

    expect(screen.getByRole('heading', { name: 'Garden' })).toBeOnTheScreen();
  });

  it('turns its action into a task for the plant', async () => {
    const { database } = await requestDiagnosis();

    await pressControl('Add a spray task');
    await pressControl('Save task');

    expect(await listRecords(database, 'careTask')).toMatchObject([
      { plantId: plant.id, type: 'spray', note: 'Spray both sides of the leaves' },
    ]);
  });

  it("shows an alternative's actions when it is tapped", async () => {
    const aphids = buildDiagnosis({
      issueId: 'aphids',
      issue: 'Aphids',
      likelihood: 0.06,
      actions: ['Hose them off.'],
    });
    await requestDiagnosis(() => buildDiagnosisResult({ diagnoses: [buildDiagnosis(), aphids] }));

    await pressControl('Aphids (6%)');

    expect(screen.getByText('Hose them off.')).toBeOnTheScreen();
  });
});

describe('a failure', () => {
  const timeoutError = new ApiError('timeout', '');

  it.each([
    ['That took too long', timeoutError],
    ['No connection', new ApiError('offline', '')],
    ['Busy right now', createResponseError(503, 'ai_busy', '')],
    ['Daily limit reached, try tomorrow', createResponseError(429, 'daily_limit_reached', '')],
    ['We found no plant.', createResponseError(422, 'no_plant', 'We found no plant.')],
  ])('says "%s"', async (expectedText, error) => {
    await requestDiagnosis(() => Promise.reject(error));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('saves nothing', async () => {
    const { database } = await requestDiagnosis(() => Promise.reject(timeoutError));

    expect([...(await listRecords(database, 'journalEntry')), ...(await listRecords(database, 'photo'))]).toEqual([]);
  });

  it('keeps the symptom text', async () => {
    await requestDiagnosis(() => Promise.reject(timeoutError));

    await pressControl('Back to my photos');

    expect(screen.getByLabelText('Symptoms (optional)')).toHaveDisplayValue('Since Monday. White powder.');
  });

  it("keeps the photo's file", async () => {
    const photoStorage = { ...createFakePhotoStorage(), deleteTemporaryFile: jest.fn() };

    await requestDiagnosis(() => Promise.reject(timeoutError), { services: { photoStorage } });

    expect(photoStorage.deleteTemporaryFile).not.toHaveBeenCalled();
  });

  it('opens the Pro hub when the account turns out to have no Pro', async () => {
    const { server } = await requestDiagnosis(() => Promise.reject(timeoutError));
    server.setRoutes({
      [ROUTE]: () => Promise.reject(createResponseError(403, 'pro_required', '')),
      'GET /entitlement': () => ({ pro: false, purchaseId: null, purchasedAt: null }),
    });

    await pressControl('Retry');

    expect(screen.getByText(/Pay once/)).toBeOnTheScreen();
  });
});

describe('Cancel', () => {
  it('aborts the request', async () => {
    const { server } = await requestDiagnosis(() => new Promise(() => {}));

    await pressControl('Cancel');

    expect(server.listRequests(ROUTE)[0].signal.aborted).toBe(true);
  });

  it('saves nothing when the response still arrives', async () => {
    let resolveResponse;
    const { database } = await requestDiagnosis(() => new Promise((resolve) => (resolveResponse = resolve)));
    await pressControl('Cancel');

    resolveResponse(buildDiagnosisResult());
    await settleApp();

    expect(await listRecords(database, 'journalEntry')).toEqual([]);
  });
});
