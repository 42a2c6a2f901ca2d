import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useCalendars, useLocales } from 'expo-localization';
import { useMemo, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';

import { FormatterContext } from '@/hooks/useFormatter';
import { TodayContext } from '@/hooks/useToday';
import { toLocalDate } from '@/lib/domain/dates';
import { createFormatter } from '@/lib/format/formatter';
import { subscribeToForeground } from '@/lib/platform/foreground';
import { useSettingsStore } from '@/stores/settingsStore';

/** Timers stop in the background, so the midnight timer restarts on each return to the foreground. */
function subscribeToDateChanges(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function checkDate(): void {
    listener();
    clearTimeout(timer);
    timer = setTimeout(checkDate, startOfTomorrow().getTime() - Date.now());
  }

  checkDate();
  const unsubscribe = subscribeToForeground(checkDate);
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

export function LocaleProvider({ children }: { children: ReactNode }): ReactElement {
  const today = useSyncExternalStore(subscribeToDateChanges, () => toLocalDate(new Date()));
  const locale = useLocales()[0].languageTag;
  const { uses24hourClock: uses24HourClock } = useCalendars()[0];
  const units = useSettingsStore((settings) => settings.units);
  const lengthUnit = useSettingsStore((settings) => settings.lengthUnit);
  const formatter = useMemo(
    () => createFormatter({ locale, units, lengthUnit, today, uses24HourClock }),
    [locale, units, lengthUnit, today, uses24HourClock],
  );

  return (
    <TodayContext value={today}>
      <FormatterContext value={formatter}>{children}</FormatterContext>
    </TodayContext>
  );
}
