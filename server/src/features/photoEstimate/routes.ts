import { createRoute, z } from '@hono/zod-openapi';
import { FORMULA_IDS } from '../../../../common/weightFormula';
import { imageFileSchema } from '../../http/imageUpload';
import { BEARER_SECURITY, describeError, describeJsonResponse } from '../../http/openApi';
import { AI_ERROR_RESPONSES } from '../ai/middleware';
import { MAX_LENGTH_IN, MIN_LENGTH_IN } from '../sync/recordConstants';
import { LIMITING_FACTORS } from './uncertainty';

const coordinateSchema = z.number().min(0).max(1);
const pointSchema = z.tuple([coordinateSchema, coordinateSchema]);

export const annotationSchema = z
  .object({
    boundingBox: z
      .tuple([coordinateSchema, coordinateSchema, coordinateSchema, coordinateSchema])
      .refine(([x0, y0, x1, y1]) => x0 < x1 && y0 < y1, 'Must be [x0, y0, x1, y1] with x0 < x1 and y0 < y1'),
    referencePoints: z.tuple([pointSchema, pointSchema]),
    focalLength35mm: z.number().min(0).max(2000).optional().describe('26 if absent or 0, which is unknown in EXIF'),
  })
  .openapi('PhotoAnnotation', { description: 'Coordinates run from 0 to 1, from the top left of the upright image.' });

function parseJsonField(text: string, context: z.RefinementCtx): unknown {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue('Must be JSON');
    return z.NEVER;
  }
}

const annotationFieldSchema = z
  .string()
  .transform(parseJsonField)
  .pipe(annotationSchema)
  .openapi({ type: 'string', description: 'The JSON text of a PhotoAnnotation' });

const photoEstimateRequestSchema = z
  .object({
    image: imageFileSchema,
    annotation: annotationFieldSchema,
    referenceLengthIn: z.coerce.number().min(MIN_LENGTH_IN).max(MAX_LENGTH_IN).describe('The same in both views'),
    endViewImage: imageFileSchema.optional(),
    endViewAnnotation: annotationFieldSchema.optional(),
    ssToStRatio: z.coerce.number().positive().optional().describe('From the last tape measurement; for a single view'),
    formulaId: z.enum(FORMULA_IDS).optional(),
  })
  .refine(
    ({ endViewImage, endViewAnnotation }) => Boolean(endViewImage) === Boolean(endViewAnnotation),
    'endViewImage and endViewAnnotation must be sent together',
  )
  .openapi('PhotoEstimateRequest');

const photoEstimateSchema = z
  .object({
    cc: z.number().describe('Circumference in inches'),
    ss: z.number().describe('Side to side in inches'),
    st: z.number().describe('Stem to blossom in inches'),
    weightLb: z.number(),
    lowerBoundLb: z.number().describe('Lower end of the 80% interval of the weight on a scale'),
    upperBoundLb: z.number().describe('Upper end of the 80% interval of the weight on a scale'),
    confidence: z.number().min(0).max(1).describe('Modelled probability that the OTT is within 5% of the tape'),
    limitingFactors: z
      .array(z.enum(LIMITING_FACTORS).openapi('LimitingFactor'))
      .describe('What lowers the confidence, most important first'),
    contour: z.array(pointSchema).describe('The outline in the side view, in annotation coordinates'),
    endViewContour: z.array(pointSchema).nullable(),
  })
  .openapi('PhotoEstimate');

export type PhotoEstimate = z.infer<typeof photoEstimateSchema>;

export const estimateFromPhotoRoute = createRoute({
  operationId: 'estimateFromPhoto',
  method: 'post',
  path: '/ai/photo-estimate',
  security: BEARER_SECURITY,
  request: { body: { content: { 'multipart/form-data': { schema: photoEstimateRequestSchema } }, required: true } },
  responses: {
    200: describeJsonResponse(photoEstimateSchema, 'The measured lengths and weight'),
    ...AI_ERROR_RESPONSES,
    422: describeError(
      '`invalid_image`, `frame_too_small`, `markers_too_close`, `no_outline` or `implausible_size`, each with advice for the grower; or `invalid_request`',
    ),
  },
});
