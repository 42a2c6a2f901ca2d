// Worker threads do not inherit tsx's or Vitest's TypeScript loader, so this entry point loads the source itself.
import { tsImport } from 'tsx/esm/api';

const { default: runTask } = await tsImport('../src/features/ai/worker.ts', import.meta.url);

export default runTask;
