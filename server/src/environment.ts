import os from 'node:os';
import { z } from 'zod';
import { StartupError } from './startup';

/** Half of the cores, so that requests keep the others, and at most 4, because each thread loads its own models. */
const DEFAULT_AI_THREAD_COUNT = Math.min(4, Math.ceil(os.availableParallelism() / 2));

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
  MEDIA_DIRECTORY: z.string({ error: 'must be the path of the photo directory' }).min(1),
  // Only the production entry point reads this key; it refuses to start unless the key is valid.
  GOOGLE_PLAY_PUBLIC_KEY: z.string().default(''),
  PORT: z.string().min(1).pipe(z.coerce.number<string>().int().min(0).max(65_535)).default(8787),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  AI_THREAD_COUNT: z.coerce.number().int().min(1).default(DEFAULT_AI_THREAD_COUNT),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
});

export type Environment = z.infer<typeof environmentSchema>;

export function parseEnvironment(variables: NodeJS.ProcessEnv): Environment {
  const result = environmentSchema.safeParse(variables);
  if (!result.success) {
    const problems = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
    throw new StartupError(`Invalid environment. ${problems.join('; ')}`);
  }
  return result.data;
}
