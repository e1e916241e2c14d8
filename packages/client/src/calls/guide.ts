import type { Guide, GuideInput } from '@winery-guide/schemas';
import type { Send } from '../transport';

export interface GuideCalls {
  get(): Promise<Guide>;
  update(guide: GuideInput): Promise<Guide>;
}

export const guideCalls = (send: Send): GuideCalls => ({
  get: () => send('GET', '/guide'),
  update: (data) => send('PUT', '/guide', { data }),
});
