import type { ListChoices, ListReport } from '@winery-guide/schemas';
import { inBatches } from '../database/batches';
import { currentRevision } from '../database/outage';
import type { Database } from '../database/tables';
import { write } from '../database/write';
import { loadGazetteer } from '../geocoding/load';
import type { Services } from '../services';
import { knownWineries, type KnownWinery } from './known';
import { planImport, type Plan } from './plan';
import type { Progress } from './progress';
import { saveAdditions, saveUpdates } from './save';
import type { Sheet } from './sheet';
import { loadStored } from './update/stored';

/** Whether a winery was added since the plan was begun, as by another import, or one that it changes was edited. */
async function isOvertaken(db: Database, since: number, known: KnownWinery[], plan: Plan): Promise<boolean> {
  const changes = await db
    .selectFrom('wineryChanges')
    .select('wineryId')
    .where('revision', '>', since)
    .execute();
  const unconcerned = new Set(known.map(({ id }) => id));
  for (const { profile } of plan.updates) unconcerned.delete(profile.merged.id);
  return changes.some(({ wineryId }) => !unconcerned.has(wineryId));
}

async function carryOut(
  services: Services,
  sheet: Sheet,
  choices: ListChoices,
  progress: Progress,
): Promise<Plan> {
  const { db, geocoder } = services;
  const revision = await currentRevision(db);
  const known = await knownWineries(db);
  const guide = { known, geocoder, gazetteer: await loadGazetteer(), load: loadStored.bind(null, db) };
  // Geocoding may take minutes, so the plan is made before staff have to wait for the transaction.
  const plan = await planImport(sheet, guide, choices.update ?? false, progress);
  const total = plan.additions.length + plan.updates.length;
  if (choices.dryRun || total === 0) return plan;

  const written = await write(services, async (writing) => {
    if (await isOvertaken(writing.db, revision, known, plan)) return false;
    let saved = 0;
    for (const batch of inBatches(plan.additions)) {
      await saveAdditions(writing, batch, choices.publish ?? false);
      progress('Saving', (saved += batch.length), total);
    }
    for (const batch of inBatches(plan.updates)) {
      await saveUpdates(writing, batch);
      progress('Saving', (saved += batch.length), total);
    }
    return true;
  });
  return written ? plan : carryOut(services, sheet, choices, progress);
}

/** Imports a sheet in one transaction, for the command and the console alike. */
export async function importList(
  services: Services,
  sheet: Sheet,
  choices: ListChoices,
  progress: Progress = () => {},
): Promise<ListReport> {
  const { columns, problem } = sheet;
  const rows = problem ? [] : (await carryOut(services, sheet, choices, progress)).rows;
  const dayless = new Set(
    sheet.rows.flatMap(({ line, hours }) => (hours.dayless && !hours.doubt ? line : [])),
  );
  const everyDay = rows.filter(({ line, hours }) => dayless.has(line) && hours[0]?.read.length).length;
  const notices = sheet.notices.concat(
    everyDay > 0 ? `Rows whose times name no days, and are taken for every day: ${everyDay}.` : [],
  );
  return {
    columns,
    problem,
    notices,
    rows,
  };
}
