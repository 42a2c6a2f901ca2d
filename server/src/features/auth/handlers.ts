import { limitBodySize } from '../../http/bodyLimit';
import { getClientAddress } from '../../http/clientAddress';
import { createRouter, type Router } from '../../http/router';
import type { StorageDependencies } from '../../storageDependencies';
import { createRateLimiter, type RateLimitDependencies } from '../rateLimit/rateLimiter';
import { changePassword, replaceRecoveryCode } from './credentials';
import { getCallerId, requireAccount } from './middleware';
import {
  changePasswordRoute,
  createGuestAccountRoute,
  refreshTokensRoute,
  replaceRecoveryCodeRoute,
  resetPasswordRoute,
  signInRoute,
  signOutRoute,
  signUpRoute,
} from './routes';
import { deleteSession, rotateTokens } from './sessions';
import { createGuestAccount, resetPassword, signIn, signUp } from './signIn';

const ACCOUNTS_PER_ADDRESS = { name: 'accounts-per-address', maxCount: 30, windowMinutes: 60 };
const SIGN_INS_PER_ADDRESS = { name: 'sign-ins-per-address', maxCount: 50, windowMinutes: 15 };
const SIGN_INS_PER_EMAIL = { name: 'sign-ins-per-email', maxCount: 10, windowMinutes: 15 };
const RESETS_PER_EMAIL = { name: 'resets-per-email', maxCount: 10, windowMinutes: 60 };
const PASSWORD_CHECKS_PER_ACCOUNT = { name: 'password-checks-per-account', maxCount: 10, windowMinutes: 15 };
const REFRESHES_PER_ADDRESS = { name: 'refreshes-per-address', maxCount: 1000, windowMinutes: 15 };

interface AuthDependencies extends StorageDependencies, RateLimitDependencies {
  trustedProxyCount: number;
}

export function createAuthRouter(dependencies: AuthDependencies): Router {
  const { database, trustedProxyCount } = dependencies;
  const accountCreationLimiter = createRateLimiter(dependencies, ACCOUNTS_PER_ADDRESS);
  const signInAddressLimiter = createRateLimiter(dependencies, SIGN_INS_PER_ADDRESS);
  const signInEmailLimiter = createRateLimiter(dependencies, SIGN_INS_PER_EMAIL);
  const resetEmailLimiter = createRateLimiter(dependencies, RESETS_PER_EMAIL);
  const passwordCheckLimiter = createRateLimiter(dependencies, PASSWORD_CHECKS_PER_ACCOUNT);
  const refreshLimiter = createRateLimiter(dependencies, REFRESHES_PER_ADDRESS);

  const router = createRouter();
  router.use('/auth/*', limitBodySize());
  router.use(changePasswordRoute.path, requireAccount(database));
  router.use(replaceRecoveryCodeRoute.path, requireAccount(database));

  router.openapi(createGuestAccountRoute, async (context) => {
    await accountCreationLimiter.countAttempt(getClientAddress(context, trustedProxyCount));
    return context.json(await createGuestAccount(database), 200);
  });

  router.openapi(signUpRoute, async (context) => {
    const callerId = await getCallerId(database, context);
    await accountCreationLimiter.countAttempt(getClientAddress(context, trustedProxyCount));
    return context.json(await signUp(database, context.req.valid('json'), callerId), 200);
  });

  router.openapi(signInRoute, async (context) => {
    const request = context.req.valid('json');
    const callerId = await getCallerId(database, context);
    await signInAddressLimiter.countAttempt(getClientAddress(context, trustedProxyCount));
    await signInEmailLimiter.countAttempt(request.email);
    return context.json(await signIn(dependencies, request, callerId), 200);
  });

  router.openapi(resetPasswordRoute, async (context) => {
    const request = context.req.valid('json');
    const callerId = await getCallerId(database, context);
    await signInAddressLimiter.countAttempt(getClientAddress(context, trustedProxyCount));
    await resetEmailLimiter.countAttempt(request.email);
    return context.json(await resetPassword(dependencies, request, callerId), 200);
  });

  router.openapi(refreshTokensRoute, async (context) => {
    await refreshLimiter.countAttempt(getClientAddress(context, trustedProxyCount));
    return context.json(await rotateTokens(database, context.req.valid('json').refreshToken), 200);
  });

  router.openapi(signOutRoute, async (context) => {
    await deleteSession(database, context.req.valid('json').refreshToken);
    return context.body(null, 204);
  });

  router.openapi(changePasswordRoute, async (context) => {
    const { accountId, sessionId } = context.var;
    await passwordCheckLimiter.countAttempt(accountId);
    await changePassword(database, { accountId, sessionId }, context.req.valid('json'));
    return context.body(null, 204);
  });

  router.openapi(replaceRecoveryCodeRoute, async (context) => {
    const { accountId } = context.var;
    await passwordCheckLimiter.countAttempt(accountId);
    const recoveryCode = await replaceRecoveryCode(database, accountId, context.req.valid('json').password);
    return context.json({ recoveryCode }, 200);
  });

  return router;
}
