import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORIES = {
  'generate:api-types': 'src/lib/api/generated',
  'generate:migrations': 'src/lib/db/migrations',
};

function readDirectoryContents(directory: string): string {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => readFileSync(path.join(entry.parentPath, entry.name), 'utf8'))
    .sort()
    .join('');
}

for (const [scriptName, outputDirectory] of Object.entries(OUTPUT_DIRECTORIES)) {
  const previousContents = readDirectoryContents(outputDirectory);
  execSync(`npm run ${scriptName}`);
  if (readDirectoryContents(outputDirectory) !== previousContents) {
    console.error(`${outputDirectory} was outdated. "npm run ${scriptName}" has rewritten it: commit the result.`);
    process.exitCode = 1;
  }
}
