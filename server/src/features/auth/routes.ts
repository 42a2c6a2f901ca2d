import { createRoute, z } from '@hono/zod-openapi';
import { describeJsonResponse } from '../../http/openApi';

const authTokensSchema = z
  .object({ userId: z.uuid(), accessToken: z.string(), refreshToken: z.string() })
  .openapi('AuthTokens');

export type AuthTokens = z.infer<typeof authTokensSchema>;

export const createGuestAccountRoute = createRoute({
  operationId: 'createGuestAccount',
  method: 'post',
  path: '/auth/anonymous',
  responses: { 200: describeJsonResponse(authTokensSchema, 'The tokens of a new guest account') },
});
