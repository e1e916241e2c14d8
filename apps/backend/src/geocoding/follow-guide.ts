import type { Whereabouts } from '@winery-guide/rules';
import { Mutex } from 'async-mutex';
import type { PublishedWineries } from '../catalog/published';
import { GuidePlaces } from './guide-places';
import { loadGazetteer } from './load';

const WHEREABOUTS = ['lat', 'lng', 'town', 'postalCode'] as const;

/** Gives the guide's places as they are now. They are gathered again only when a winery comes, goes or moves. */
export function followGuide(published: PublishedWineries): () => Promise<GuidePlaces> {
  const gathering = new Mutex();
  let last: { version: number; wineries: Map<string, Whereabouts>; places: GuidePlaces } | undefined;

  return () =>
    gathering.runExclusive(async () => {
      const gazetteer = await loadGazetteer();
      const { version } = published;
      if (last?.version === version) return last.places;

      const wineries = new Map(published.all().map(({ id, winery }) => [id, winery]));
      const before = last?.wineries;
      const unmoved =
        before?.size === wineries.size &&
        [...wineries].every(([id, now]) =>
          WHEREABOUTS.every((field) => before.get(id)?.[field] === now[field]),
        );
      const places = last && unmoved ? last.places : await GuidePlaces.of(gazetteer, [...wineries.values()]);
      last = { version, wineries, places };
      return places;
    });
}
