import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { minutesOf } from '@winery-guide/schemas';
import { LRUCache } from 'lru-cache';
import { DAY_MS, MINUTE_MS, dateOfDay, dayOfDate } from './calendar';
import { zoneOnDevice } from './zone-names';

/** No zone changes its clocks twice in this long, so a block holds at most one change. */
const BLOCK_MS = 7 * DAY_MS;
const MOST_BLOCKS = 256;

interface Block {
  offsetBefore: number;
  changeAt: number;
  offsetAfter: number;
}

/**
 * Converts between instants and one zone's wall time, both in milliseconds. Asking `Intl` costs
 * microseconds, so offsets are looked up a week at a time and kept.
 */
export class ZoneClock {
  /** False where the device lacks the zone. The clock then shows UTC, and nothing may be called open by it. */
  readonly isKnown: boolean;
  /** A name that this device's `Intl` accepts. */
  readonly timezone: string;
  private readonly blocks = new LRUCache<number, Block>({ max: MOST_BLOCKS });

  constructor(timezone: string) {
    const known = zoneOnDevice(timezone);
    this.isKnown = known !== undefined;
    this.timezone = known ?? 'UTC';
  }

  offsetAt(instant: number): number {
    const block = this.block(Math.floor(instant / BLOCK_MS));
    return instant < block.changeAt ? block.offsetBefore : block.offsetAfter;
  }

  /** The first clock change after `from` and no later than `until`. */
  nextChange(from: number, until: number): number | undefined {
    for (let index = Math.floor(from / BLOCK_MS); index * BLOCK_MS < until; index++) {
      const { changeAt } = this.block(index);
      if (changeAt > from && changeAt <= until) return changeAt;
    }
    return undefined;
  }

  /** A repeated wall time is its first occurrence; a skipped one moves forward with the clocks. */
  instantOf(wall: number): number {
    const early = wall - this.offsetAt(wall - DAY_MS);
    const late = wall - this.offsetAt(wall + DAY_MS);
    return early + this.offsetAt(early) !== wall && late + this.offsetAt(late) === wall ? late : early;
  }

  private block(index: number): Block {
    return this.blocks.get(index) ?? this.lookUpBlock(index);
  }

  private lookUpBlock(index: number): Block {
    let before = index * BLOCK_MS;
    let after = before + BLOCK_MS;
    const block = { offsetBefore: this.lookUp(before), changeAt: Infinity, offsetAfter: this.lookUp(after) };
    if (block.offsetBefore !== block.offsetAfter) {
      while (after - before > MINUTE_MS) {
        const middle = before + Math.floor((after - before) / MINUTE_MS / 2) * MINUTE_MS;
        if (this.lookUp(middle) === block.offsetBefore) before = middle;
        else after = middle;
      }
      block.changeAt = after;
    }
    this.blocks.set(index, block);
    return block;
  }

  // Not getTimezoneOffset: it reads its date through the process's zone, and errs near clock changes.
  private lookUp(instant: number): number {
    const offset = formatInTimeZone(instant, this.timezone, 'xxx');
    return (offset.startsWith('-') ? -MINUTE_MS : MINUTE_MS) * minutesOf(offset.slice(1));
  }
}

const clocks = new LRUCache<string, ZoneClock>({ max: 600 });

export function zoneClock(timezone: string): ZoneClock {
  let clock = clocks.get(timezone);
  if (!clock) clocks.set(timezone, (clock = new ZoneClock(timezone)));
  return clock;
}

/** The zone's calendar day at an instant, counted from 1970. */
export function localDay(timezone: string, instant: number): number {
  return Math.floor((instant + zoneClock(timezone).offsetAt(instant)) / DAY_MS);
}

/** The zone's date at an instant, as YYYY-MM-DD. */
export function localDate(timezone: string, instant: number): string {
  return dateOfDay(localDay(timezone, instant));
}

/** The zone's time of day at an instant, as HH:mm. */
export function localTime(timezone: string, instant: number): string {
  return new Date(instant + zoneClock(timezone).offsetAt(instant)).toISOString().slice(11, 16);
}

/** The instant at which the zone's clocks read a YYYY-MM-DD date and an HH:mm time. */
export function instantAt(timezone: string, date: string, time: string): number {
  return zoneClock(timezone).instantOf(dayOfDate(date) * DAY_MS + minutesOf(time) * MINUTE_MS);
}

/** When the zone's date next changes. */
export function nextMidnight(timezone: string, instant: number): number {
  return zoneClock(timezone).instantOf((localDay(timezone, instant) + 1) * DAY_MS);
}
