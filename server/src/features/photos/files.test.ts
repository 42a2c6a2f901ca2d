import path from 'node:path';
import { expect, it } from 'vitest';
import { prepareMediaDirectory } from './files';

it('names MEDIA_DIRECTORY when the directory cannot be created', async () => {
  const pathBelowFile = path.join(import.meta.filename, 'media');

  await expect(prepareMediaDirectory(pathBelowFile)).rejects.toThrow(/^Cannot write to MEDIA_DIRECTORY .*ENOTDIR/);
});
