import { z } from '@hono/zod-openapi';

/** PostgreSQL refuses NUL in `text` and `jsonb`, and lone surrogates in `jsonb`. */
function isStorableText(text: string): boolean {
  return !text.includes('\0') && text.isWellFormed();
}

/** The base of every request string that reaches PostgreSQL. */
export const textSchema = z.string().refine(isStorableText, 'Must not contain NUL characters or lone surrogates');
