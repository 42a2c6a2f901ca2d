import type { FormulaId } from '@common/weightFormula';

import type { AnnotatedPhoto } from '@/lib/domain/photoAnnotation';
import type { PhotoAttachment } from '@/lib/domain/photos';

import type { ApiClient } from './apiClient';
import type { DiagnosisResult, PhotoAnnotation, PhotoEstimate } from './generated/types.gen';
import { zDiagnosisResult, zPhotoEstimate } from './generated/zod.gen';

export const MAX_DIAGNOSIS_PHOTO_COUNT = 3;
export const MAX_SYMPTOM_TEXT_LENGTH = 2000;

export interface PhotoEstimateInput {
  sideView: AnnotatedPhoto;
  endView?: AnnotatedPhoto;
  referenceLengthIn: number;
  ssToStRatio?: number;
  formulaId: FormulaId;
}

export interface DiagnosisInput {
  attachments: PhotoAttachment[];
  text: string;
}

function serializeAnnotation({ picked, frame, markers }: AnnotatedPhoto): string {
  const annotation: PhotoAnnotation = {
    boundingBox: [frame.left, frame.top, frame.right, frame.bottom],
    referencePoints: [
      [markers.top.x, markers.top.y],
      [markers.bottom.x, markers.bottom.y],
    ],
    focalLength35mm: picked.focalLength35mm ?? undefined,
  };
  return JSON.stringify(annotation);
}

export function estimateFromPhoto(
  api: ApiClient,
  { sideView, endView, referenceLengthIn, ssToStRatio, formulaId }: PhotoEstimateInput,
  signal: AbortSignal,
): Promise<PhotoEstimate> {
  const form = {
    image: { uri: sideView.picked.uri },
    annotation: serializeAnnotation(sideView),
    endViewImage: endView && { uri: endView.picked.uri },
    endViewAnnotation: endView && serializeAnnotation(endView),
    referenceLengthIn: referenceLengthIn.toString(),
    ssToStRatio: ssToStRatio?.toString(),
    formulaId,
  };
  return api.sendRequest({ method: 'POST', path: '/ai/photo-estimate', form, signal, responseSchema: zPhotoEstimate });
}

export function diagnosePlant(
  api: ApiClient,
  { attachments, text }: DiagnosisInput,
  signal: AbortSignal,
): Promise<DiagnosisResult> {
  const form = { images: attachments.flatMap(({ picked }) => (picked ? [{ uri: picked.uri }] : [])), text };
  return api.sendRequest({ method: 'POST', path: '/ai/diagnose', form, signal, responseSchema: zDiagnosisResult });
}
