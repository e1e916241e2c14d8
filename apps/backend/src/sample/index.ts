import type { Credentials } from '@winery-guide/schemas';
import type { Services } from '../services';
import { sampleAdmin, sampleStaff, sampleVisitor } from './accounts';
import { renewSampleDates } from './renew';
import { addSampleGuide } from './seed';

export type SampleSignIns = Record<'Administrator' | 'Staff' | 'Visitor', Credentials>;

/** Fills an empty guide with the sample, or renews its dates. The passwords are new each time. */
export async function prepareSample(services: Services): Promise<SampleSignIns> {
  const admin = await sampleAdmin(services);
  const filled = await services.db.selectFrom('wineries').select('id').limit(1).executeTakeFirst();
  if (filled) await renewSampleDates(services);
  else await addSampleGuide(services, admin.profile);
  return {
    Administrator: admin.signIn,
    Staff: await sampleStaff(services),
    Visitor: await sampleVisitor(services),
  };
}
