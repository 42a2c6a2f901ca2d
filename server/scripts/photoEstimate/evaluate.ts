import { existsSync } from 'node:fs';
import { mkdtemp } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { runEntryPoint, StartupError } from '../../src/startup';
import { writeContactSheet } from './contactSheet';
import { readManifest } from './manifest';
import { printRenderAccuracy } from './renderAccuracy';

await runEntryPoint(async () => {
  const [directoryArgument] = process.argv.slice(2);
  if (!directoryArgument) throw new StartupError('Usage: npm run evaluate:photo-estimate -- <data directory>');

  // npm runs scripts in server/; INIT_CWD is the directory in which the command was typed.
  const manifestPath = path.resolve(process.env.INIT_CWD ?? '', directoryArgument, 'manifest.csv');
  if (!existsSync(manifestPath)) throw new StartupError(`${manifestPath} does not exist`);

  const rows = await readManifest(manifestPath);
  await printRenderAccuracy(rows.filter(({ kind }) => kind === 'synthetic-render'));

  const photoRows = rows.filter(({ kind }) => kind === 'photo');
  const sheetPath = path.join(await mkdtemp(path.join(os.tmpdir(), 'overtop-outlines-')), 'outlines.jpg');
  await writeContactSheet(photoRows, sheetPath);
  console.log(`Outlines of ${photoRows.length} boxes in real photos: ${sheetPath}`);
});
