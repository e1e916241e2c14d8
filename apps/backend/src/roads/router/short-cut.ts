import type { KnownDrive } from '@winery-guide/rules';
import type { Setting } from './countryside';
import { estimate } from './overland';
import type { Shores } from './shores';

// Stops that are near each other and far from main roads are surely joined by lanes. Beyond that, the main
// roads may go round for a reason, such as a ridge, so a short cut is slow at best.
const SURE_KM = 3;
const LONGEST_UNSURE_KM = 12;
const MORE_MINUTES_AN_UNSURE_KM = 1.4;

/** An estimate straight from one stop to another, if lanes are likely to run that way. */
export function shortCut(from: Setting, to: Setting, km: number, shores: Shores): KnownDrive | undefined {
  const beyondRoadsKm = km - from.roadKm - to.roadKm;
  const unsureKm = Math.max(0, beyondRoadsKm - SURE_KM);
  if (!from.landing || !to.landing || unsureKm > LONGEST_UNSURE_KM) return undefined;
  if (!shores.isDry(from.landing, to.landing)) return undefined;
  if (beyondRoadsKm > 0 && shores.mayCrossRiver(from.landing, to.landing)) return undefined;
  const drive = estimate(km);
  return { ...drive, minutes: drive.minutes + unsureKm * MORE_MINUTES_AN_UNSURE_KM };
}

/** A known road is worth a quarter more time, and a minute, than a guess. */
export function beatsShortCut(byRoad: KnownDrive, shortCutMinutes: number): boolean {
  return byRoad.minutes <= (byRoad.kind === 'road' ? shortCutMinutes * 1.25 + 1 : shortCutMinutes);
}
