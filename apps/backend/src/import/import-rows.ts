import { insertWineries } from '../database/winery-rows';
import { inBatches } from '../database/batches';
import { write } from '../database/write';
import { loadGazetteer } from '../geocoding/load';
import type { Database } from '../database/tables';
import type { Services } from '../services';
import { identityInKey, type Identity } from './identity';
import { planImport, type Plan } from './plan';
import type { Progress } from './progress';
import type { ImportOptions } from './report';
import type { Row } from './sheet';

/** Each winery as it is now and, if it was imported, as its row had it. */
async function knownWineries(db: Database): Promise<Identity[]> {
  const rows = await db
    .selectFrom('wineries')
    .select(['name', 'address', 'town', 'lat', 'lng', 'approximate', 'importKey'])
    .execute();
  return rows.flatMap(({ importKey, approximate, ...winery }) => [
    { ...winery, approximate: approximate === 1 },
    ...(importKey ? [identityInKey(importKey)] : []),
  ]);
}

async function countImported(db: Database): Promise<number> {
  const { count } = await db
    .selectFrom('wineries')
    .select(({ fn }) => fn.count('importKey').as('count'))
    .executeTakeFirstOrThrow();
  return Number(count);
}

/** Adds the rows that are new to the guide in one transaction, and changes nothing that is there. */
export async function importRows(
  services: Services,
  rows: Row[],
  options: ImportOptions,
  progress: Progress,
): Promise<Plan> {
  const importedBefore = await countImported(services.db);
  const atlas = { gazetteer: await loadGazetteer(), geocoder: services.geocoder };
  // Geocoding may take minutes, so the plan is made before staff have to wait for the transaction.
  const plan = await planImport(rows, await knownWineries(services.db), atlas, progress);
  if (options.dryRun || plan.wineries.length === 0) return plan;

  const status = options.publish ? 'published' : 'draft';
  const written = await write(services, async (writing) => {
    // Another import finished meanwhile, perhaps of the same file.
    if ((await countImported(writing.db)) !== importedBefore) return false;
    let saved = 0;
    for (const batch of inBatches(plan.wineries)) {
      await insertWineries(
        writing,
        batch.map((winery) => ({ ...winery, status })),
      );
      progress('Saving', (saved += batch.length), plan.wineries.length);
    }
    return true;
  });
  return written ? plan : importRows(services, rows, options, progress);
}
