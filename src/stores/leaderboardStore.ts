import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { LeaderboardPage, OwnLeaderboardEntry } from '@/lib/api/generated/types.gen';
import type { Timestamp } from '@/lib/domain/records';

import { createPersistOptions } from './persistOptions';

const MAX_CACHED_PAGE_COUNT = 8;

export interface LeaderboardFilter {
  season: number;
  /** Undefined for all events. */
  event?: string;
}

export interface CachedPage extends LeaderboardFilter {
  page: LeaderboardPage;
  fetchedAt: Timestamp;
}

interface LeaderboardCache {
  /** The first page of each recently viewed list, newest first. */
  pages: CachedPage[];
  /** The account's entries of all seasons, so that the app can warn of a withdrawal while offline. */
  ownEntries: OwnLeaderboardEntry[];
}

const EMPTY_CACHE: LeaderboardCache = { pages: [], ownEntries: [] };

export const useLeaderboardStore = create<LeaderboardCache>()(
  persist(() => EMPTY_CACHE, createPersistOptions('overtop.leaderboard')),
);

export function isSameFilter(first: LeaderboardFilter, second: LeaderboardFilter): boolean {
  return first.season === second.season && first.event === second.event;
}

export function cacheSeasonEntries(seasonYear: number, entries: OwnLeaderboardEntry[]): void {
  useLeaderboardStore.setState(({ ownEntries }) => ({
    ownEntries: [...entries, ...ownEntries.filter((entry) => entry.seasonYear !== seasonYear)],
  }));
}

export function cacheFirstPage(filter: LeaderboardFilter, page: LeaderboardPage): void {
  useLeaderboardStore.setState(({ pages }) => {
    const otherPages = pages.filter((cachedPage) => !isSameFilter(cachedPage, filter));
    const newPage = { ...filter, page, fetchedAt: new Date().toISOString() };
    return { pages: [newPage, ...otherPages].slice(0, MAX_CACHED_PAGE_COUNT) };
  });
  if (filter.event === undefined) cacheSeasonEntries(filter.season, page.ownEntries);
}

/** Replaces the pumpkin's entry, or removes it if `entry` is null. */
export function cachePumpkinEntry(pumpkinId: string, entry: OwnLeaderboardEntry | null): void {
  useLeaderboardStore.setState(({ ownEntries }) => {
    const otherEntries = ownEntries.filter((cachedEntry) => cachedEntry.pumpkinId !== pumpkinId);
    return { ownEntries: entry ? [entry, ...otherEntries] : otherEntries };
  });
}

export function clearLeaderboardCache(): void {
  useLeaderboardStore.setState(EMPTY_CACHE);
}
