import type { TastingRoom } from '@winery-guide/schemas';

type RoomFee = Pick<TastingRoom, 'feeCents' | 'currency'>;

export interface Money {
  cents: number;
  currency: string;
}

const formats = new Map<string, Intl.NumberFormat>();

/** "$15" or "$12.50". Cents are hundredths in every currency. */
export function formatMoney({ cents, currency }: Money, locale: string): string {
  const digits = cents % 100 === 0 ? 0 : 2;
  const key = locale + currency + digits;
  let format = formats.get(key);
  if (!format) {
    format = new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
    formats.set(key, format);
  }
  return format.format(cents / 100);
}

export function lowestFee(rooms: readonly RoomFee[]): Money | undefined {
  let lowest: Money | undefined;
  for (const { feeCents, currency } of rooms) {
    if (feeCents != null && (!lowest || feeCents < lowest.cents)) lowest = { cents: feeCents, currency };
  }
  return lowest;
}

/** "$15 tasting", "Tasting from $10" or "Free tasting"; nothing when no room lists a fee. */
export function describeFee(rooms: readonly RoomFee[], locale: string): string | undefined {
  const lowest = lowestFee(rooms);
  if (!lowest) return undefined;
  const amount = formatMoney(lowest, locale);
  if (rooms.some(({ feeCents }) => (feeCents ?? 0) > lowest.cents)) return `Tasting from ${amount}`;
  return lowest.cents === 0 ? 'Free tasting' : `${amount} tasting`;
}
