import { readCents } from '@winery-guide/rules';
import { cents } from '@winery-guide/schemas';
import countryToCurrency from 'country-to-currency';

const CURRENCIES: Record<string, string | undefined> = countryToCurrency;
const SIGNS: [RegExp, string][] = [
  [/€/, 'EUR'],
  [/£/, 'GBP'],
  [/US\$/, 'USD'],
  [/CA?\$/, 'CAD'],
  [/AU?\$/, 'AUD'],
  [/NZ\$/, 'NZD'],
];
/** Signs that several currencies share, with those that they surely mean at home. */
const SHARED_SIGNS: Record<string, string[]> = { $: ['USD', 'CAD', 'AUD', 'NZD'], '¥': ['JPY', 'CNY'] };

export function currencyOf(country = ''): string | undefined {
  return CURRENCIES[country];
}

/** An amount whose currency is sure: from what was typed, from a currency column, or from the winery's country. */
export function readFee(
  typed: string,
  country = 'US',
  stated?: string,
): { feeCents: number; currency: string } | undefined {
  const feeCents = cents.safeParse(readCents(typed)).data;
  const upper = typed.toUpperCase();
  const named = /\b[A-Z]{3}\b/.exec(upper)?.[0] ?? SIGNS.find(([sign]) => sign.test(upper))?.[1];
  const local = currencyOf(country) ?? '';
  const fits = SHARED_SIGNS[/[$¥]/.exec(typed)?.[0] ?? '']?.includes(local) ?? true;
  const currency = (named ?? stated ?? (fits && local)) || (feeCents === 0 && 'USD');
  return feeCents === undefined || !currency ? undefined : { feeCents, currency };
}
