import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];
const MAX_IOS_BUNDLE_SIZE_MB = 6;

function findSourceMap(platform: string): string {
  const directory = path.join(EXPORT_DIRECTORY, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.map'));
  if (fileName === undefined) throw new Error(`${directory} holds no source map`);
  return path.join(directory, fileName);
}

for (const platform of PLATFORMS) {
  const sourceMapPath = findSourceMap(platform);
  // Sources are relative to the repository and start with a slash.
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  if (!sources.includes('/index.tsx')) throw new Error(`${sourceMapPath} does not list /index.tsx`);

  const devSources = sources.filter((source) => /^\/(dev|e2e|server)\//.test(source));
  if (devSources.length > 0) throw new Error(`the ${platform} bundle contains ${devSources.join(', ')}`);

  const bundleSizeMb = statSync(sourceMapPath.replace(/\.map$/, '')).size / 1e6;
  if (platform === 'ios' && bundleSizeMb > MAX_IOS_BUNDLE_SIZE_MB) {
    throw new RangeError(`the ios bundle must be at most ${MAX_IOS_BUNDLE_SIZE_MB} MB, got ${bundleSizeMb} MB`);
  }
  console.log(`${platform}: ${bundleSizeMb.toFixed(2)} MB from ${sources.length} modules, none of them in dev/`);
}
