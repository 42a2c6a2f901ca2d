import { compareIsoTexts } from './dates';
import { MILESTONE_TYPES, type Milestone, type MilestoneType, type Plant, type Pumpkin } from './records';

/** The types that happen to one pumpkin, and not to the whole plant. */
export const PUMPKIN_MILESTONE_TYPES: MilestoneType[] = ['pollinated', 'set', 'picked', 'weighed'];

export interface TimelineEvent extends Pick<Milestone, 'type' | 'date' | 'pumpkinId' | 'note' | 'photoIds'> {
  /** Null for an event that is derived from a date of the plant or of a pumpkin. */
  id: string | null;
}

export interface TimelineSource {
  plant: Plant;
  pumpkins: Pumpkin[];
  milestones: Milestone[];
}

function listDerivedEvents({ plant, pumpkins }: TimelineSource): TimelineEvent[] {
  const candidates = [
    { type: 'sown' as const, date: plant.sowDate, pumpkinId: null },
    { type: 'transplanted' as const, date: plant.transplantDate, pumpkinId: null },
    ...pumpkins.flatMap(({ id, pollinationDate, status, weighOffDate }) => [
      { type: 'pollinated' as const, date: pollinationDate, pumpkinId: id },
      { type: 'weighed' as const, date: status === 'weighed' ? weighOffDate : null, pumpkinId: id },
    ]),
  ];
  return candidates.flatMap(({ date, ...event }) =>
    date === null ? [] : [{ ...event, date, id: null, note: '', photoIds: [] }],
  );
}

/** A pollination is often recorded before its pumpkin is added. The only pumpkin, or the date, then identifies it. */
function inferPumpkinId(milestone: Milestone, pumpkins: Pumpkin[], derivedEvents: TimelineEvent[]): string | null {
  if (milestone.pumpkinId !== null || !PUMPKIN_MILESTONE_TYPES.includes(milestone.type)) return milestone.pumpkinId;
  const [firstPumpkin] = pumpkins;
  if (firstPumpkin && pumpkins.length === 1) return firstPumpkin.id;
  return derivedEvents.find(({ type, date }) => type === milestone.type && date === milestone.date)?.pumpkinId ?? null;
}

function isDuplicate(derived: TimelineEvent, recorded: TimelineEvent): boolean {
  return derived.type === recorded.type && (derived.pumpkinId === null || derived.pumpkinId === recorded.pumpkinId);
}

function belongsToPumpkin(event: TimelineEvent, pumpkinId: string): boolean {
  return event.pumpkinId === null ? !PUMPKIN_MILESTONE_TYPES.includes(event.type) : event.pumpkinId === pumpkinId;
}

function compareEvents(first: TimelineEvent, second: TimelineEvent): number {
  return (
    compareIsoTexts(first.date, second.date) ||
    MILESTONE_TYPES.indexOf(first.type) - MILESTONE_TYPES.indexOf(second.type)
  );
}

/** Returns a plant's events, oldest first. With pumpkinId it leaves out those of the other pumpkins. */
export function buildTimeline(source: TimelineSource, pumpkinId?: string): TimelineEvent[] {
  const derivedEvents = listDerivedEvents(source);
  const recordedEvents = source.milestones.map((milestone) => ({
    ...milestone,
    pumpkinId: inferPumpkinId(milestone, source.pumpkins, derivedEvents),
  }));
  const unrecordedEvents = derivedEvents.filter(
    (derived) => !recordedEvents.some((recorded) => isDuplicate(derived, recorded)),
  );
  return [...recordedEvents, ...unrecordedEvents]
    .filter((event) => pumpkinId === undefined || belongsToPumpkin(event, pumpkinId))
    .sort(compareEvents);
}

/** Returns, with its new date, each milestone that shared a plant's or a pumpkin's date which differs in `current`. */
export function listMovedMilestones(previous: TimelineSource, current: TimelineSource): Milestone[] {
  const previousEvents = listDerivedEvents(previous);
  const currentEvents = listDerivedEvents(current);
  return previous.milestones.flatMap((milestone) => {
    const recorded = { ...milestone, pumpkinId: inferPumpkinId(milestone, previous.pumpkins, previousEvents) };
    const previousDate = previousEvents.find((derived) => isDuplicate(derived, recorded))?.date;
    const date = currentEvents.find((derived) => isDuplicate(derived, recorded))?.date ?? milestone.date;
    return previousDate === milestone.date && date !== milestone.date ? { ...milestone, date } : [];
  });
}

/** Identifies an event within its plant's timeline. */
export function getEventKey({ id, type, pumpkinId }: TimelineEvent): string {
  return id ?? `${type}-${pumpkinId ?? 'plant'}`;
}

/** Returns the stage after the furthest one that `events` has reached. */
export function suggestNextType(events: TimelineEvent[]): MilestoneType {
  const stageIndexes = events.filter(({ type }) => type !== 'custom').map(({ type }) => MILESTONE_TYPES.indexOf(type));
  return MILESTONE_TYPES[Math.max(-1, ...stageIndexes) + 1] ?? 'custom';
}
