import { distanceKm, placeKey } from '@winery-guide/rules';
import type { Point } from '@winery-guide/schemas';
import type { Gazetteer } from '../gazetteer';
import type { Locality } from '../geonames';
import type { Address } from '../locate';

/** A country address names the town with the post office, which can be this far away. */
export const FARTHEST_DOOR_KM = 20;
const TIMES_THE_NEAREST_TOWN = 3;

/** The ground of an address's town. No boundaries are known, so it is told from the towns around. */
export class Township {
  readonly centre: Point;
  readonly postalCode: string;
  private readonly gazetteer: Gazetteer;
  private readonly names: string[];

  constructor(gazetteer: Gazetteer, centre: Locality, { town = '', postalCode = '' }: Address) {
    this.gazetteer = gazetteer;
    this.centre = centre;
    this.postalCode = placeKey(postalCode);
    this.names = [centre.name, town.split(',')[0]!].map(placeKey);
  }

  isCalled(name: string): boolean {
    return this.names.includes(placeKey(name));
  }

  /** No other town is nearer. */
  holds(point: Point): boolean {
    return this.isWithin(point, 1);
  }

  /** Another town is nearer, perhaps, but not by so much that no address there would name this one. */
  mayHold(point: Point): boolean {
    return this.isWithin(point, TIMES_THE_NEAREST_TOWN);
  }

  private isWithin(point: Point, timesTheNearest: number): boolean {
    const km = distanceKm(this.centre, point);
    if (km > FARTHEST_DOOR_KM) return false;
    const nearest = this.gazetteer.nearest(point, km);
    return !nearest || this.isCalled(nearest.name) || km <= timesTheNearest * distanceKm(nearest, point);
  }
}
