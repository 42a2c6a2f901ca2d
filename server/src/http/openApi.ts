import { z } from '@hono/zod-openapi';

interface JsonContent<Schema> {
  content: { 'application/json': { schema: Schema } };
}

type JsonResponse<Schema> = JsonContent<Schema> & { description: string };

const errorResponseSchema = z.object({ code: z.string(), message: z.string() }).openapi('ErrorResponse');

export const BEARER_SECURITY = [{ bearerAuth: [] }];

export function describeJsonBody<Schema extends z.ZodType>(schema: Schema): JsonContent<Schema> & { required: true } {
  return { content: { 'application/json': { schema } }, required: true };
}

export function describeJsonResponse<Schema extends z.ZodType>(
  schema: Schema,
  description: string,
): JsonResponse<Schema> {
  return { content: { 'application/json': { schema } }, description };
}

export function describeError(description: string): JsonResponse<typeof errorResponseSchema> {
  return describeJsonResponse(errorResponseSchema, description);
}

export const UNAUTHORIZED_RESPONSE = { 401: describeError('The access token is missing, expired or revoked') };

export const INVALID_BODY_RESPONSES = {
  413: describeError('The request exceeds a size limit'),
  422: describeError('The request is invalid'),
};
