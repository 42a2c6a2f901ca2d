/** Formats `rows` with aligned columns, as Prettier would, so that a page in docs/ can take the table unchanged. */
export function formatMarkdownTable(headings: string[], rows: string[][]): string {
  const widths = headings.map((heading, index) =>
    Math.max(heading.length, ...rows.map((row) => row[index]?.length ?? 0)),
  );
  const separators = widths.map((width) => '-'.repeat(width));
  const formatRow = (cells: string[]): string =>
    `| ${cells.map((cell, index) => cell.padEnd(widths[index] ?? 0)).join(' | ')} |`;
  return [headings, separators, ...rows].map(formatRow).join('\n');
}
