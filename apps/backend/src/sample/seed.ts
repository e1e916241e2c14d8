import { DAY_MS, localDate } from '@winery-guide/rules';
import {
  SECTIONS,
  sectionSchemas,
  trailInputSchema,
  wineryInputSchema,
  type UserProfile,
} from '@winery-guide/schemas';
import { createTrail } from '../controllers/trails';
import { addWineries, type NewWinery } from '../database/winery-rows';
import type { Services } from '../services';
import { SAMPLE_TRAILS, SAMPLE_WINERIES } from './guide';
import { SAMPLE_ZONE, sampleProfile, sampleSections } from './records';
import type { SampleWinery } from './shorthand';

function newWinery(winery: SampleWinery, index: number): NewWinery {
  const sections = sampleSections(winery, localDate(SAMPLE_ZONE, Date.now()));
  const parsed = SECTIONS.map((section) => [
    section,
    sectionSchemas[section].array().parse(sections[section]),
  ]);
  return {
    ...wineryInputSchema.parse(sampleProfile(winery, index)),
    ...Object.fromEntries(parsed),
    approximate: false,
    timezone: SAMPLE_ZONE,
    status: 'published',
    // A few are left for the administrator's list of what needs attention.
    hoursConfirmedAt: index % 10 === 9 ? null : new Date(Date.now() - index * DAY_MS).toISOString(),
  };
}

export async function addSampleGuide(services: Services, admin: UserProfile): Promise<void> {
  const ids = await addWineries(services, SAMPLE_WINERIES.map(newWinery));
  for (const { name, about, stops } of SAMPLE_TRAILS) {
    const trail = trailInputSchema.parse({
      name,
      description: `${about} This trail and its wineries are fictional.`,
      status: 'published',
      stops: stops.map(([winery, offeringNote]) => ({
        wineryId: ids[SAMPLE_WINERIES.indexOf(winery)],
        offeringNote,
      })),
    });
    await createTrail(services, admin, trail);
  }
}
