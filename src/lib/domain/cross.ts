/** Pollinated by the same plant, by another plant of the same seed, or by bees. */
export const POLLINATOR_SHORTHANDS = ['Self', 'Sib', 'Open'];

/** Returns the cross as growers write it, "seed × pollinator", or null when neither parent is known. */
export function formatCross(seedLabel: string | null, pollinatorLabel: string | null): string | null {
  if (pollinatorLabel === null) return seedLabel;
  const pollinator = POLLINATOR_SHORTHANDS.includes(pollinatorLabel) ? pollinatorLabel.toLowerCase() : pollinatorLabel;
  return `${seedLabel ?? 'Unknown seed'} × ${pollinator}`;
}
