import type { Point } from '@/lib/domain/imageLayout';
import { clampNumber } from '@/lib/domain/numbers';

import { PLOT_BOTTOM } from './chartScale';

export const LABEL_HEIGHT = 18;
const ANCHOR_GAP = 8;
/** From the anchor to the top of a label, in order of preference. */
const VERTICAL_OFFSETS = [-20, 4, -38, 22, -56, 40];
/** Covering another label costs more than covering any number of line points. */
const LABEL_OVERLAP_COST = 10_000;
/** In line points for each step down the order of preference. A distant label would seem to name another line. */
const PREFERENCE_COST = 2;

export interface LabelRequest {
  anchor: Point;
  width: number;
}

export interface LabelFrame {
  left: number;
  top: number;
  width: number;
}

function listCandidateFrames({ anchor, width }: LabelRequest, plotWidth: number): LabelFrame[] {
  return VERTICAL_OFFSETS.flatMap((offset) =>
    [anchor.x - ANCHOR_GAP - width, anchor.x + ANCHOR_GAP].map((left) => ({
      left: clampNumber(left, ANCHOR_GAP, plotWidth - width),
      top: clampNumber(anchor.y + offset, 0, PLOT_BOTTOM - LABEL_HEIGHT),
      width,
    })),
  );
}

function containsPoint({ left, top, width }: LabelFrame, { x, y }: Point): boolean {
  return x >= left && x <= left + width && y >= top && y <= top + LABEL_HEIGHT;
}

function areFramesOverlapping(first: LabelFrame, second: LabelFrame): boolean {
  const isSharingColumns = first.left < second.left + second.width && second.left < first.left + first.width;
  return isSharingColumns && Math.abs(first.top - second.top) < LABEL_HEIGHT;
}

/** Gives each label in turn the frame near its anchor that covers the fewest earlier labels and linePoints. */
export function layOutLabels<Label extends LabelRequest>(
  labels: Label[],
  linePoints: Point[],
  plotWidth: number,
): (Label & { frame: LabelFrame })[] {
  const framedLabels: (Label & { frame: LabelFrame })[] = [];
  for (const label of labels) {
    const candidates = listCandidateFrames(label, plotWidth).map((frame, preferenceIndex) => {
      const overlapCount = framedLabels.filter((other) => areFramesOverlapping(frame, other.frame)).length;
      const coveredPointCount = linePoints.filter((point) => containsPoint(frame, point)).length;
      const cost = overlapCount * LABEL_OVERLAP_COST + coveredPointCount + preferenceIndex * PREFERENCE_COST;
      return { frame, cost };
    });
    const { frame } = candidates.reduce((best, candidate) => (candidate.cost < best.cost ? candidate : best));
    framedLabels.push({ ...label, frame });
  }
  return framedLabels;
}
