import { ApiError, createResponseError, throwIfAborted } from '@/lib/api/apiError';
import type { SyncResponse } from '@/lib/api/generated/types.gen';
import type { HttpRequest, HttpTransport } from '@/lib/api/httpTransport';
import type { Network } from '@/lib/platform/network';

import { FAKE_RECOVERY_CODE, FAKE_TOKENS, FAKE_USER_ID } from './fakeSessions';

/** Handlers by method and path, such as `GET /entitlement`. Each returns the response body or throws an ApiError. */
export type FakeRoutes = Record<string, (request: HttpRequest) => unknown>;

export interface FakeServer {
  transport: HttpTransport;
  network: Network;
  setRoutes(routes: FakeRoutes): void;
  setOnline(isOnline: boolean): void;
  listRequests(route?: string): HttpRequest[];
}

export function buildSyncResponse(overrides: Partial<SyncResponse> = {}): SyncResponse {
  const serverTime = new Date().toISOString();
  return { serverTime, changes: [], cursor: 'epoch:0', hasMore: false, rejectedChanges: [], ...overrides };
}

/** The handler of a route that answers 401. */
export function rejectToken(): never {
  throw createResponseError(401, 'unauthorized', 'The token is missing, expired or revoked.');
}

const AUTH_TOKENS = { userId: FAKE_USER_ID, ...FAKE_TOKENS };

/** Any credentials sign in to one fixed account, and a sync accepts everything. */
const DEFAULT_ROUTES: FakeRoutes = {
  'POST /auth/anonymous': () => AUTH_TOKENS,
  'POST /auth/login': () => AUTH_TOKENS,
  'POST /auth/refresh': () => AUTH_TOKENS,
  'POST /auth/signup': () => ({ ...AUTH_TOKENS, recoveryCode: FAKE_RECOVERY_CODE }),
  'POST /auth/reset-password': () => ({ ...AUTH_TOKENS, recoveryCode: FAKE_RECOVERY_CODE }),
  'POST /auth/recovery-code': () => ({ recoveryCode: FAKE_RECOVERY_CODE }),
  'POST /auth/change-password': () => null,
  'POST /auth/logout': () => null,
  'DELETE /me': () => null,
  'POST /photos': ({ form }) => ({ remoteKey: form?.id }),
  'POST /sync': () => buildSyncResponse(),
};

function getRoute({ method, path }: HttpRequest): string {
  return `${method} ${path}`;
}

export function createFakeServer(initialRoutes: FakeRoutes = {}): FakeServer {
  const routes = { ...DEFAULT_ROUTES, ...initialRoutes };
  const requests: HttpRequest[] = [];
  const networkListeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  return {
    async transport(request) {
      const route = getRoute(request);
      if (!isOnline) throw new ApiError('offline', `${route} got no response`);
      requests.push(request);
      const handleRequest = routes[route];
      if (!handleRequest) throw createResponseError(404, 'not_found', `The fake server has no route ${route}`);
      const body = await handleRequest(request);
      if (request.signal) throwIfAborted(request.signal);
      return body;
    },
    network: {
      isOnline: async () => isOnline,
      subscribeToChanges(listener) {
        networkListeners.add(listener);
        return () => networkListeners.delete(listener);
      },
    },
    setRoutes: (newRoutes) => void Object.assign(routes, newRoutes),
    setOnline(newIsOnline) {
      isOnline = newIsOnline;
      networkListeners.forEach((listener) => listener(isOnline));
    },
    listRequests: (route) => requests.filter((request) => route === undefined || getRoute(request) === route),
  };
}
