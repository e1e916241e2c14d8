import { describeContract } from '@winery-guide/client/contract';
import { makeAdmin } from './controllers/people';
import { startGuide } from './testing/guide';

describeContract(async ({ email, password }) => {
  const guide = await startGuide();
  await makeAdmin(guide.services, email, password);
  return { connect: (token) => guide.client(token ?? undefined), close: guide.stop };
});
