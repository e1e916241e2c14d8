import type { Section, SectionInput, SectionRecord } from '@winery-guide/schemas';
import { api } from '@/stores/api';

interface SectionWrites {
  create(input: SectionInput): Promise<SectionRecord>;
  update(id: string, input: SectionInput): Promise<SectionRecord>;
  remove(id: string): Promise<void>;
  setHidden(id: string, hidden: boolean): Promise<void>;
}

/** A section's records are read with their winery. */
export function sectionWrites(wineryId: string, section: Section): SectionWrites {
  return {
    create: (input) => api().sections.create(wineryId, section, input),
    update: (id, input) => api().sections.update(wineryId, section, id, input),
    remove: (id) => api().sections.remove(wineryId, section, id),
    setHidden: (id, hidden) => api().sections.setHidden(wineryId, section, id, hidden),
  };
}
