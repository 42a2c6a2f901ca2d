import { createRoute } from '@hono/zod-openapi';
import { BEARER_SECURITY, UNAUTHORIZED_RESPONSE } from '../../http/openApi';

export const deleteAccountRoute = createRoute({
  operationId: 'deleteAccount',
  method: 'delete',
  path: '/me',
  security: BEARER_SECURITY,
  responses: {
    204: { description: 'The account is deleted, with its records, photos, sessions and leaderboard entries' },
    ...UNAUTHORIZED_RESPONSE,
  },
});
