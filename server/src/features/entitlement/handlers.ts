import type { Logger } from 'pino';
import type { Database } from '../../database/connection';
import { limitBodySize } from '../../http/bodyLimit';
import { ApiError } from '../../http/errors';
import { createRouter, type Router } from '../../http/router';
import { requireAccount } from '../auth/middleware';
import { createRateLimiter, type RateLimitDependencies } from '../rateLimit/rateLimiter';
import { findPurchase, savePurchase } from './purchases';
import { ReceiptError, type VerifyReceipt } from './receipts/receipt';
import { getEntitlementRoute, verifyReceiptRoute, type Entitlement } from './routes';

interface EntitlementDependencies extends RateLimitDependencies {
  logger: Logger;
  verifyReceipt: VerifyReceipt;
}

export function createEntitlementRouter(dependencies: EntitlementDependencies): Router {
  const { database, logger, verifyReceipt } = dependencies;
  const rateLimiter = createRateLimiter(dependencies, { name: 'verifyReceipt', maxCount: 30, windowMinutes: 10 });
  const router = createRouter();
  router.use('/entitlement/*', requireAccount(database), limitBodySize());

  router.openapi(getEntitlementRoute, async (context) => {
    return context.json(await getEntitlement(database, context.var.accountId), 200);
  });

  router.openapi(verifyReceiptRoute, async (context) => {
    const { accountId } = context.var;
    const { billingProvider, receipt } = context.req.valid('json');
    await rateLimiter.countAttempt(accountId);

    const purchase = await verifyReceipt(billingProvider, receipt).catch((error: unknown) => {
      if (!(error instanceof ReceiptError)) throw error;
      logger.warn({ billingProvider, reason: error.reason, error: error.cause ?? error }, 'Receipt rejected');
      throw createRejectionError(error);
    });
    await savePurchase(database, accountId, billingProvider, purchase);
    return context.json(await getEntitlement(database, accountId), 200);
  });

  return router;
}

async function getEntitlement(database: Database, accountId: string): Promise<Entitlement> {
  const purchase = await findPurchase(database, accountId);
  if (!purchase) return { pro: false, purchaseId: null, purchasedAt: null };
  return { pro: true, purchaseId: purchase.purchaseId, purchasedAt: purchase.purchasedAt.toISOString() };
}

function createRejectionError({ reason }: ReceiptError): ApiError {
  if (reason === 'pending') {
    return new ApiError(422, 'purchase_pending', 'Your payment is still pending. Pro unlocks once it goes through.');
  }
  if (reason === 'revoked') {
    return new ApiError(422, 'purchase_revoked', 'This purchase was refunded or cancelled, so it cannot unlock Pro.');
  }
  return new ApiError(422, 'invalid_receipt', 'We could not confirm this purchase. Tap Restore purchase to try again.');
}
