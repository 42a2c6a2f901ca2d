import Bean from 'lucide-react-native/icons/bean';
import Camera from 'lucide-react-native/icons/camera';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Download from 'lucide-react-native/icons/download';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Trophy from 'lucide-react-native/icons/trophy';

export const PRO_FEATURES = {
  chart: { icon: ChartLine, title: 'Growth charts and forecast', subtitle: 'Compare five pumpkins, day for day' },
  photoEstimate: { icon: Camera, title: 'Weight from a photo', subtitle: 'For days without a second pair of hands' },
  plantDoctor: { icon: Stethoscope, title: 'Plant doctor', subtitle: 'Likely causes and what to do next' },
  competitions: { icon: Trophy, title: 'Competitions and leaderboard', subtitle: 'Plan weigh-offs, publish results' },
  seedsAndExpenses: { icon: Bean, title: 'Seeds and expenses', subtitle: 'What you have, and what it cost' },
  export: { icon: Download, title: 'Export', subtitle: 'CSV or JSON, any time' },
};
