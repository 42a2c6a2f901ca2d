import { randomUUID } from 'node:crypto';

import { createGuestAccount } from '@/lib/api/accountApi';
import { ApiError } from '@/lib/api/apiError';
import { createHttpTransport, type HttpRequest } from '@/lib/api/httpTransport';
import { exchangeChanges } from '@/lib/api/syncApi';
import type { Database } from '@/lib/db/database';
import { deleteWithDependents } from '@/lib/repositories/deleteCascade';
import { getRecord, getVersionsById } from '@/lib/repositories/recordStorage';
import { saveRecords } from '@/lib/repositories/recordWrites';
import { deleteAllRows } from '@/lib/repositories/syncRepository';
import type { SyncContext } from '@/lib/sync/syncContext';
import { syncRecords } from '@/lib/sync/syncRecords';
import { buildMilestone, buildPlant, buildPumpkin } from '@dev/testing/builders';
import { createSyncContext } from '@dev/testing/syncContext';

import { createNodeApiClient } from './accounts';
import { API_URL } from './environment';

const [northPlant, southPlant] = [buildPlant(), buildPlant()];
const pumpkin = buildPumpkin({ plantId: northPlant.id });
const milestone = buildMilestone({ plantId: northPlant.id, pumpkinId: pumpkin.id });

/** The few records that all devices compete for. Each edit writes a unique value to `fieldName`. */
export const TARGETS = [
  { entityType: 'plant', fieldName: 'notes', record: northPlant },
  { entityType: 'plant', fieldName: 'notes', record: southPlant },
  { entityType: 'pumpkin', fieldName: 'vinePosition', record: pumpkin },
  { entityType: 'milestone', fieldName: 'note', record: milestone },
] as const;

export interface WriteStep {
  type: 'edit' | 'delete';
  deviceIndex: number;
  targetIndex: number;
}

export interface RequestPlan {
  fault: 'none' | 'lostRequest' | 'lostResponse';
  /** Runs on the syncing device after the server has answered and before the device sees the answer. */
  concurrentWrite: Omit<WriteStep, 'deviceIndex'> | null;
}

export interface SyncStep {
  type: 'sync';
  deviceIndex: number;
  requestPlans: RequestPlan[];
}

const SIMULATED_FAULT = new ApiError('offline', 'simulated fault');
const sendHttpRequest = createHttpTransport(API_URL);
const getRealTimeMs = Date.now;

/** Devices that run the app's sync code against the real server, one step at a time, as one new account. */
export class SyncSimulation {
  readonly devices: SyncContext[] = [];
  /** Values that a later write replaced on a device that had them. */
  readonly overwrittenValues = new Set<string>();
  /** For each write, the earliest updatedAt that clamping can give it. */
  readonly writes: { id: string; minUpdatedAtMs: number }[] = [];
  private currentSync: SyncStep;
  private stepStartTimeMs = 0;

  constructor(private readonly clockSkewsMs: number[]) {}

  async start(databases: Database[]) {
    const { userId, ...tokens } = await createGuestAccount(createNodeApiClient());
    const session = { account: { userId, email: null }, tokens };
    for (const database of databases) {
      await deleteAllRows(database);
      this.devices.push(await createSyncContext((request) => this.sendPlannedRequest(request), session, database));
    }
  }

  async runStep(step: WriteStep | SyncStep) {
    this.stepStartTimeMs = getRealTimeMs();
    Date.now = () => getRealTimeMs() + this.clockSkewsMs[step.deviceIndex];
    try {
      if (step.type !== 'sync') return await this.writeRecord(step);
      this.currentSync = structuredClone(step);
      await syncRecords(this.devices[step.deviceIndex]);
    } catch (error) {
      if (error !== SIMULATED_FAULT) throw error;
    } finally {
      Date.now = getRealTimeMs;
    }
  }

  /** The first round pushes every write, the second every cascade, and the third delivers them. */
  async syncAllDevices() {
    for (let round = 0; round < 3; round += 1) {
      for (const deviceIndex of this.devices.keys())
        await this.runStep({ type: 'sync', deviceIndex, requestPlans: [] });
    }
  }

  async listServerRecords() {
    const { changes } = await exchangeChanges(this.devices[0].api, { since: null, changes: [] });
    return changes;
  }

  private async writeRecord({ type, deviceIndex, targetIndex }: WriteStep) {
    const { database } = this.devices[deviceIndex];
    const { entityType, fieldName, record } = TARGETS[targetIndex];
    const previousRecord = await getRecord(database, entityType, record.id);
    if (type === 'delete' && !previousRecord) return;
    if (previousRecord) this.overwrittenValues.add(previousRecord[fieldName]);

    if (type === 'delete') await deleteWithDependents(database, entityType, [record.id]);
    else await saveRecords(database, entityType, [{ ...record, [fieldName]: randomUUID() }]);
    const { updatedAt } = (await getVersionsById(database, entityType, [record.id])).get(record.id);
    this.writes.push({ id: record.id, minUpdatedAtMs: Math.min(Date.parse(updatedAt), this.stepStartTimeMs) });
  }

  private async sendPlannedRequest(request: HttpRequest) {
    const { deviceIndex, requestPlans } = this.currentSync;
    const plan = requestPlans.shift();
    if (plan?.fault === 'lostRequest') throw SIMULATED_FAULT;
    const response = await sendHttpRequest(request);
    if (plan?.concurrentWrite) await this.writeRecord({ ...plan.concurrentWrite, deviceIndex });
    if (plan?.fault === 'lostResponse') throw SIMULATED_FAULT;
    return response;
  }
}
