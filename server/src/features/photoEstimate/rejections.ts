import { calculateReferenceLengthPx, type AnnotatedPhoto } from './annotatedPhoto';

const ADVICE = {
  markers_too_close: 'The two markers are almost on top of each other. Drag one to each end of the yardstick.',
  frame_too_small: 'The frame is too small to measure. Fit it around the whole pumpkin, or take the photo from closer.',
  no_outline:
    'We could not find a pumpkin in the frame. Fit the frame snugly around it, and move any leaves that cover it.',
  implausible_size:
    'These sizes are not possible for a pumpkin. Check the length you entered, its unit, and that the markers sit on the ends of the yardstick.',
};

type RejectionCode = keyof typeof ADVICE;

export interface Rejection {
  rejectionCode: RejectionCode;
  isEndView: boolean;
}

/** Below this length, the markers' own error changes the weight by more than half. */
const MIN_REFERENCE_LENGTH_PX = 24;
const MIN_BOX_EDGE_PX = 32;

/** Returns why the grower's marks cannot give a measurement, or null if they can. */
export function findAnnotationProblem(photo: AnnotatedPhoto): RejectionCode | null {
  const { left, top, right, bottom } = photo.boundingBox;
  if (Math.min(right - left, bottom - top) < MIN_BOX_EDGE_PX) return 'frame_too_small';
  if (calculateReferenceLengthPx(photo) < MIN_REFERENCE_LENGTH_PX) return 'markers_too_close';
  return null;
}

export function formatRejectionMessage({ rejectionCode, isEndView }: Rejection): string {
  return isEndView ? `Check the end-on photo. ${ADVICE[rejectionCode]}` : ADVICE[rejectionCode];
}
