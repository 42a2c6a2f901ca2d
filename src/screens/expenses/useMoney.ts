import { useLocales } from 'expo-localization';
import { useMemo } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { createMoneyFormatter, type MoneyFormatter } from '@/lib/format/moneyFormatter';

export function useMoneyFormatter(): MoneyFormatter {
  const { locale } = useFormatter();
  return useMemo(() => createMoneyFormatter(locale), [locale]);
}

export function useLocaleCurrency(): string {
  return useLocales()[0].currencyCode ?? 'USD';
}
