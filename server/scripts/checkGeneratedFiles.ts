import { execFileSync } from 'node:child_process';
import { cp, mkdtemp, readFile, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import drizzleConfig from '../drizzle.config';
import { MIGRATIONS_DIRECTORY } from '../src/paths';
import { OPENAPI_PATH, renderOpenApiDocument } from './openApiDocument';

/** drizzle-kit has no dry run, so this generates into a copy of the migrations. */
async function areMigrationsCurrent(): Promise<boolean> {
  const outputDirectory = await mkdtemp(path.join(os.tmpdir(), 'overtop-migrations-'));
  try {
    await cp(MIGRATIONS_DIRECTORY, outputDirectory, { recursive: true });
    const options = { ...drizzleConfig, out: path.relative(process.cwd(), outputDirectory) };
    const flags = Object.entries(options).map(([name, value]) => `--${name}=${value}`);
    return execFileSync('drizzle-kit', ['generate', ...flags], { encoding: 'utf8' }).includes('No schema changes');
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}

if ((await readFile(OPENAPI_PATH, 'utf8')) !== (await renderOpenApiDocument())) {
  console.error('openapi.json is out of date. Run `npm run generate:openapi`.');
  process.exitCode = 1;
}

if (!(await areMigrationsCurrent())) {
  console.error('The migrations are out of date. Run `npm run generate:migrations`.');
  process.exitCode = 1;
}
