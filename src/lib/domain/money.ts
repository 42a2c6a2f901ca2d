import { parseGroupedNumber, roundToDigits } from './numbers';

// ISO 4217 minor units. Intl's own figures differ between phones, and amountMinor must mean the same on all of them.
const ZERO_DECIMAL_CURRENCIES = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMAL_CURRENCIES = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

const CURRENCY_SYMBOL_PATTERN = /^\s*[$€£¥]|[$€£¥]\s*$/;

export interface Money {
  amountMinor: number;
  currency: string;
}

export function getCurrencyFractionDigits(currency: string): number {
  if (ZERO_DECIMAL_CURRENCIES.includes(currency)) return 0;
  return THREE_DECIMAL_CURRENCIES.includes(currency) ? 3 : 2;
}

export function convertToMajorUnits({ amountMinor, currency }: Money): number {
  return amountMinor / 10 ** getCurrencyFractionDigits(currency);
}

/** Returns null for text that is not an amount, or that has more decimals than `currency`. */
export function parseAmountMinor(text: string, currency: string): number | null {
  const fractionDigits = getCurrencyFractionDigits(currency);
  const amount = parseGroupedNumber(text.replace(CURRENCY_SYMBOL_PATTERN, ''), fractionDigits);
  if (amount === null || roundToDigits(amount, fractionDigits) !== amount) return null;
  return Math.round(amount * 10 ** fractionDigits);
}
