import type { LucideIcon } from 'lucide-react-native';
import Bean from 'lucide-react-native/icons/bean';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flag from 'lucide-react-native/icons/flag';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Scissors from 'lucide-react-native/icons/scissors';
import Shovel from 'lucide-react-native/icons/shovel';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sprout from 'lucide-react-native/icons/sprout';
import Weight from 'lucide-react-native/icons/weight';

import type { MilestoneType } from '@/lib/domain/records';

export const MILESTONE_DISPLAY: Record<MilestoneType, { label: string; icon: LucideIcon }> = {
  sown: { label: 'Sown', icon: Bean },
  germinated: { label: 'Germinated', icon: Sprout },
  transplanted: { label: 'Transplanted', icon: Shovel },
  firstFemaleFlower: { label: 'First female flower', icon: Flower2 },
  pollinated: { label: 'Pollinated', icon: Sparkles },
  set: { label: 'Set', icon: CircleCheck },
  picked: { label: 'Picked', icon: Scissors },
  weighed: { label: 'Weighed', icon: Weight },
  custom: { label: 'Custom', icon: Flag },
};
