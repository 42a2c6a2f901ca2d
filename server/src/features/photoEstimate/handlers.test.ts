import { once } from 'node:events';
import { serve } from '@hono/node-server';
import sharp from 'sharp';
import { beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { estimateWeightLb } from '../../../../common/weightFormula';
import { createAuthenticatedClient, createClient, createTestApp } from '../../testing/testServer';
import { createProClient } from '../entitlement/testing/proClient';
import { calculateBounds } from './polygon';
import { ANNOTATION, buildJpegFile, buildPhotoForm, pumpkinFile, pumpkinImage } from './testing/photoForms';

const ROUTE_PATH = '/ai/photo-estimate';

const DRAWN_PUMPKIN_BOUNDS = {
  left: expect.closeTo(0.188, 2),
  top: expect.closeTo(0.367, 2),
  right: expect.closeTo(0.563, 2),
  bottom: expect.closeTo(0.733, 2),
};

const blankFile = await buildJpegFile(sharp({ create: { width: 800, height: 600, channels: 3, background: '#543' } }));

async function postAsPro(overrides = {}) {
  const client = await createProClient();
  return client.post(ROUTE_PATH, buildPhotoForm(overrides));
}

describe('one photo', () => {
  let estimate;
  beforeAll(async () => {
    estimate = (await postAsPro()).body;
  });

  it('outlines the pumpkin in the photo', () => {
    expect(calculateBounds(estimate.contour)).toEqual(DRAWN_PUMPKIN_BOUNDS);
  });

  it('measures a pumpkin 1.5 yardsticks long at a girth of about 165 in', () => {
    expect(estimate.cc).toBeCloseTo(165, -1);
  });

  it('names the missing end view as the limiting factor', () => {
    expect(estimate.limitingFactors).toEqual(['single_view']);
  });

  it('has no end view contour', () => {
    expect(estimate.endViewContour).toBeNull();
  });
});

it('outlines the pumpkin in the end view', async () => {
  const { body } = await postAsPro({ endViewImage: pumpkinFile, endViewAnnotation: ANNOTATION });

  expect(calculateBounds(body.endViewContour)).toEqual(DRAWN_PUMPKIN_BOUNDS);
});

it('outlines the pumpkin, not the frame, when the frame is loose', async () => {
  const { body } = await postAsPro({ annotation: { ...ANNOTATION, boundingBox: [0.13, 0.33, 0.59, 0.8] } });

  expect(calculateBounds(body.contour)).toEqual(DRAWN_PUMPKIN_BOUNDS);
});

it('reads the annotation in the EXIF orientation of the photo', async () => {
  const image = await buildJpegFile(pumpkinImage.clone().rotate(-90).withMetadata({ orientation: 6 }));

  const { body } = await postAsPro({ image });

  expect(calculateBounds(body.contour)).toEqual(DRAWN_PUMPKIN_BOUNDS);
});

it('returns the weight that the chosen chart gives for the returned lengths', async () => {
  const { body } = await postAsPro({ formulaId: 'gpc-2017-first-term' });

  expect(body.weightLb).toBe(estimateWeightLb(body.cc + body.ss + body.st, 'gpc-2017-first-term'));
});

it('keeps the ssToStRatio of the last tape measurement', async () => {
  const { body } = await postAsPro({ ssToStRatio: 0.9 });

  expect(body.ss / body.st).toBeCloseTo(0.9, 2);
});

describe('refusals', () => {
  const [foot] = ANNOTATION.referencePoints;
  const coincidentMarkers = { ...ANNOTATION, referencePoints: [foot, foot] };

  it('answers 401 without an account', async () => {
    const { status } = await createClient().post(ROUTE_PATH, buildPhotoForm());

    expect(status).toBe(401);
  });

  it('answers 403 without Pro', async () => {
    const client = await createAuthenticatedClient();

    const { status } = await client.post(ROUTE_PATH, buildPhotoForm());

    expect(status).toBe(403);
  });

  it.each([
    ['no_outline', 'a photo of nothing', { image: blankFile }],
    ['invalid_image', 'a corrupt image', { image: new File(['not an image'], 'photo.jpg') }],
    ['markers_too_close', 'coincident markers', { annotation: coincidentMarkers }],
    ['frame_too_small', 'a tiny frame', { annotation: { ...ANNOTATION, boundingBox: [0.5, 0.5, 0.51, 0.51] } }],
    ['implausible_size', 'a 36 in yardstick entered as 360 in', { referenceLengthIn: 360 }],
    ['invalid_request', 'an annotation that is not JSON', { annotation: '{' }],
    ['invalid_request', 'an inverted frame', { annotation: { ...ANNOTATION, boundingBox: [0.6, 0.7, 0.2, 0.3] } }],
    ['invalid_request', 'a reference length of 0', { referenceLengthIn: 0 }],
    ['invalid_request', 'an end view without its annotation', { endViewImage: pumpkinFile }],
  ])('answers 422 %s for %s', async (expectedCode, _description, overrides) => {
    const response = await postAsPro(overrides);

    expect(response).toMatchObject({ status: 422, body: { code: expectedCode } });
  });

  it('says so when the problem is in the end view', async () => {
    const { body } = await postAsPro({ endViewImage: pumpkinFile, endViewAnnotation: coincidentMarkers });

    expect(body.message).toMatch(/^Check the end-on photo\. The two markers/);
  });

  it('answers 413 for an image over 10 MB', async () => {
    const { status } = await postAsPro({ image: new File([new Uint8Array(11 * 1024 * 1024)], 'photo.jpg') });

    expect(status).toBe(413);
  });
});

describe('limits', () => {
  // An instant pool, so that no request is lost to the queue limit and the quota alone decides.
  const createInstantPool = (result) => ({ runTask: vi.fn().mockResolvedValue(result) });

  async function postConcurrently(client, requestCount) {
    return Promise.all(Array.from({ length: requestCount }, () => client.post(ROUTE_PATH, buildPhotoForm())));
  }

  it('gives 20 results to 25 concurrent requests', async () => {
    const client = await createProClient(createTestApp({ aiWorkerPool: createInstantPool({ weightLb: 916 }) }));

    const responses = await postConcurrently(client, 25);

    expect(responses.map(({ status }) => status).sort()).toEqual([...Array(20).fill(200), ...Array(5).fill(429)]);
  });

  it('does not count rejected photos against the daily quota', async () => {
    const aiWorkerPool = createInstantPool({ rejectionCode: 'no_outline' });
    const client = await createProClient(createTestApp({ aiWorkerPool }));
    await postConcurrently(client, 20);
    aiWorkerPool.runTask.mockResolvedValue({ weightLb: 916 });

    const { status } = await client.post(ROUTE_PATH, buildPhotoForm());

    expect(status).toBe(200);
  });

  it('counts rejected photos against the rate limit', async () => {
    const aiWorkerPool = createInstantPool({ rejectionCode: 'no_outline' });
    const client = await createProClient(createTestApp({ aiWorkerPool, rateLimitMultiplier: 1 }));
    await postConcurrently(client, 40);

    const response = await client.post(ROUTE_PATH, buildPhotoForm());

    expect(response).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
  });
});

it('aborts the task when the client disconnects', async () => {
  const clientController = new AbortController();
  const runTask = vi.fn(async (_taskName, _input, requestSignal) => {
    clientController.abort();
    await once(requestSignal, 'abort');
    return { rejectionCode: 'no_outline' };
  });
  const server = serve({ fetch: createTestApp({ aiWorkerPool: { runTask } }).fetch, hostname: '127.0.0.1', port: 0 });
  onTestFinished(() => server.close());
  await once(server, 'listening');
  const { accessToken } = await createProClient();

  await Promise.allSettled([
    fetch(`http://127.0.0.1:${server.address().port}${ROUTE_PATH}`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${accessToken}` },
      body: buildPhotoForm(),
      signal: clientController.signal,
    }),
  ]);

  const [, , requestSignal] = runTask.mock.lastCall;
  await expect.poll(() => requestSignal.aborted, { timeout: 10_000 }).toBe(true);
});
