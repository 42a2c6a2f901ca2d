import type { LucideIcon } from 'lucide-react-native';
import Droplets from 'lucide-react-native/icons/droplets';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Scissors from 'lucide-react-native/icons/scissors';
import Shovel from 'lucide-react-native/icons/shovel';
import SprayCan from 'lucide-react-native/icons/spray-can';

import type { TaskType } from '@/lib/domain/records';

export const TASK_ICONS: Record<TaskType, LucideIcon> = {
  water: Droplets,
  fertilize: FlaskConical,
  spray: SprayCan,
  prune: Scissors,
  other: Shovel,
};
