import polyline from '@mapbox/polyline';
import { placeKey } from '@winery-guide/rules';
import type { Point } from '@winery-guide/schemas';
import Flatbush from 'flatbush';
import { LRUCache } from 'lru-cache';
import inPolygon from 'point-in-polygon-hao';
import type { Area } from './areas';
import { districtOf, OUTLINE_DECIMALS, type District } from './district';
import { greatest } from './greatest';
import { TextIndex, TextList } from './packed';

const RECENT_OUTLINES = 200;
const LARGEST_OF_A_BEGINNING = 6;

export class Districts {
  private readonly facts = new TextList();
  private readonly outlines = new TextList();
  /** West, south, east and north of each in turn. */
  private readonly bounds: number[] = [];
  private readonly byName = new TextIndex();
  private readonly rings = new LRUCache<number, number[][][]>({
    max: RECENT_OUTLINES,
    memoMethod: (id) =>
      this.outlines
        .get(id)
        .split(' ')
        .map((ring) => polyline.decode(ring, OUTLINE_DECIMALS)),
  });
  private boxes: Flatbush | undefined;

  add(row: string[]): void {
    const facts = row.slice(0, -2);
    const [bounds = '', outline = ''] = row.slice(-2);
    const { id, kind, name, otherNames, areas } = districtOf(this.bounds.length / 4, facts);
    this.facts.push(facts.join('\t'));
    this.outlines.push(outline);
    this.bounds.push(...bounds.split(' ').map(Number));
    for (const key of new Set([name, ...otherNames].map(placeKey))) this.byName.add(key, id);
    if (kind === 'state') this.byName.add(codeOf(areas[0]!), id);
  }

  stored(): object {
    const { rings, boxes, ...lists } = this;
    return lists;
  }

  withKey(key: string): District[] {
    return this.byName.get(key).map((id) => this.at(id));
  }

  beginningWith(beginning: string): District[] {
    return this.largest(this.byName.beginningWith(beginning), LARGEST_OF_A_BEGINNING);
  }

  /** None for a whole country. An island may share its state's code. */
  state(area: Area): District[] {
    return area.region ? this.largest(this.byName.get(codeOf(area)), 1) : [];
  }

  contains(id: number, { lat, lng }: Point): boolean {
    return inPolygon([lng, lat], this.rings.memo(id)) !== false;
  }

  idsAround(point: Point): number[] {
    const { lat, lng } = point;
    return (this.boxes ??= this.indexBounds()).search(lng, lat, lng, lat, (id) => this.contains(id, point));
  }

  /** The county that a point is in or, outside the US, its state or province. */
  countyAt(point: Point): District | undefined {
    return this.idsAround(point)
      .map((id) => this.at(id))
      .filter(({ kind }) => kind === 'county' || kind === 'state')
      .sort((a, b) => a.population - b.population)[0];
  }

  at(id: number): District {
    return districtOf(id, this.facts.get(id).split('\t'));
  }

  private largest(ids: number[], count: number): District[] {
    return greatest(
      [...new Set(ids)].map((id) => this.at(id)),
      count,
      ({ population }) => population,
    );
  }

  private indexBounds(): Flatbush {
    const { bounds } = this;
    const boxes = new Flatbush(bounds.length / 4);
    for (let at = 0; at < bounds.length; at += 4)
      boxes.add(bounds[at]!, bounds[at + 1]!, bounds[at + 2], bounds[at + 3]);
    boxes.finish();
    return boxes;
  }
}

/** No name's key has capitals. */
function codeOf({ country, region }: Area): string {
  return `${country}.${region}`;
}
