import { convertToMajorUnits } from '@/lib/domain/money';
import type { EntityType, RecordByEntityType } from '@/lib/domain/records';

import { defineColumn, defineTextColumn, type ExportColumn } from './csvWriter';
import { defineWeightColumn, type ExportContext } from './exportContext';

/** The entities whose CSV rows are their records. A measurement's row also has values from its neighbours. */
export type PlainEntityType = Exclude<EntityType, 'measurement'>;

type ColumnFactories = {
  [Type in PlainEntityType]: (context: ExportContext) => ExportColumn<RecordByEntityType[Type]>[];
};

const PHOTO_IDS_COLUMN = defineColumn<{ photoIds: string[] }>('Photo IDs', ({ photoIds }) => photoIds.join(' '));

/** Excel reads "2027-07-04 07:00" as a time, and the form with a T as text. */
function formatMinute(isoText: string | null): string | undefined {
  return isoText?.slice(0, 'YYYY-MM-DDTHH:mm'.length).replace('T', ' ');
}

function formatBoolean(value: boolean): string {
  return value ? 'yes' : 'no';
}

function listPlantLinkColumns({ findPlant }: ExportContext): ExportColumn<{ plantId: string | null }>[] {
  return [
    defineTextColumn('Plant', ({ plantId }) => findPlant(plantId)?.name),
    defineColumn('Plant ID', ({ plantId }) => plantId),
  ];
}

function listPumpkinLinkColumns({ findPumpkin }: ExportContext): ExportColumn<{ pumpkinId: string | null }>[] {
  return [
    defineTextColumn('Pumpkin', ({ pumpkinId }) => findPumpkin(pumpkinId)?.label),
    defineColumn('Pumpkin ID', ({ pumpkinId }) => pumpkinId),
  ];
}

export const COLUMN_FACTORIES: ColumnFactories = {
  plant: () => [
    defineTextColumn('Plant', (plant) => plant.name),
    defineColumn('Season', (plant) => plant.seasonYear),
    defineColumn('Sow date', (plant) => plant.sowDate),
    defineColumn('Transplant date', (plant) => plant.transplantDate),
    defineTextColumn('Notes', (plant) => plant.notes),
    defineTextColumn('Seed', (plant) => plant.seedLabel),
    defineColumn('Seed ID', (plant) => plant.seedId),
    defineColumn('Plant ID', (plant) => plant.id),
  ],
  pumpkin: (context) => [
    defineTextColumn('Pumpkin', (pumpkin) => pumpkin.label),
    defineColumn('Season', (pumpkin) => context.findPlant(pumpkin.plantId)?.seasonYear),
    defineColumn('Pollination date', (pumpkin) => pumpkin.pollinationDate),
    defineTextColumn('Pollinator', (pumpkin) => pumpkin.pollinatorLabel),
    defineTextColumn('Vine position', (pumpkin) => pumpkin.vinePosition),
    defineColumn('Status', (pumpkin) => pumpkin.status),
    defineWeightColumn('Goal weight', context, (pumpkin) => pumpkin.goalWeightLb),
    defineWeightColumn('Scale weight', context, (pumpkin) => pumpkin.actualWeightLb),
    defineColumn('Weigh-off date', (pumpkin) => pumpkin.weighOffDate),
    defineColumn('Result', (pumpkin) => pumpkin.resultType),
    ...listPlantLinkColumns(context),
    defineColumn('Pumpkin ID', (pumpkin) => pumpkin.id),
  ],
  careTask: (context) => [
    defineColumn('Due', (task) => formatMinute(task.dueAt)),
    defineColumn('Type', (task) => task.type),
    defineTextColumn('Note', (task) => task.note),
    defineColumn('Repeat', (task) => task.repeat),
    defineColumn('Repeat interval (days)', (task) => task.repeatN),
    defineColumn('Repeat until', (task) => task.repeatEndDate),
    defineColumn('Reminder', (task) => formatBoolean(task.reminder)),
    defineColumn('Done (UTC)', (task) => formatMinute(task.doneAt)),
    defineColumn('Skipped', (task) => formatBoolean(task.isSkipped)),
    ...listPlantLinkColumns(context),
    defineColumn('Series ID', (task) => task.seriesId),
    defineColumn('Task ID', (task) => task.id),
  ],
  journalEntry: (context) => [
    defineColumn('Date', (entry) => entry.date),
    defineTextColumn('Text', (entry) => entry.text),
    defineColumn('Kind', (entry) => entry.kind),
    ...listPlantLinkColumns(context),
    PHOTO_IDS_COLUMN,
    defineColumn('Entry ID', (entry) => entry.id),
  ],
  milestone: (context) => [
    defineColumn('Date', (milestone) => milestone.date),
    defineColumn('Type', (milestone) => milestone.type),
    defineTextColumn('Note', (milestone) => milestone.note),
    ...listPlantLinkColumns(context),
    ...listPumpkinLinkColumns(context),
    PHOTO_IDS_COLUMN,
    defineColumn('Milestone ID', (milestone) => milestone.id),
  ],
  photo: (context) => [
    defineColumn('Taken', (photo) => formatMinute(photo.takenAt)),
    defineTextColumn('Tags', (photo) => photo.tags.join(', ')),
    ...listPlantLinkColumns(context),
    ...listPumpkinLinkColumns(context),
    defineColumn('Photo ID', (photo) => photo.id),
  ],
  expense: (context) => [
    defineColumn('Date', (expense) => expense.date),
    defineColumn('Amount', convertToMajorUnits),
    defineColumn('Currency', (expense) => expense.currency),
    defineColumn('Category', (expense) => expense.category),
    defineTextColumn('Note', (expense) => expense.note),
    defineColumn('Season', (expense) => expense.seasonYear),
    ...listPlantLinkColumns(context),
    defineColumn('Expense ID', (expense) => expense.id),
  ],
  seed: () => [
    defineTextColumn('Seed', (seed) => seed.label),
    defineTextColumn('Source', (seed) => seed.source),
    defineColumn('Year', (seed) => seed.year),
    defineColumn('Quantity', (seed) => seed.quantity),
    defineTextColumn('Notes', (seed) => seed.notes),
    defineColumn('Seed ID', (seed) => seed.id),
  ],
  competition: ({ findPumpkin }) => [
    defineTextColumn('Competition', (competition) => competition.name),
    defineColumn('Date', (competition) => competition.date),
    defineTextColumn('Place', (competition) => competition.place),
    defineTextColumn('Pumpkins', ({ pumpkinIds }) => pumpkinIds.map((id) => findPumpkin(id)?.label).join(', ')),
    defineColumn('Pumpkin IDs', ({ pumpkinIds }) => pumpkinIds.join(' ')),
    defineColumn('Competition ID', (competition) => competition.id),
  ],
};
