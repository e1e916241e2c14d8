import { openAuthentication, type Authentication } from './auth/authentication';
import { Catalog } from './catalog/catalog';
import { engineOf, openDatabase } from './database/open';
import { openGeocoder, type Geocoder } from './geocoding';
import { openLog, type Log } from './log';
import { openMailer, type Mailer } from './mail';
import { Roads } from './roads/roads';
import type { Database } from './database/tables';
import { readSettings, type Settings } from './settings';
import { MapTiles } from './tiles/map-tiles';

export interface Services {
  settings: Settings;
  log: Log;
  db: Database;
  auth: Authentication;
  geocoder: Geocoder;
  roads: Roads;
  tiles: MapTiles;
  mailer: Mailer;
  /** Empty until `catalog.follow()`, which `serve` calls. */
  catalog: Catalog;
  /** Where links point: PUBLIC_URL, or else the loopback address that `serve` listens on. */
  publicUrl: string;
  /** Runs work that no request waits for. `close` does wait for it. */
  inBackground(work: () => Promise<unknown>): void;
  close(): Promise<void>;
}

/** Opens and migrates the database, and readies all that commands and routes work with. */
export async function openServices(
  settings: Settings = readSettings(),
  log: Log = openLog(settings.LOG_LEVEL),
): Promise<Services> {
  const db = await openDatabase(settings);
  const catalog = new Catalog(db, log);
  const roads = new Roads(db);
  const tiles = new MapTiles(db);
  const running = new Set<Promise<unknown>>();
  return {
    settings,
    log,
    db,
    catalog,
    roads,
    tiles,
    auth: await openAuthentication(db, engineOf(settings)),
    geocoder: openGeocoder({
      db,
      published: catalog.published,
      nominatimUrl: settings.GEOCODER_URL,
      onNominatimFailure: (fault) => log.warn({ fault }, 'GEOCODER_URL gave no answer'),
    }),
    mailer: openMailer(settings, log),
    publicUrl: settings.PUBLIC_URL ?? `http://127.0.0.1:${settings.PORT}`,
    inBackground(work) {
      const task: Promise<unknown> = work()
        .catch((fault: unknown) => log.error({ fault }, 'Background work failed'))
        .finally(() => running.delete(task));
      running.add(task);
    },
    async close() {
      await Promise.all([catalog.stop(), ...running]);
      await Promise.all([roads.close(), tiles.close()]);
      await db.destroy();
    },
  };
}
