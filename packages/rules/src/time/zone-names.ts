import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';

/** For zones that were named in recent years, an older one whose clocks read the same. */
const OLDER_ZONES = new Map([
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['America/Ciudad_Juarez', 'America/Denver'],
  ['America/Coyhaique', 'America/Punta_Arenas'],
  ['Pacific/Kanton', 'Pacific/Enderbury'],
]);

function isOnDevice(timezone: string): boolean {
  try {
    return Boolean(formatInTimeZone(0, timezone, 'xxx'));
  } catch {
    return false;
  }
}

/** The name by which this device knows a zone. A phone has only those that its system came with. */
export function zoneOnDevice(timezone: string): string | undefined {
  return [timezone, OLDER_ZONES.get(timezone)].find((name) => name && isOnDevice(name));
}
