import { readCents } from '@winery-guide/rules';
import { cents } from '@winery-guide/schemas';

const EURO_COUNTRIES = 'AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK'.split(' ');
const DOLLARS: Record<string, string> = { US: 'USD', CA: 'CAD', AU: 'AUD', NZ: 'NZD' };
const CURRENCIES: Record<string, string> = {
  ...DOLLARS,
  ...Object.fromEntries(EURO_COUNTRIES.map((country) => [country, 'EUR'])),
  GB: 'GBP',
  CH: 'CHF',
  ZA: 'ZAR',
};
const SIGNS: [RegExp, string][] = [
  [/€/, 'EUR'],
  [/£/, 'GBP'],
  [/US\$/, 'USD'],
  [/CA?\$/, 'CAD'],
  [/AU?\$/, 'AUD'],
  [/NZ\$/, 'NZD'],
];

export function currencyOf(country = ''): string | undefined {
  return CURRENCIES[country];
}

/** An amount whose currency is sure, from what was typed or else from the winery's country. */
export function readFee(typed: string, country = 'US'): { feeCents: number; currency: string } | undefined {
  const feeCents = cents.safeParse(readCents(typed)).data;
  const upper = typed.toUpperCase();
  const local = typed.includes('$') ? DOLLARS[country] : CURRENCIES[country];
  const named = /\b[A-Z]{3}\b/.exec(upper)?.[0] ?? SIGNS.find(([sign]) => sign.test(upper))?.[1];
  const currency = named ?? (typed.includes('¥') ? undefined : local) ?? (feeCents === 0 ? 'USD' : undefined);
  return feeCents === undefined || !currency ? undefined : { feeCents, currency };
}
