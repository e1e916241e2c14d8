import { basename } from 'node:path';
import { placeApproximatePins } from '../controllers/pin-placement';
import { write } from '../database/write';
import { showProgress, type Progress } from '../import/progress';
import { Extract } from '../roads/region/extract';
import { readExtract } from '../roads/region/read-extract';
import { storeRegion } from '../roads/region/store';
import { CLOSE_KM } from '../roads/region/survey';
import { STREET_LAYERS, type Layer } from '../roads/tiles/features';
import { openServices, type Services } from '../services';

/** Gives the lines of its report. Nothing is written until the whole file has been read. */
export async function addRegion(
  services: Services,
  file: string,
  progress: Progress = () => {},
): Promise<string[]> {
  const wineries = await services.db.selectFrom('wineries').select(['lat', 'lng']).execute();
  if (wineries.length === 0)
    throw new Error('The guide has no wineries, and only what lies around them is kept. Add them first.');

  const region = await readExtract(new Extract(file, progress), wineries);
  if (region.footprint.samples().length === 0)
    throw new Error(
      `${file} has no roads within ${CLOSE_KM} km of the guide's wineries. Is it of the right place?`,
    );
  const replaced = await write(services, ({ db }) => storeRegion(db, basename(file), region, wineries));
  const { exact, onStreet } = await placeApproximatePins(services);

  const countOf = (...layers: Layer[]): number =>
    region.tiles.reduce((total, { layer, count }) => total + (layers.includes(layer) ? count : 0), 0);
  const covered = wineries.filter((winery) => region.footprint.touches(winery));
  return [
    `Wineries in this region: ${covered.length} of ${wineries.length}`,
    `Stretches of road: ${countOf(...STREET_LAYERS)}`,
    `House numbers: ${countOf('houses')}`,
    `Lakes, ponds and rivers: ${countOf('water')}`,
    `Approximate pins moved: ${exact} to their doors, ${onStreet} to their streets`,
    ...replaced.map((name) => `It replaces the earlier ${name}.`),
  ];
}

export async function regionCommand(file: string): Promise<void> {
  const services = await openServices();
  try {
    console.log((await addRegion(services, file, showProgress(process.stderr))).join('\n'));
  } finally {
    await services.close();
  }
}
