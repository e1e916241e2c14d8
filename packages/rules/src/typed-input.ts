import { timeOfMinutes } from './time/calendar';

// Each reader takes a value as people type it, and gives undefined for what it cannot read for sure.

const NAMED_TIMES = new Map([
  ['noon', '12:00'],
  ['midday', '12:00'],
  ['midnight', '00:00'],
  ['24:00', '00:00'],
]);

/** "5pm", "5:30 p.m.", "17:00", "17.30", "1730" or "noon", as HH:mm. Without am or pm, the clock has 24 hours. */
export function readTime(typed: string): string | undefined {
  const compact = typed.toLowerCase().replace(/\s/g, '');
  const match = /^(\d{1,2})(?:[:.h]?(\d\d)|h)?(?:([ap])\.?(?:m\.?)?)?$/.exec(compact);
  if (!match || NAMED_TIMES.has(compact)) return NAMED_TIMES.get(compact);
  const [, hourText, minuteText = '0', half] = match;
  const [hour, minute] = [Number(hourText), Number(minuteText)];
  if (minute > 59 || (half ? hour < 1 || hour > 12 : hour > 23)) return undefined;
  return timeOfMinutes((half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour) * 60 + minute);
}

/** "13.5", "13,5" or "13.5%". */
export function readDecimal(typed: string): number | undefined {
  const match = /^([-+−]?)(\d*[.,]?\d+)\s*%?$/.exec(typed.trim());
  return match ? Number(match[2]?.replace(',', '.')) * (/[-−]/.test(match[1] ?? '') ? -1 : 1) : undefined;
}

/** "$15", "12,50 €", "USD 1,200.00" or "free", in cents. */
export function readCents(typed: string): number | undefined {
  if (/^(free|complimentary)$/i.test(typed.trim())) return 0;
  const amount = typed.replace(/\b(usd|cad|aud|nzd|eur|gbp|chf|zar)\b|(us|ca?|au?|nz)?\$|[€£¥\s]/gi, '');
  // Three digits after a mark are thousands, since no price has three decimals.
  const match = /^(\d+|[1-9]\d{0,2}(?:[.,']\d{3})+)(?:[.,](\d{1,2}))?$/.exec(amount);
  if (!match) return undefined;
  const [, whole = '', fraction = ''] = match;
  return Number(whole.replace(/\D/g, '')) * 100 + Number(fraction.padEnd(2, '0'));
}
