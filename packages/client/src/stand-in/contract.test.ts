import { StandInGuide } from '.';
import { WATKINS_GLEN } from '../testing';
import { describeContract } from '../testing/contract';

describeContract(async ({ email, password }) => {
  const guide = new StandInGuide();
  guide.addAdmin(email, password);
  guide.addPlace('Watkins Glen', { ...WATKINS_GLEN, label: 'Watkins Glen, NY', precision: 'town' });
  return { connect: (token) => guide.connect({ token: () => token }) };
});
