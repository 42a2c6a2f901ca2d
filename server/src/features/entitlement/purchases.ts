import { and, desc, eq, notInArray, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/connection';
import type { BillingProvider, VerifiedPurchase } from './receipts/receipt';
import { purchases } from './tables';

const MAX_ACCOUNTS_PER_PURCHASE = 5;

const PRIMARY_KEY_COLUMNS = [purchases.accountId, purchases.billingProvider, purchases.purchaseId];

/** Returns the purchase that the account verified last, or undefined if the account does not have Pro. */
export async function findPurchase(executor: QueryExecutor, accountId: string): Promise<VerifiedPurchase | undefined> {
  const [purchase] = await executor
    .select({ purchaseId: purchases.purchaseId, purchasedAt: purchases.purchasedAt })
    .from(purchases)
    .where(eq(purchases.accountId, accountId))
    .orderBy(desc(purchases.verifiedAt))
    .limit(1);
  return purchase;
}

/** Grants Pro to the account. Only the MAX_ACCOUNTS_PER_PURCHASE accounts that verified the purchase last keep it. */
export async function savePurchase(
  executor: QueryExecutor,
  accountId: string,
  billingProvider: BillingProvider,
  { purchaseId, purchasedAt }: VerifiedPurchase,
): Promise<void> {
  await executor.transaction(async (transaction) => {
    // Concurrent transactions cannot see each other's rows, so without this lock they could exceed the limit together.
    await transaction.execute(sql`SELECT pg_advisory_xact_lock(hashtext(${billingProvider}), hashtext(${purchaseId}))`);

    // Unlike now(), clock_timestamp() is read after the lock, so this account is always the most recent one.
    const verifiedAt = sql`clock_timestamp()`;
    await transaction
      .insert(purchases)
      .values({ accountId, billingProvider, purchaseId, purchasedAt, verifiedAt })
      .onConflictDoUpdate({ target: PRIMARY_KEY_COLUMNS, set: { verifiedAt } });

    const isSamePurchase = and(eq(purchases.billingProvider, billingProvider), eq(purchases.purchaseId, purchaseId));
    const recentAccountIds = transaction
      .select({ accountId: purchases.accountId })
      .from(purchases)
      .where(isSamePurchase)
      .orderBy(desc(purchases.verifiedAt))
      .limit(MAX_ACCOUNTS_PER_PURCHASE);
    await transaction.delete(purchases).where(and(isSamePurchase, notInArray(purchases.accountId, recentAccountIds)));
  });
}

/** Transfers the purchases of a guest account to the account that the guest signs in to. */
export async function movePurchases(transaction: QueryExecutor, guestId: string, accountId: string): Promise<void> {
  const guestPurchases = await transaction.delete(purchases).where(eq(purchases.accountId, guestId)).returning();
  if (guestPurchases.length === 0) return;
  await transaction
    .insert(purchases)
    .values(guestPurchases.map((purchase) => ({ ...purchase, accountId })))
    .onConflictDoUpdate({
      target: PRIMARY_KEY_COLUMNS,
      set: { verifiedAt: sql`greatest(${purchases.verifiedAt}, excluded.verified_at)` },
    });
}
