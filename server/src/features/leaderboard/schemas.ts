import { z } from '@hono/zod-openapi';
import { textSchema } from '../../http/textSchema';
import { yearSchema } from '../sync/fieldSchemas';
import { RESULT_TYPES } from '../sync/recordConstants';

const PUBLISHED_WEIGHT_RANGE_LB = { min: 1, max: 3000 };
const MAX_EVENT_NAME_LENGTH = 80;
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Control}\p{Default_Ignorable_Code_Point}]/u;
const EMAIL_ADDRESS_PATTERN = /\S@[^\s@]+\.\p{Letter}{2}/u;

/** Text that other growers see on one line. The messages are shown to the grower, who knows the field as `label`. */
function createPublicTextSchema(label: string, maxLength: number): z.ZodString {
  return z
    .string(`Add ${label} before you publish.`)
    .overwrite((text) => text.replace(/[\s\p{Control}]+/gu, ' ').trim())
    .max(maxLength, `Use ${label} of up to ${maxLength} characters.`)
    .refine((text) => VISIBLE_CHARACTER_PATTERN.test(text), `Add ${label} before you publish.`)
    .refine(
      (text) => !EMAIL_ADDRESS_PATTERN.test(text),
      `Use ${label} without an e-mail address: everyone can see it.`,
    );
}

function createWeightSchema({ min, max }: { min: number; max: number }): z.ZodNumber {
  const message = `The leaderboard takes weights from ${min} to ${max.toLocaleString('en-US')} lb.`;
  return z.number(message).min(min, message).max(max, message);
}

export const publishRequestSchema = z
  .object({
    pumpkinId: z.uuid(),
    competitionName: createPublicTextSchema('an event name', MAX_EVENT_NAME_LENGTH),
    seasonYear: yearSchema,
    weightLb: createWeightSchema(PUBLISHED_WEIGHT_RANGE_LB),
    growerDisplayName: createPublicTextSchema('a display name', 40),
    pumpkinLabel: createPublicTextSchema('a pumpkin name', 30),
  })
  .openapi('PublishEntryRequest');

export const leaderboardQuerySchema = z.object({
  season: z.preprocess(Number, yearSchema),
  event: textSchema
    .max(MAX_EVENT_NAME_LENGTH)
    .optional()
    .describe('Restricts entries, ranks and counts to one event. Letter case and spacing are ignored.'),
  cursor: z.string().optional().describe('The nextCursor of the previous page'),
});

const entryFields = {
  id: z.uuid(),
  rank: z.int().nullable().describe('Equal weights share a rank (1, 2, 2, 4). Null unless resultType is official.'),
  isOwn: z.boolean(),
  competitionName: z.string(),
  seasonYear: z.int(),
  weightLb: z.number(),
  resultType: z.enum(RESULT_TYPES),
  growerDisplayName: z.string(),
  pumpkinLabel: z.string(),
  publishedAt: z.iso.datetime(),
};

const entrySchema = z.object(entryFields).openapi('LeaderboardEntry');

export const ownEntrySchema = z
  .object({
    ...entryFields,
    pumpkinId: z.uuid(),
    nextBetterRank: z
      .object({ rank: z.int(), weightLb: z.number() })
      .nullable()
      .describe('The closest heavier official result. Null for rank 1 and for an unranked entry.'),
  })
  .openapi('OwnLeaderboardEntry');

export const leaderboardPageSchema = z
  .object({
    entries: z.array(entrySchema).describe('Heaviest first, with unranked entries in the position of their weight'),
    ownEntries: z.array(ownEntrySchema).describe("The account's entries on all pages, heaviest first"),
    eventNames: z.array(z.string()).describe("The season's events, largest first, regardless of the event filter"),
    entryCount: z.int().describe('The number of entries on all pages'),
    rankedEntryCount: z.int().describe('The number of official entries on all pages'),
    nextCursor: z.string().nullable(),
  })
  .openapi('LeaderboardPage');

export type PublishRequest = z.infer<typeof publishRequestSchema>;
export type LeaderboardQuery = z.infer<typeof leaderboardQuerySchema>;
export type LeaderboardEntry = z.infer<typeof entrySchema>;
export type OwnLeaderboardEntry = z.infer<typeof ownEntrySchema>;
export type LeaderboardPage = z.infer<typeof leaderboardPageSchema>;
