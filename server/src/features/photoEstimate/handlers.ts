import { ApiError } from '../../http/errors';
import { createRouter, type Router } from '../../http/router';
import { runWithDailyQuota } from '../ai/dailyQuota';
import { guardAiRoute, type AiDependencies } from '../ai/middleware';
import type { Annotation } from './annotatedPhoto';
import { cropPhoto, type PhotoCrop } from './photoCrop';
import { findAnnotationProblem, formatRejectionMessage, type Rejection } from './rejections';
import { annotationSchema, estimateFromPhotoRoute } from './routes';

export function createPhotoEstimateRouter(dependencies: AiDependencies): Router {
  const { database, aiWorkerPool } = dependencies;
  const tool = 'photoEstimate';
  const router = createRouter();
  router.openAPIRegistry.register('PhotoAnnotation', annotationSchema);
  router.use(estimateFromPhotoRoute.path, guardAiRoute(dependencies, { tool, maxImageCount: 2 }));

  router.openapi(estimateFromPhotoRoute, async (context) => {
    const { image, annotation, endViewImage, endViewAnnotation, ...options } = context.req.valid('form');
    const estimate = await runWithDailyQuota(database, { accountId: context.var.accountId, tool }, async () => {
      const sideCrop = await readCrop(image, annotation, { isEndView: false });
      const hasEndView = endViewImage && endViewAnnotation;
      const endCrop = hasEndView ? await readCrop(endViewImage, endViewAnnotation, { isEndView: true }) : null;

      const taskInput = { sideCrop, endCrop, ...options };
      const result = await aiWorkerPool.runTask('estimateFromCrops', taskInput, context.req.raw.signal);
      if ('rejectionCode' in result) throw createRejectionError(result);
      return result;
    });
    return context.json(estimate, 200);
  });

  return router;
}

async function readCrop(file: File, annotation: Annotation, { isEndView }: { isEndView: boolean }): Promise<PhotoCrop> {
  const crop = await cropPhoto(await file.bytes(), annotation);
  const rejectionCode = findAnnotationProblem(crop.photo);
  if (rejectionCode) throw createRejectionError({ rejectionCode, isEndView });
  return crop;
}

function createRejectionError(rejection: Rejection): ApiError {
  return new ApiError(422, rejection.rejectionCode, formatRejectionMessage(rejection));
}
