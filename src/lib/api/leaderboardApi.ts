import { noContentSchema, type ApiClient } from './apiClient';
import { hasErrorCode } from './apiError';
import type {
  GetLeaderboardData,
  LeaderboardPage,
  OwnLeaderboardEntry,
  PublishEntryRequest,
} from './generated/types.gen';
import { zLeaderboardPage, zOwnLeaderboardEntry } from './generated/zod.gen';

export type LeaderboardQuery = GetLeaderboardData['query'];

export function getLeaderboard(
  api: ApiClient,
  query: LeaderboardQuery,
  signal?: AbortSignal,
): Promise<LeaderboardPage> {
  return api.sendRequest({ method: 'GET', path: '/leaderboard', query, signal, responseSchema: zLeaderboardPage });
}

export function publishEntry(api: ApiClient, body: PublishEntryRequest): Promise<OwnLeaderboardEntry> {
  return api.sendRequest({ method: 'POST', path: '/leaderboard', body, responseSchema: zOwnLeaderboardEntry });
}

/** Also succeeds if another device has already withdrawn the entry. */
export async function withdrawEntry(api: ApiClient, entryId: string): Promise<void> {
  try {
    await api.sendRequest({ method: 'DELETE', path: `/leaderboard/${entryId}`, responseSchema: noContentSchema });
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
  }
}
