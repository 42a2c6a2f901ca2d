import type { TaskType } from '@/lib/domain/records';

/** Mid-tones shared by both schemes, because a dot lies on a plain day and on the inverted, selected one. */
export const TASK_COLORS: Readonly<Record<TaskType, string>> = {
  water: '#3d93e0',
  fertilize: '#5c9c36',
  spray: '#ab6cea',
  prune: '#e25c86',
  other: '#9a867d',
};
