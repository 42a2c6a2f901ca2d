import type { AppDependencies } from '../src/app';
import { findAccountByEmail, insertGuestAccount } from '../src/features/auth/queries';
import { signUp } from '../src/features/auth/signIn';
import { savePurchase } from '../src/features/entitlement/purchases';
import { storePhoto } from '../src/features/photos/storage';
import { upsertRecords } from '../src/features/sync/queries';
import { buildDemoGarden } from './demoGarden/demoGarden';
import { DEMO_PHOTOS } from './demoGarden/journal';
import { renderPatchScene } from './demoGarden/patchScene';
import { publishDemoPumpkin } from './demoLeaderboard';

interface TestLogin {
  email: string;
  displayName: string;
  isPro: boolean;
}

const TEST_PASSWORD = 'giant-pumpkin';

const TEST_LOGINS: TestLogin[] = [
  { email: 'grower@example.com', displayName: 'Robin Fields', isPro: false },
  { email: 'pro@example.com', displayName: 'Sam Meadows', isPro: true },
];

async function seedTestLogin(dependencies: AppDependencies, { email, displayName, isPro }: TestLogin): Promise<void> {
  const { database } = dependencies;
  const accountId = await insertGuestAccount(database);
  await upsertRecords(database, accountId, buildDemoGarden(new Date(), displayName));
  for (const photo of DEMO_PHOTOS) {
    await storePhoto(dependencies, accountId, photo.id, await renderPatchScene(photo.scene));
  }
  if (isPro) {
    await savePurchase(database, accountId, 'apple', { purchaseId: 'demo', purchasedAt: new Date() });
    await publishDemoPumpkin(database, accountId, displayName);
  }
  // The credentials come last, so that an interrupted run is repeated at the next start.
  await signUp(database, { email, password: TEST_PASSWORD }, accountId);
}

/** Creates each missing test login with a demo garden. An existing one is left as the developer has edited it. */
export async function seedTestLogins(dependencies: AppDependencies): Promise<void> {
  for (const testLogin of TEST_LOGINS) {
    const account = await findAccountByEmail(dependencies.database, testLogin.email);
    if (!account) await seedTestLogin(dependencies, testLogin);
  }
}
