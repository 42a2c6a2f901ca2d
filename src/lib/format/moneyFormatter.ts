import { convertToMajorUnits, getCurrencyFractionDigits, type Money } from '@/lib/domain/money';

export interface MoneyFormatter {
  /** "$1,284.50" */
  formatMoney(money: Money): string;
  /** "1,284.50" */
  formatAmount(money: Money): string;
}

export function createMoneyFormatter(locale: string): MoneyFormatter {
  function createFormatFunction(style: 'currency' | 'decimal'): (money: Money) => string {
    const formatsByCurrency: Record<string, Intl.NumberFormat> = {};
    return (money) => {
      const { currency } = money;
      const fractionDigits = getCurrencyFractionDigits(currency);
      formatsByCurrency[currency] ??= new Intl.NumberFormat(locale, {
        style,
        currency,
        numberingSystem: 'latn',
        minimumFractionDigits: fractionDigits,
        maximumFractionDigits: fractionDigits,
      });
      return formatsByCurrency[currency].format(convertToMajorUnits(money));
    };
  }

  return { formatMoney: createFormatFunction('currency'), formatAmount: createFormatFunction('decimal') };
}
