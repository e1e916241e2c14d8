import {
  decidePin,
  inSameArea,
  kmFromNearest,
  newCoordinates,
  pinAtPlace,
  placeNotFound,
  type PinFault,
  type WineryPin,
} from '@winery-guide/rules';
import type { wineryInputSchema } from '@winery-guide/schemas';
import type * as z from 'zod';
import { flag, type WineryRow } from '../database/tables';
import type { PlacedProfile } from '../database/winery-rows';
import { stamp, write } from '../database/write';
import { loadGazetteer, locateAddress, placeAt, timezoneAt } from '../geocoding';
import { invalid } from '../refusal';
import type { Services } from '../services';

export type WineryFields = z.output<typeof wineryInputSchema>;

function refuse({ field, message }: PinFault): never {
  throw invalid(field, message);
}

async function pinFor(
  { geocoder, catalog }: Services,
  fields: WineryFields,
  stored?: WineryRow,
): Promise<WineryPin & { town?: string }> {
  const { nearestWineryKm } = catalog.published;
  const gazetteer = await loadGazetteer();
  // One misplaced winery must not vouch for the next, so coordinates are checked against the gazetteer alone.
  const guide =
    newCoordinates(fields, stored) || stored?.approximate === 0 ? undefined : await geocoder.guidePlaces();
  const decision = decidePin(fields, stored && { ...stored, approximate: stored.approximate === 1 }, {
    towns: locateAddress(gazetteer, fields, nearestWineryKm, guide),
    labelOf: (town) => placeAt(gazetteer, town).label,
    nearestWineryKm,
  });
  if ('pin' in decision) return decision.pin;
  if ('fault' in decision) refuse(decision.fault);
  const place = (await geocoder.findAddressIn(decision.town, fields)) ?? refuse(placeNotFound(fields));
  return { ...pinAtPlace(place), town: place.town };
}

/** A profile with its pin, town and zone. */
export async function withPin(
  services: Services,
  fields: WineryFields,
  stored?: WineryRow,
): Promise<PlacedProfile> {
  const pin = await pinFor(services, fields, stored);
  const town = fields.town || pin.town || (await services.geocoder.townAt(pin)) || '';
  const unmoved = pin.lat === stored?.lat && pin.lng === stored.lng;
  return { ...fields, ...pin, town, timezone: unmoved ? stored.timezone : timezoneAt(pin) };
}

/** Moves approximate pins to the doors and streets of the stored regions, and counts those that moved. */
export async function placeApproximatePins(services: Services): Promise<{ exact: number; onStreet: number }> {
  const rows = await services.db.selectFrom('wineries').selectAll().where('approximate', '=', 1).execute();
  const moved = { exact: 0, onStreet: 0 };
  for (const row of rows) {
    const towns = locateAddress(await loadGazetteer(), row, kmFromNearest([row]));
    const town = towns.find((possible) => inSameArea(possible, row));
    const place = town && (await services.geocoder.findInRegion(town, row));
    if (!place) continue;
    const { lat, lng, approximate } = pinAtPlace(place);
    if (approximate && lat === row.lat && lng === row.lng) continue;

    await write(services, async ({ db, touch }) => {
      // Staff may have placed it, or changed the address, since it was read.
      const { numUpdatedRows } = await db
        .updateTable('wineries')
        .set({
          lat,
          lng,
          approximate: flag(approximate),
          timezone: timezoneAt(place),
          updatedAt: stamp(row.updatedAt),
        })
        .where('id', '=', row.id)
        .where('updatedAt', '=', row.updatedAt)
        .executeTakeFirstOrThrow();
      moved[approximate ? 'onStreet' : 'exact'] += Number(numUpdatedRows);
      touch(row.id);
    });
  }
  return moved;
}
