import type { LucideIcon } from 'lucide-react-native';
import Bean from 'lucide-react-native/icons/bean';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Flag from 'lucide-react-native/icons/flag';
import Images from 'lucide-react-native/icons/images';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Receipt from 'lucide-react-native/icons/receipt';
import Ruler from 'lucide-react-native/icons/ruler';
import Sprout from 'lucide-react-native/icons/sprout';
import Trophy from 'lucide-react-native/icons/trophy';
import Weight from 'lucide-react-native/icons/weight';

import type { EntityType } from '@/lib/domain/records';

export const ENTITY_LABELS: Record<EntityType, { title: string; singular: string; icon: LucideIcon }> = {
  plant: { title: 'Plants', singular: 'Plant', icon: Sprout },
  pumpkin: { title: 'Pumpkins', singular: 'Pumpkin', icon: Weight },
  measurement: { title: 'Measurements', singular: 'Measurement', icon: Ruler },
  careTask: { title: 'Care tasks', singular: 'Care task', icon: CalendarDays },
  journalEntry: { title: 'Journal entries', singular: 'Journal entry', icon: NotebookPen },
  milestone: { title: 'Milestones', singular: 'Milestone', icon: Flag },
  photo: { title: 'Photo details', singular: 'Photo', icon: Images },
  expense: { title: 'Expenses', singular: 'Expense', icon: Receipt },
  seed: { title: 'Seeds', singular: 'Seed', icon: Bean },
  competition: { title: 'Competitions', singular: 'Competition', icon: Trophy },
};
