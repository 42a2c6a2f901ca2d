import { router } from 'expo-router';

import type { LocalDate } from '@/lib/domain/records';

/** Returns to the tabs from any screen, instead of pushing a second tab navigator. */
export function openCalendarDay(date: LocalDate): void {
  const href = { pathname: '/calendar', params: { date } };
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}

export function openNewTaskForm(params: { date?: LocalDate; plantId?: string }): void {
  router.navigate({ pathname: '/tasks/new', params });
}
