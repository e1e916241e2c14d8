import { MINUTE_MS, distanceUnitOf, type DistanceUnit, type Reader } from '@winery-guide/rules';
import { getCalendars, getLocales } from 'expo-localization';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { useHolidays } from './holidays';

export type DeviceReader = Reader & { unit: DistanceUnit };

function readDevice(): DeviceReader {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    locale: locale.languageTag,
    unit: distanceUnitOf(locale.regionCode),
    timezone: calendar.timeZone ?? 'UTC',
    uses24HourClock: calendar.uses24hourClock ?? undefined,
    publicHolidays: useHolidays.getState().byZone,
  };
}

const useClock = create(() => ({ now: Date.now(), reader: readDevice() }));
useHolidays.subscribe(() => useClock.setState({ reader: readDevice() }));
let timer: ReturnType<typeof setTimeout> | undefined;

export function stopClock(): void {
  clearTimeout(timer);
}

/** Reads the time and the device's zone now, and again at the start of each minute. */
export function runClock(): void {
  stopClock();
  const now = Date.now();
  const reader = readDevice();
  useClock.setState((clock) => ({ now, reader: shallow(clock.reader, reader) ? clock.reader : reader }));
  timer = setTimeout(runClock, MINUTE_MS - (now % MINUTE_MS));
}

export function useNow(): number {
  return useClock((clock) => clock.now);
}

export function useReader(): DeviceReader {
  return useClock((clock) => clock.reader);
}
