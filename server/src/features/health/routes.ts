import { createRoute, z } from '@hono/zod-openapi';
import { describeError, describeJsonResponse } from '../../http/openApi';

export const getHealthRoute = createRoute({
  operationId: 'getHealth',
  method: 'get',
  path: '/health',
  responses: {
    200: describeJsonResponse(z.object({ status: z.literal('ok') }).openapi('Health'), 'PostgreSQL answers'),
    503: describeError('PostgreSQL does not answer'),
  },
});
