import type { LucideIcon } from 'lucide-react-native';
import Bean from 'lucide-react-native/icons/bean';
import Droplets from 'lucide-react-native/icons/droplets';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Shovel from 'lucide-react-native/icons/shovel';
import Ticket from 'lucide-react-native/icons/ticket';

import type { Option } from '@/components/ui/option';
import { EXPENSE_CATEGORIES, type ExpenseCategory } from '@/lib/domain/records';

export const CATEGORY_DETAILS: Record<ExpenseCategory, { label: string; icon: LucideIcon }> = {
  seed: { label: 'Seed', icon: Bean },
  fertilizer: { label: 'Fertilizer', icon: FlaskConical },
  equipment: { label: 'Equipment', icon: Shovel },
  water: { label: 'Water', icon: Droplets },
  entryFee: { label: 'Entry fee', icon: Ticket },
  other: { label: 'Other', icon: ReceiptText },
};

export const CATEGORY_OPTIONS = EXPENSE_CATEGORIES.map((value) => ({ value, ...CATEGORY_DETAILS[value] }));

const CURRENCY_NAMES: Record<string, string> = {
  USD: 'US dollar',
  CAD: 'Canadian dollar',
  EUR: 'Euro',
  GBP: 'British pound',
  AUD: 'Australian dollar',
  NZD: 'New Zealand dollar',
  ARS: 'Argentine peso',
  BRL: 'Brazilian real',
  CHF: 'Swiss franc',
  CLP: 'Chilean peso',
  CNY: 'Chinese yuan',
  CZK: 'Czech koruna',
  DKK: 'Danish krone',
  HUF: 'Hungarian forint',
  JPY: 'Japanese yen',
  KRW: 'South Korean won',
  MXN: 'Mexican peso',
  NOK: 'Norwegian krone',
  PLN: 'Polish zloty',
  SEK: 'Swedish krona',
  ZAR: 'South African rand',
};

/** Lists firstCurrencies, which may be any ISO 4217 codes, before the named currencies. */
export function listCurrencyOptions(firstCurrencies: string[]): Option<string>[] {
  const currencies = new Set([...firstCurrencies, ...Object.keys(CURRENCY_NAMES)]);
  return [...currencies].map((value) => ({ value, label: value, description: CURRENCY_NAMES[value] }));
}
