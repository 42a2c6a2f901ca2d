import Bean from 'lucide-react-native/icons/bean';
import Camera from 'lucide-react-native/icons/camera';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Download from 'lucide-react-native/icons/download';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';

import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { List } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import { ScreenHeader, type ExitButton } from '@/navigation/ScreenHeader';

import { ProStatement } from './ProStatement';

const FEATURES = [
  { icon: ChartLine, title: 'Growth charts and forecast', subtitle: 'Compare five pumpkins, day for day' },
  { icon: Camera, title: 'Weight from a photo', subtitle: 'For days without a second pair of hands' },
  { icon: Stethoscope, title: 'Plant doctor', subtitle: 'Likely causes and what to do next' },
  { icon: Trophy, title: 'Competitions and leaderboard', subtitle: 'Plan weigh-offs, publish results' },
  { icon: Bean, title: 'Seeds and expenses', subtitle: 'What you have, and what it cost' },
  { icon: Download, title: 'Export', subtitle: 'CSV or JSON, any time' },
];

/** The Pro hub before purchase: the Pro tab, and what a Pro route shows in place of its screen. */
export function ProOffer({ exitButton }: { exitButton?: ExitButton }): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Pro" exitButton={exitButton} />
      <ScrollBody>
        <ProStatement text={'Pay once.\nGrow for life.'} />
        <List>
          {FEATURES.map((feature) => (
            <Row key={feature.title} accessible {...feature} />
          ))}
        </List>
      </ScrollBody>
    </Screen>
  );
}
