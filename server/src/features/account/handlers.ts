import { createRouter, type Router } from '../../http/router';
import type { StorageDependencies } from '../../storageDependencies';
import { requireAccount } from '../auth/middleware';
import { deletePhotoDirectory } from '../photos/files';
import { deleteAccountRows } from './queries';
import { deleteAccountRoute } from './routes';

export function createAccountRouter({ database, mediaDirectory }: StorageDependencies): Router {
  const router = createRouter();
  router.use('/me', requireAccount(database));

  router.openapi(deleteAccountRoute, async (context) => {
    const { accountId } = context.var;
    // The files go before the commit: if that fails, the account still exists and the request can be repeated.
    await database.transaction(async (transaction) => {
      await deleteAccountRows(transaction, accountId);
      await deletePhotoDirectory(mediaDirectory, accountId);
    });
    return context.body(null, 204);
  });

  return router;
}
