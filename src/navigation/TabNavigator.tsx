import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { useIsFirstRun } from '@/stores/sessionStore';

import { TabBar } from './TabBar';

export function TabNavigator(): ReactElement {
  const isFirstRun = useIsFirstRun();
  if (isFirstRun) return <Redirect href="/sign-in" />;
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}
