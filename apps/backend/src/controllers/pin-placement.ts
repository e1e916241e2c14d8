import type { Point, wineryInputSchema } from '@winery-guide/schemas';
import type * as z from 'zod';
import { timezoneAt } from '../geocoding';
import { invalid } from '../refusal';
import type { WineryRow } from '../database/tables';
import type { Services } from '../services';
import type { PlacedProfile } from '../database/winery-rows';

export type WineryFields = z.output<typeof wineryInputSchema>;
type Pin = Point & { approximate: boolean; town?: string };

const ADDRESS_FIELDS = ['address', 'town', 'postalCode'] as const;

async function geocoded({ geocoder, catalog }: Services, fields: WineryFields): Promise<Pin> {
  const { address, town, postalCode } = fields;
  const place = await geocoder.findAddress({ address, town, postalCode }, catalog.published.nearestWineryKm);
  if (!place) {
    const field = town ? 'town' : postalCode ? 'postalCode' : 'address';
    throw invalid(field, 'Place not found. Check the town and postal code, or place the pin yourself.');
  }
  return { lat: place.lat, lng: place.lng, approximate: place.precision !== 'address', town: place.town };
}

async function pinFor(services: Services, fields: WineryFields, stored?: WineryRow): Promise<Pin> {
  const { lat, lng } = fields;
  if (lat != null && lng != null && (lat !== stored?.lat || lng !== stored.lng)) {
    return { lat, lng, approximate: false };
  }
  if (!stored || (stored.approximate && ADDRESS_FIELDS.some((field) => fields[field] !== stored[field]))) {
    return geocoded(services, fields);
  }
  return { lat: stored.lat, lng: stored.lng, approximate: stored.approximate === 1 };
}

/** A profile with its pin, town and zone. A pin that someone placed moves only to new coordinates. */
export async function withPin(
  services: Services,
  fields: WineryFields,
  stored?: WineryRow,
): Promise<PlacedProfile> {
  const { geocoder } = services;
  const pin = await pinFor(services, fields, stored);
  const town = fields.town || pin.town || (await geocoder.ready().then(() => geocoder.townAt(pin))) || '';
  const unmoved = pin.lat === stored?.lat && pin.lng === stored.lng;
  return {
    ...fields,
    ...pin,
    town,
    timezone: unmoved ? stored.timezone : timezoneAt(pin),
  };
}
