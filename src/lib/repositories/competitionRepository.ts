import type { FormulaId } from '@common/weightFormula';
import { between, gte } from 'drizzle-orm';

import { isInList } from '@/lib/db/batchSql';
import type { Database } from '@/lib/db/database';
import { competitions, pumpkins } from '@/lib/db/recordTables';
import { compareIsoTexts } from '@/lib/domain/dates';
import { rankPumpkins, type PumpkinSummary } from '@/lib/domain/pumpkinSummary';
import type { Competition, LocalDate } from '@/lib/domain/records';

import { listSeasonPlants } from './plantRepository';
import { getPumpkinHistory, listPumpkinSummaries, type PumpkinHistory } from './pumpkinRepository';
import { getRecord, listRecords } from './recordStorage';

export interface CompetitionDetails {
  competition: Competition;
  entrants: PumpkinHistory[];
}

/** In date order. */
export function listCompetitions({ orm }: Database): Promise<Competition[]> {
  return orm.select().from(competitions).orderBy(competitions.date, competitions.createdAt).all();
}

/** Both bounds are inclusive. */
export function listWeighOffsBetween(
  database: Database,
  fromDate: LocalDate,
  toDate: LocalDate,
): Promise<Competition[]> {
  return listRecords(database, 'competition', between(competitions.date, fromDate, toDate));
}

export async function findNextWeighOff({ orm }: Database, today: LocalDate): Promise<Competition | null> {
  const [competition] = await orm
    .select()
    .from(competitions)
    .where(gte(competitions.date, today))
    .orderBy(competitions.date, competitions.createdAt)
    .limit(1);
  return competition ?? null;
}

export async function getCompetitionDetails(
  database: Database,
  competitionId: string,
  formulaId: FormulaId,
): Promise<CompetitionDetails | null> {
  const competition = await getRecord(database, 'competition', competitionId);
  if (!competition) return null;
  const histories = await Promise.all(competition.pumpkinIds.map((id) => getPumpkinHistory(database, id, formulaId)));
  return { competition, entrants: histories.filter((history) => history !== null) };
}

/** Returns the season's pumpkins that are not lost, and those of linkedIds, heaviest first. */
export async function listCandidatePumpkins(
  database: Database,
  seasonYear: number,
  linkedIds: string[],
  formulaId: FormulaId,
): Promise<PumpkinSummary[]> {
  const seasonPlants = await listSeasonPlants(database, seasonYear, formulaId);
  const unlinkedSummaries = seasonPlants
    .flatMap((summary) => summary.pumpkins)
    .filter(({ pumpkin }) => pumpkin.status !== 'lost' && !linkedIds.includes(pumpkin.id));
  const linkedSummaries = await listPumpkinSummaries(database, isInList(pumpkins.id, linkedIds), formulaId);
  // Sorting by age first keeps pumpkins of equal weight in place when linkedIds changes.
  const summaries = [...unlinkedSummaries, ...linkedSummaries].sort((first, second) =>
    compareIsoTexts(first.pumpkin.createdAt, second.pumpkin.createdAt),
  );
  return rankPumpkins(summaries);
}
