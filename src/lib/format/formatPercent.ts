/** Formats a fraction from 0 to 1: "82%". */
export function formatPercent(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}
