import { LIMITS } from '@winery-guide/schemas';

/** Both dates are YYYY-MM-DD. Someone born on 29 February comes of age on 1 March. */
export function isOfAge(birthDate: string, today: string): boolean {
  const comingOfAge = String(Number(birthDate.slice(0, 4)) + LIMITS.minimumAge).padStart(4, '0');
  return comingOfAge.length === 4 && comingOfAge + birthDate.slice(4) <= today;
}
