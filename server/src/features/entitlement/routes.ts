import { createRoute, z } from '@hono/zod-openapi';
import {
  BEARER_SECURITY,
  describeError,
  describeJsonBody,
  describeJsonResponse,
  INVALID_BODY_RESPONSES,
  UNAUTHORIZED_RESPONSE,
} from '../../http/openApi';
import { BILLING_PROVIDERS } from './receipts/receipt';

const entitlementSchema = z
  .object({ pro: z.boolean(), purchaseId: z.string().nullable(), purchasedAt: z.iso.datetime().nullable() })
  .openapi('Entitlement');

export type Entitlement = z.infer<typeof entitlementSchema>;

const verifyReceiptRequestSchema = z
  .object({
    billingProvider: z.enum(BILLING_PROVIDERS),
    receipt: z
      .string()
      .min(1)
      .describe('Apple: the JWS of a StoreKit 2 transaction. Google: the JSON text of {originalJson, signature}.'),
  })
  .openapi('VerifyReceiptRequest');

export const getEntitlementRoute = createRoute({
  operationId: 'getEntitlement',
  method: 'get',
  path: '/entitlement',
  security: BEARER_SECURITY,
  responses: { 200: describeJsonResponse(entitlementSchema, 'Whether the account has Pro'), ...UNAUTHORIZED_RESPONSE },
});

export const verifyReceiptRoute = createRoute({
  operationId: 'verifyReceipt',
  method: 'post',
  path: '/entitlement/verify',
  security: BEARER_SECURITY,
  request: { body: describeJsonBody(verifyReceiptRequestSchema) },
  responses: {
    200: describeJsonResponse(entitlementSchema, 'The receipt is valid and the account has Pro'),
    ...UNAUTHORIZED_RESPONSE,
    ...INVALID_BODY_RESPONSES,
    422: describeError('`invalid_receipt`, `purchase_pending`, `purchase_revoked` or `invalid_request`'),
    429: describeError('`rate_limited`: the account has presented too many receipts'),
  },
});
