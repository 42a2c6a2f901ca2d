import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { v5 as uuidv5 } from 'uuid';

const DEMO_ID_NAMESPACE = '6f0c3c0e-5b1a-4d57-9a3e-2f6d8c41b7a2';

/** Stable ids let a device that kept the demo garden merge with a reseeded account without duplicates. */
export function getDemoId(name: string): string {
  return uuidv5(name, DEMO_ID_NAMESPACE);
}

export function formatDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

export function shiftDate(date: string, dayCount: number): string {
  return formatDate(addDays(parseISO(date), dayCount));
}

export const NORTH_PLOT_ID = getDemoId('North plot');
export const CREEK_BED_ID = getDemoId('Creek bed');
export const HOOP_HOUSE_ID = getDemoId('Hoop house');
export const BERTHA_ID = getDemoId('Bertha');
export const GUS_ID = getDemoId('Gus');

export const NORTH_PLOT_SEED_LABEL = '2145 Alder';
export const CREEK_BED_SEED_LABEL = '1885.5 Marsh';
export const HOOP_HOUSE_SEED_LABEL = '1969 Linden';
