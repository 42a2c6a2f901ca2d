import { z } from 'zod';
import { ApiError } from '../../http/errors';

/** The sort key of the last entry of a page. Unlike an offset, it stays correct when entries are added or withdrawn. */
export interface Cursor {
  weightLb: number;
  id: string;
}

const cursorPartsSchema = z.tuple([z.coerce.number(), z.uuid()]);

export function formatCursor({ weightLb, id }: Cursor): string {
  return `${weightLb}_${id}`;
}

export function parseCursor(cursor: string): Cursor {
  const result = cursorPartsSchema.safeParse(cursor.split('_'));
  if (!result.success) throw new ApiError(422, 'invalid_request', 'cursor: Must be the nextCursor of a previous page');
  const [weightLb, id] = result.data;
  return { weightLb, id };
}
