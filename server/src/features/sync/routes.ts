import { createRoute, z } from '@hono/zod-openapi';
import {
  BEARER_SECURITY,
  describeError,
  describeJsonBody,
  describeJsonResponse,
  INVALID_BODY_RESPONSES,
  UNAUTHORIZED_RESPONSE,
} from '../../http/openApi';
import { cursorSchema } from './cursor';
import { syncRecordComponent } from './recordSchemas';

export const MAX_BATCH_SIZE = 500;

const syncRequestSchema = z
  .object({
    since: cursorSchema.nullable(),
    // validateChanges checks the items one by one, so that an invalid record does not fail the request.
    changes: z.array(z.unknown()).openapi({
      type: 'array',
      items: { $ref: '#/components/schemas/SyncRecord' },
      maxItems: MAX_BATCH_SIZE,
    }),
  })
  .openapi('SyncRequest');

const rejectedChangeSchema = z.object({ id: z.string(), message: z.string() }).openapi('RejectedChange');

const syncResponseSchema = z
  .object({
    serverTime: z.iso.datetime(),
    changes: z.array(syncRecordComponent),
    cursor: z.string(),
    hasMore: z.boolean(),
    rejectedChanges: z.array(rejectedChangeSchema),
  })
  .openapi('SyncResponse');

export type SyncRequest = z.infer<typeof syncRequestSchema>;
export type RejectedChange = z.infer<typeof rejectedChangeSchema>;
export type SyncResponse = z.infer<typeof syncResponseSchema>;

export const syncRecordsRoute = createRoute({
  operationId: 'syncRecords',
  method: 'post',
  path: '/sync',
  security: BEARER_SECURITY,
  request: { body: describeJsonBody(syncRequestSchema) },
  responses: {
    200: describeJsonResponse(
      syncResponseSchema,
      'The next page of records after `since`, and the stored version of each pushed record that lost',
    ),
    409: describeError('`cursor_expired`: nothing was stored. Queue every local record and sync with `since: null`'),
    ...UNAUTHORIZED_RESPONSE,
    ...INVALID_BODY_RESPONSES,
  },
});
