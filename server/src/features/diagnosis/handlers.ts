import { ApiError } from '../../http/errors';
import { createRouter, type Router } from '../../http/router';
import { runWithDailyQuota } from '../ai/dailyQuota';
import { guardAiRoute, type AiDependencies } from '../ai/middleware';
import { diagnosePlant } from './diagnose';
import { decodeLeafPhoto } from './leafPhoto';
import { diagnosePlantRoute, MAX_IMAGE_COUNT } from './routes';

const NO_PLANT_MESSAGE =
  'We could not find a leaf in your photos. Take a close-up of one, or describe what you see on the vine or fruit.';

export function createDiagnosisRouter(dependencies: AiDependencies): Router {
  const { database, aiWorkerPool } = dependencies;
  const tool = 'diagnosis';
  const router = createRouter();
  router.use(diagnosePlantRoute.path, guardAiRoute(dependencies, { tool, maxImageCount: MAX_IMAGE_COUNT }));

  router.openapi(diagnosePlantRoute, async (context) => {
    const { images, text = '' } = context.req.valid('form');
    const result = await runWithDailyQuota(database, { accountId: context.var.accountId, tool }, async () => {
      const decodedImages = await Promise.all(images.map(decodeLeafPhoto));
      const predictions = await aiWorkerPool.runTask('classifyLeafPhotos', decodedImages, context.req.raw.signal);
      const diagnosisResult = diagnosePlant(predictions, text);
      if (!diagnosisResult) throw new ApiError(422, 'no_plant', NO_PLANT_MESSAGE);
      return diagnosisResult;
    });
    return context.json(result, 200);
  });

  return router;
}
