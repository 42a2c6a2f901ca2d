import { build } from 'esbuild';
import { SERVER_DIRECTORY } from '../src/paths';

await build({
  absWorkingDir: SERVER_DIRECTORY,
  entryPoints: { main: 'src/main.ts', aiWorker: 'src/features/ai/worker.ts', finishRestore: 'src/finishRestore.ts' },
  outdir: 'dist',
  bundle: true,
  packages: 'external',
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  logLevel: 'info',
});
