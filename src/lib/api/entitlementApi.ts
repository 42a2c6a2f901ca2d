import type { ApiClient } from './apiClient';
import type { Entitlement, VerifyReceiptRequest } from './generated/types.gen';
import { zEntitlement } from './generated/zod.gen';

export function getEntitlement(api: ApiClient): Promise<Entitlement> {
  return api.sendRequest({ method: 'GET', path: '/entitlement', responseSchema: zEntitlement });
}

export function verifyReceipt(
  api: ApiClient,
  { billingProvider, receipt }: VerifyReceiptRequest,
): Promise<Entitlement> {
  const body = { billingProvider, receipt };
  return api.sendRequest({ method: 'POST', path: '/entitlement/verify', body, responseSchema: zEntitlement });
}
