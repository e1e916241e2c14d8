import { replaceEqualDeep } from '@tanstack/react-query';
import { distanceKm } from '@winery-guide/rules';
import type { Point, WinerySummary } from '@winery-guide/schemas';

/** When the server was asked. Answers are ordered by this, never by when they arrive. */
export interface Stamp {
  /** Rises with every request, whatever is done to the device's clock. */
  turn: number;
  /** The device's clock, only to be shown. */
  at: number;
}

/** The newest word on one winery. */
export interface Sighting extends Stamp {
  /** Null once it has left the guide. */
  winery: WinerySummary | null;
  /** The last turn at which it came other than with the whole guide, or 0. */
  wantedTurn: number;
  /** Only ever heard of as someone's favourite, which it would give away once they have signed out. */
  personal?: true;
}

export interface Area {
  around: Point;
  km: number;
}

/** An answer that named every winery of an area or, with no area, of the guide. */
export interface Survey extends Stamp {
  area?: Area;
}

export interface Knowledge {
  sightings: ReadonlyMap<string, Sighting>;
  /** Newest first. */
  surveys: readonly Survey[];
}

const MOST_SURVEYS = 200;

/** A winery is gone if a later survey would have named it. */
function checkedAgainst(surveys: readonly Survey[], sighting: Sighting): Sighting {
  const { winery } = sighting;
  const missedBy =
    winery &&
    surveys.find(
      ({ turn, area }) => turn > sighting.turn && (!area || distanceKm(area.around, winery) <= area.km),
    );
  return missedBy ? { ...sighting, winery: null, turn: missedBy.turn, at: missedBy.at } : sighting;
}

function newerOf(known: Sighting, heard: Sighting): Sighting {
  const newer = heard.turn > known.turn ? heard : known;
  return {
    ...newer,
    // An unchanged winery stays the same object, so that nothing is drawn or indexed again for it.
    winery: replaceEqualDeep(known.winery, newer.winery),
    wantedTurn: Math.max(known.wantedTurn, heard.wantedTurn),
    personal: known.personal && heard.personal,
  };
}

function newestOfEachArea(surveys: Survey[]): Survey[] {
  const byArea = new Map<string | undefined, Survey>();
  for (const survey of surveys.sort((a, b) => b.turn - a.turn)) {
    const key = JSON.stringify(survey.area?.around);
    if (!byArea.has(key)) byArea.set(key, survey);
  }
  return [...byArea.values()].slice(0, MOST_SURVEYS);
}

/** All that either knows, the newest facts winning. */
export function merged(known: Knowledge, heard: Knowledge): Knowledge {
  const sightings = new Map(known.sightings);
  for (const [id, sighting] of heard.sightings) {
    const before = known.sightings.get(id);
    sightings.set(id, checkedAgainst(known.surveys, before ? newerOf(before, sighting) : sighting));
  }
  if (heard.surveys.length === 0) return { sightings, surveys: known.surveys };
  for (const [id, sighting] of sightings) sightings.set(id, checkedAgainst(heard.surveys, sighting));
  return { sightings, surveys: newestOfEachArea([...known.surveys, ...heard.surveys]) };
}

/** What one reply of the server says about wineries. */
export interface Answer {
  wineries: readonly WinerySummary[];
  /** Ids that it would have named, were they in the guide. */
  asked?: readonly string[];
  /** Where it names every winery. */
  covers?: Area | 'guide';
  personal?: true;
}

export function knowledgeFrom(stamp: Stamp, { wineries, asked = [], covers, personal }: Answer): Knowledge {
  const marks = { ...stamp, wantedTurn: covers === 'guide' ? 0 : stamp.turn, personal };
  const sightings = new Map<string, Sighting>();
  for (const id of asked) sightings.set(id, { ...marks, winery: null });
  for (const winery of wineries) sightings.set(winery.id, { ...marks, winery });
  return { sightings, surveys: !covers ? [] : [covers === 'guide' ? stamp : { ...stamp, area: covers }] };
}
