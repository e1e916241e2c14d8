import { distanceKm, foldText, readStreet, SAME_AREA_KM } from '@winery-guide/rules';
import type { Entry } from '../entry';
import { nameKey, type Identity } from '../identity';
import type { KnownWinery } from '../known';

/** What may be left of a winery when its row changes: its name, or its door with its website or phone. */
function tracesOf(identity: Identity, contacts: (string | undefined)[]): string[] {
  const { number, key } = readStreet(identity.address);
  const spot = !identity.approximate && `${identity.lat.toFixed(4)} ${identity.lng.toFixed(4)}`;
  const doors = [number && `${number} ${key}`, spot].filter(Boolean);
  const reached = contacts.flatMap(
    (contact) => foldText(contact ?? '').replace(/^(https? )?(www )?| /g, '') || [],
  );
  return [nameKey(identity.name), ...doors.flatMap((door) => reached.map((contact) => `${door}|${contact}`))];
}

function byTrace<T>(items: T[], traces: (item: T) => string[]): Map<string, Set<T>> {
  const found = new Map<string, Set<T>>();
  for (const item of items)
    for (const trace of traces(item)) found.set(trace, (found.get(trace) ?? new Set<T>()).add(item));
  return found;
}

/** Pairs a row that seems new with an imported winery that no row names, where one was moved or renamed into the other. */
export function findSuccessors(entries: Entry[], known: KnownWinery[]): void {
  const named = new Set(entries.map((entry) => entry.known));
  const newcomers = byTrace(
    entries.filter((entry) => !entry.known && !entry.row.reference),
    ({ identity, row }) => tracesOf(identity, [row.cells.website, row.cells.phone]),
  );
  if (newcomers.size === 0) return;
  const missing = byTrace(
    known.filter((winery) => winery.imported && !named.has(winery)),
    ({ identities, contacts }) => identities.flatMap((identity) => tracesOf(identity, contacts)),
  );
  for (const [trace, [entry, rival]] of newcomers) {
    const [winery, other] = missing.get(trace) ?? [];
    if (!entry || entry.known || rival || !winery || other || named.has(winery)) continue;
    if (distanceKm(winery.identities[0]!, entry.identity) > SAME_AREA_KM) continue;
    entry.known = winery;
    named.add(winery);
  }
}
