import { createRoute, z } from '@hono/zod-openapi';
import {
  BEARER_SECURITY,
  describeError,
  describeJsonBody,
  describeJsonResponse,
  INVALID_BODY_RESPONSES,
  UNAUTHORIZED_RESPONSE,
} from '../../http/openApi';
import { PRO_REQUIRED_RESPONSE } from '../entitlement/middleware';
import { leaderboardPageSchema, leaderboardQuerySchema, ownEntrySchema, publishRequestSchema } from './schemas';

const ACCESS_RESPONSES = { ...UNAUTHORIZED_RESPONSE, ...PRO_REQUIRED_RESPONSE };

export const getLeaderboardRoute = createRoute({
  operationId: 'getLeaderboard',
  method: 'get',
  path: '/leaderboard',
  security: BEARER_SECURITY,
  request: { query: leaderboardQuerySchema },
  responses: {
    200: describeJsonResponse(leaderboardPageSchema, "One page of the season's entries"),
    ...ACCESS_RESPONSES,
    422: describeError('The query is invalid'),
  },
});

export const publishEntryRoute = createRoute({
  operationId: 'publishLeaderboardEntry',
  method: 'post',
  path: '/leaderboard',
  security: BEARER_SECURITY,
  request: { body: describeJsonBody(publishRequestSchema) },
  responses: {
    200: describeJsonResponse(ownEntrySchema, "The pumpkin's new or replaced entry, ranked within its season"),
    ...ACCESS_RESPONSES,
    ...INVALID_BODY_RESPONSES,
    422: describeError('`entry_rejected`, with a message for the grower, or `invalid_request`'),
    429: describeError('`rate_limited`: the account has published too many entries'),
  },
});

export const withdrawEntryRoute = createRoute({
  operationId: 'withdrawLeaderboardEntry',
  method: 'delete',
  path: '/leaderboard/{id}',
  security: BEARER_SECURITY,
  request: { params: z.object({ id: z.uuid() }) },
  responses: {
    204: { description: 'The entry is withdrawn' },
    ...ACCESS_RESPONSES,
    404: describeError('The account has no entry with this id'),
    422: describeError('The id is not a UUID'),
  },
});
