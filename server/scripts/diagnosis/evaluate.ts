import { existsSync, openAsBlob } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import { diagnosePlant } from '../../src/features/diagnosis/diagnose';
import { classifyLeafPhotos } from '../../src/features/diagnosis/leafClassifier';
import { decodeLeafPhoto } from '../../src/features/diagnosis/leafPhoto';
import {
  DEVELOPMENT_DESCRIPTIONS,
  HOLDOUT_DESCRIPTIONS,
} from '../../src/features/diagnosis/testing/symptomDescriptions';
import { runEntryPoint, StartupError } from '../../src/startup';
import { printAccuracy, printPhotoReport, type LabelledResult } from './report';

const manifestSchema = z.array(z.object({ file: z.string(), label: z.string(), split: z.string() }));

async function diagnosePhotos(manifestPath: string, split: string): Promise<LabelledResult[]> {
  const allRows = manifestSchema.parse(parse(await readFile(manifestPath), { columns: true }));
  const rows = allRows.filter((row) => row.split === split);
  if (rows.length === 0) {
    throw new StartupError(`${manifestPath} has no rows with split ${split}; pass another split after the directory`);
  }

  const results: LabelledResult[] = [];
  for (const { file, label } of rows) {
    const image = await decodeLeafPhoto(await openAsBlob(path.join(path.dirname(manifestPath), file)));
    results.push({ label, result: diagnosePlant(await classifyLeafPhotos([image]), '') });
  }
  return results;
}

function diagnoseDescriptions(descriptions: [label: string, text: string][]): LabelledResult[] {
  return descriptions.map(([label, text]) => ({ label, result: diagnosePlant([], text) }));
}

await runEntryPoint(async () => {
  const [directoryArgument, split = 'validation'] = process.argv.slice(2);
  if (!directoryArgument) throw new StartupError('Usage: npm run evaluate:diagnosis -- <data directory> [split]');

  // npm runs scripts in server/; INIT_CWD is the directory in which the command was typed.
  const manifestPath = path.resolve(process.env.INIT_CWD ?? '', directoryArgument, 'manifest.csv');
  if (!existsSync(manifestPath)) throw new StartupError(`${manifestPath} does not exist`);

  printPhotoReport(await diagnosePhotos(manifestPath, split));
  printAccuracy('Development descriptions', diagnoseDescriptions(DEVELOPMENT_DESCRIPTIONS));
  printAccuracy('Holdout descriptions', diagnoseDescriptions(HOLDOUT_DESCRIPTIONS));
});
