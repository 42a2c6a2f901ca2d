import type { Timestamp } from './records';

/** The result exceeds previousUpdatedAt whatever nowMs is, because last-write-wins would otherwise discard the edit. */
export function calculateNextUpdatedAt(nowMs: number, previousUpdatedAt: Timestamp | undefined): Timestamp {
  const updatedAtMs = previousUpdatedAt === undefined ? nowMs : Math.max(nowMs, Date.parse(previousUpdatedAt) + 1);
  return new Date(updatedAtMs).toISOString();
}
