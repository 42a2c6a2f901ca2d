import { createRoute, z } from '@hono/zod-openapi';
import { imageFileSchema } from '../../http/imageUpload';
import {
  BEARER_SECURITY,
  describeError,
  describeJsonResponse,
  INVALID_BODY_RESPONSES,
  UNAUTHORIZED_RESPONSE,
} from '../../http/openApi';
import { idSchema } from '../sync/fieldSchemas';

const uploadRequestSchema = z.object({ id: idSchema, image: imageFileSchema }).openapi('UploadPhotoRequest');

const uploadResponseSchema = z.object({ remoteKey: z.string() }).openapi('UploadPhotoResponse');

export const uploadPhotoRoute = createRoute({
  operationId: 'uploadPhoto',
  method: 'post',
  path: '/photos',
  security: BEARER_SECURITY,
  request: { body: { content: { 'multipart/form-data': { schema: uploadRequestSchema } }, required: true } },
  responses: {
    200: describeJsonResponse(uploadResponseSchema, 'The photo is stored. Uploading the same `id` again replaces it'),
    409: describeError('`photo_deleted`: the photo record is a tombstone'),
    ...UNAUTHORIZED_RESPONSE,
    ...INVALID_BODY_RESPONSES,
  },
});

export const downloadPhotoRoute = createRoute({
  operationId: 'downloadPhoto',
  method: 'get',
  path: '/photos/{id}',
  security: BEARER_SECURITY,
  request: { params: z.object({ id: idSchema }) },
  responses: {
    200: { content: { 'image/jpeg': { schema: { type: 'string', format: 'binary' } } }, description: 'The image' },
    404: describeError('The account has no photo with this `id`'),
    422: describeError('`id` is not a UUID'),
    ...UNAUTHORIZED_RESPONSE,
  },
});
