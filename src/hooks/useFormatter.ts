import { createContext } from 'react';

import type { Formatter } from '@/lib/format/formatter';

import { useRequiredContext } from './useRequiredContext';

export const FormatterContext = createContext<Formatter | null>(null);

/** Formats numbers and dates in the grower's locale and units. */
export function useFormatter(): Formatter {
  return useRequiredContext(FormatterContext);
}
