import { z } from '@hono/zod-openapi';

export interface SyncCursor {
  epoch: string;
  sequenceNumber: number;
}

export const cursorSchema = z.string().regex(/^[^:]+:\d{1,15}$/, 'Must be the cursor of an earlier response');

export function formatCursor({ epoch, sequenceNumber }: SyncCursor): string {
  return `${epoch}:${sequenceNumber}`;
}

/** `text` must match cursorSchema. */
export function parseCursor(text: string): SyncCursor {
  const [epoch = '', sequenceNumber] = text.split(':');
  return { epoch, sequenceNumber: Number(sequenceNumber) };
}
