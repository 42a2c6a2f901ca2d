import { describe, expect, it } from 'vitest';
import { buildPlant, buildTombstone } from '../../../dev/recordBuilders';
import { pushChanges } from '../../testing/requests';
import { createAuthenticatedClient, database } from '../../testing/testServer';
import { enforceRecordLimit } from './recordLimit';

const storedPlants = [buildPlant(), buildPlant()];
const client = await createAuthenticatedClient();
await pushChanges(client, storedPlants);

describe('enforceRecordLimit', () => {
  it('rejects only the new records beyond the limit', async () => {
    const records = [buildPlant(), buildPlant()];

    const result = await enforceRecordLimit(database, client.userId, 2, { records, rejectedChanges: [] }, 3);

    expect(result).toEqual({
      records: [records[0]],
      rejectedChanges: [{ id: records[1].id, message: 'The account has reached its limit of 3 records.' }],
    });
  });

  it('accepts a deletion in a full account', async () => {
    const changes = { records: [buildTombstone(storedPlants[0])], rejectedChanges: [] };

    expect(await enforceRecordLimit(database, client.userId, 2, changes, 2)).toEqual(changes);
  });

  it('counts records rather than writes', async () => {
    const changes = { records: [buildPlant()], rejectedChanges: [] };

    expect(await enforceRecordLimit(database, client.userId, 1_000_000, changes)).toEqual(changes);
  });
});
