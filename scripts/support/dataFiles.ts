import { readFileSync } from 'node:fs';
import path from 'node:path';

import Papa from 'papaparse';

/** Reads a CSV file from the directory that the first command-line argument names. Empty cells become null. */
export function readDataFile<Row>(fileName: string): Row[] {
  const dataDirectory = process.argv[2];
  if (dataDirectory === undefined) {
    console.error(`Usage: npm run ${process.env.npm_lifecycle_event} -- <directory that holds ${fileName}>`);
    process.exit(2);
  }
  const text = readFileSync(path.resolve(process.env.INIT_CWD ?? '.', dataDirectory, fileName), 'utf8');
  return Papa.parse<Row>(text, { header: true, dynamicTyping: true, skipEmptyLines: true }).data;
}
