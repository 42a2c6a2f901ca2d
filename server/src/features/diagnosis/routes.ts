import { createRoute, z } from '@hono/zod-openapi';
import { imageFileSchema } from '../../http/imageUpload';
import { BEARER_SECURITY, describeError, describeJsonResponse } from '../../http/openApi';
import { AI_ERROR_RESPONSES } from '../ai/middleware';
import { TASK_TYPES } from './catalogue/types';

export const MAX_IMAGE_COUNT = 3;
const MAX_TEXT_LENGTH = 2000;

/** A form field that occurs once arrives as a single value. */
function wrapInArray(value: unknown): unknown {
  return value instanceof File ? [value] : value;
}

const diagnosisRequestSchema = z
  .object({
    images: z.preprocess(wrapInArray, z.array(imageFileSchema).min(1).max(MAX_IMAGE_COUNT)),
    text: z.string().max(MAX_TEXT_LENGTH).optional().describe('The symptoms, in English'),
  })
  .openapi('DiagnosisRequest');

const diagnosisSchema = z
  .object({
    issueId: z.string().describe('`healthy` or the id of a problem'),
    issue: z.string(),
    likelihood: z.number().min(0).max(1),
    signs: z.string().describe('What the issue looks like'),
    actions: z.array(z.string()),
    suggestedTask: z.object({ type: z.enum(TASK_TYPES), note: z.string() }).nullable(),
  })
  .openapi('Diagnosis');

export type Diagnosis = z.infer<typeof diagnosisSchema>;

const diagnosisResultSchema = z
  .object({
    outcome: z
      .enum(['likely', 'healthy', 'uncertain'])
      .describe('Whether the first diagnosis is a likely problem, a healthy plant, or only a best guess'),
    diagnoses: z.array(diagnosisSchema).describe('One to three, most likely first'),
    nextSteps: z.array(z.string()).describe('What to check or photograph next; empty unless the outcome is uncertain'),
    note: z.string().nullable().describe('Tells the grower when the photos or the text could not be used'),
  })
  .openapi('DiagnosisResult');

export type DiagnosisResult = z.infer<typeof diagnosisResultSchema>;

export const diagnosePlantRoute = createRoute({
  operationId: 'diagnosePlant',
  method: 'post',
  path: '/ai/diagnose',
  security: BEARER_SECURITY,
  request: { body: { content: { 'multipart/form-data': { schema: diagnosisRequestSchema } }, required: true } },
  responses: {
    200: describeJsonResponse(diagnosisResultSchema, 'The most likely issues'),
    ...AI_ERROR_RESPONSES,
    422: describeError('`no_plant` or `invalid_image`, each with advice for the grower; or `invalid_request`'),
  },
});
