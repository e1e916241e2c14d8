import type { Section, SectionInput, SectionRecord } from '@winery-guide/schemas';
import type { Send } from '../transport';
import { hiding, path } from './path';

export interface SectionCalls {
  create<S extends Section>(wineryId: string, section: S, input: SectionInput<S>): Promise<SectionRecord<S>>;
  update<S extends Section>(
    wineryId: string,
    section: S,
    id: string,
    input: SectionInput<S>,
  ): Promise<SectionRecord<S>>;
  remove(wineryId: string, section: Section, id: string): Promise<void>;
  setHidden(wineryId: string, section: Section, id: string, hidden: boolean): Promise<void>;
}

export const sectionCalls = (send: Send): SectionCalls => ({
  create: (wineryId, section, data) => send('POST', path`/wineries/${wineryId}/${section}`, { data }),
  update: (wineryId, section, id, data) =>
    send('PUT', path`/wineries/${wineryId}/${section}/${id}`, { data }),
  remove: (wineryId, section, id) => send('DELETE', path`/wineries/${wineryId}/${section}/${id}`),
  setHidden: (wineryId, section, id, hidden) =>
    send('POST', path`/wineries/${wineryId}/${section}/${id}/${hiding(hidden)}`),
});
