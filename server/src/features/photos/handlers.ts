import { limitBodySize } from '../../http/bodyLimit';
import { ApiError } from '../../http/errors';
import { MAX_IMAGE_BYTES, MULTIPART_OVERHEAD_BYTES } from '../../http/imageUpload';
import { createRouter, type Router } from '../../http/router';
import type { StorageDependencies } from '../../storageDependencies';
import { requireAccount } from '../auth/middleware';
import { getPhotoPath, readPhotoFile } from './files';
import { downloadPhotoRoute, uploadPhotoRoute } from './routes';
import { storePhoto } from './storage';

export function createPhotoRouter(dependencies: StorageDependencies): Router {
  const { database, mediaDirectory } = dependencies;
  const router = createRouter();
  router.use('/photos/*', requireAccount(database), limitBodySize(MAX_IMAGE_BYTES + MULTIPART_OVERHEAD_BYTES));

  router.openapi(uploadPhotoRoute, async (context) => {
    const { id, image } = context.req.valid('form');
    await storePhoto(dependencies, context.var.accountId, id, await image.bytes());
    return context.json({ remoteKey: id }, 200);
  });

  router.openapi(downloadPhotoRoute, async (context) => {
    const { id } = context.req.valid('param');
    const jpegBytes = await readPhotoFile(getPhotoPath(mediaDirectory, context.var.accountId, id));
    if (!jpegBytes) throw new ApiError(404, 'not_found', `The account has no photo with id ${id}.`);
    return context.body(jpegBytes, 200, { 'Content-Type': 'image/jpeg' });
  });

  return router;
}
