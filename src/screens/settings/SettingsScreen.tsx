import type { ReactElement } from 'react';

import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { ScreenHeader } from '@/navigation/ScreenHeader';
import { AboutRow } from '@/screens/about/AboutRow';
import { AccountSection } from '@/screens/account/AccountSection';
import { BackupCard } from '@/screens/account/BackupCard';
import { NotificationsSection } from '@/screens/calendar/NotificationsSection';

import { AppearanceSection } from './AppearanceSection';
import { GrowingSection } from './GrowingSection';
import { TransferSection } from './TransferSection';
import { UnitsSection } from './UnitsSection';

export function SettingsScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScrollBody>
        <BackupCard />
        <UnitsSection />
        <GrowingSection />
        <NotificationsSection />
        <AppearanceSection />
        <TransferSection />
        <AccountSection />
        <AboutRow />
      </ScrollBody>
    </Screen>
  );
}
