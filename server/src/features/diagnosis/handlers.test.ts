import { describe, expect, it } from 'vitest';
import { createAuthenticatedClient, createClient, database } from '../../testing/testServer';
import { aiUsage } from '../ai/tables';
import { createProClient } from '../entitlement/testing/proClient';
import { drawPhoto } from './testing/drawnPhotos';

const healthyLeaf = await drawPhoto('healthyLeaf');
const powderyLeaf = await drawPhoto('powderyLeaf');
const mug = await drawPhoto('mug');
const greenWall = await drawPhoto('greenWall');
const windowBlind = await drawPhoto('windowBlind');

function requestDiagnosis(client, images, text?) {
  const form = new FormData();
  for (const image of images) form.append('images', image);
  if (text !== undefined) form.set('text', text);
  return client.post('/ai/diagnose', form);
}

async function createProClientWithUsage(tool, requestCount) {
  const client = await createProClient();
  const utcDate = new Date().toISOString().slice(0, 10);
  await database.insert(aiUsage).values({ accountId: client.userId, tool, utcDate, requestCount });
  return client;
}

describe('POST /ai/diagnose', () => {
  it('recognizes powdery mildew from a photo alone', async () => {
    const { body } = await requestDiagnosis(await createProClient(), [powderyLeaf]);

    expect(body.diagnoses[0]).toMatchObject({
      issueId: 'powdery_mildew',
      issue: 'Powdery mildew',
      suggestedTask: { type: 'spray' },
    });
  });

  it('answers "Looks healthy" for the same leaf without the powder', async () => {
    const { body } = await requestDiagnosis(await createProClient(), [healthyLeaf]);

    expect([body.outcome, body.diagnoses[0].issue]).toEqual(['healthy', 'Looks healthy']);
  });

  it('examines the last of three photos', async () => {
    const { body } = await requestDiagnosis(await createProClient(), [mug, healthyLeaf, powderyLeaf]);

    expect(body.diagnoses[0].issueId).toBe('powdery_mildew');
  });

  it('raises a problem from the text that no photo class covers', async () => {
    const text = 'sawdust at the base and the vine is wilting';

    const { body } = await requestDiagnosis(await createProClient(), [healthyLeaf], text);

    expect(body.diagnoses[0].issueId).toBe('squash_vine_borer');
  });

  it.each([
    ['a photo without a plant', [mug], undefined, 'no_plant'],
    ['a detailed photo without a plant', [windowBlind], undefined, 'no_plant'],
    ['a featureless photo in leaf green', [greenWall], undefined, 'no_plant'],
    ['a file that is not an image', [healthyLeaf, new File(['leaf'], 'leaf.jpg')], undefined, 'invalid_image'],
    ['no photo', [], 'white powder', 'invalid_request'],
    ['four photos', [mug, mug, mug, mug], undefined, 'invalid_request'],
    ['a text of 2,001 characters', [healthyLeaf], 'a'.repeat(2001), 'invalid_request'],
  ])('rejects %s', async (_description, images, text, expectedCode) => {
    const { status, body } = await requestDiagnosis(await createProClient(), images, text);

    expect([status, body.code]).toEqual([422, expectedCode]);
  });

  it('requires an account', async () => {
    const { status } = await requestDiagnosis(createClient(), [healthyLeaf]);

    expect(status).toBe(401);
  });

  it('requires Pro', async () => {
    const { status } = await requestDiagnosis(await createAuthenticatedClient(), [healthyLeaf]);

    expect(status).toBe(403);
  });

  it('refuses the 21st diagnosis of a day', async () => {
    const client = await createProClientWithUsage('diagnosis', 19);
    await requestDiagnosis(client, [healthyLeaf]);

    const { status, body } = await requestDiagnosis(client, [healthyLeaf]);

    expect([status, body.code]).toEqual([429, 'daily_limit_reached']);
  });

  it('does not count a photo without a plant against the daily cap', async () => {
    const client = await createProClientWithUsage('diagnosis', 19);
    await requestDiagnosis(client, [mug]);

    const { status } = await requestDiagnosis(client, [healthyLeaf]);

    expect(status).toBe(200);
  });

  it('does not count photo estimates against the daily cap', async () => {
    const client = await createProClientWithUsage('photoEstimate', 20);

    const { status } = await requestDiagnosis(client, [healthyLeaf]);

    expect(status).toBe(200);
  });
});
