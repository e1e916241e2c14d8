import type { Tags } from './extract';

const KMH_A_MPH = 1.609;
/** Bends and junctions keep a car below the limit. */
const SHARE_OF_LIMIT = 0.95;
const UNPAVED = ['unpaved', 'gravel', 'fine_gravel', 'compacted', 'dirt', 'earth', 'ground', 'grass', 'sand'];
const UNPAVED_KMH = 40;

/** Undefined for a limit in words, such as `none` or `FR:rural`. */
function postedKmh(maxspeed = ''): number | undefined {
  const figure = parseFloat(maxspeed);
  if (!(figure >= 1)) return undefined;
  return maxspeed.includes('mph') ? figure * KMH_A_MPH : figure;
}

export function speedOf(tags: Tags, direction: 'forward' | 'backward', usualKmh: number): number {
  const limit = postedKmh(tags[`maxspeed:${direction}`] ?? tags.maxspeed) ?? usualKmh;
  const bearable = UNPAVED.includes(tags.surface ?? '') ? UNPAVED_KMH : Infinity;
  return Math.round(Math.min(limit, bearable) * SHARE_OF_LIMIT);
}
