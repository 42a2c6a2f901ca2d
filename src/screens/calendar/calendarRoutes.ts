import { router } from 'expo-router';

import type { LocalDate } from '@/lib/domain/records';

import type { NewTaskParams } from './routeParams';

/** Returns to the tabs from any screen, instead of pushing a second tab navigator. */
export function openCalendarDay(date: LocalDate): void {
  const href = { pathname: '/calendar', params: { date } };
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}

export function openNewTaskForm(params: NewTaskParams): void {
  router.navigate({ pathname: '/tasks/new', params });
}
