import * as z from 'zod';

/** Why a winery needs attention, the most pressing first. */
export const NEEDS = [
  'reports',
  'noHours',
  'unconfirmedHours',
  'oldHours',
  'unansweredMessages',
  'approximatePin',
  'noStaff',
] as const;
export const needSchema = z.enum(NEEDS);
export type Need = z.infer<typeof needSchema>;

export const NEED_FILTERS = ['any', ...NEEDS] as const;
export const needFilterSchema = z.enum(NEED_FILTERS, `Choose one of: ${NEED_FILTERS.join(', ')}`);
export type NeedFilter = z.infer<typeof needFilterSchema>;
