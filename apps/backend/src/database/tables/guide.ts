import type { Section } from '@winery-guide/schemas';
import type { Flag } from './values';

export interface WineryRow {
  id: string;
  name: string;
  description: string;
  address: string;
  town: string;
  postalCode: string;
  phone: string | null;
  website: string | null;
  tags: string;
  lat: number;
  lng: number;
  approximate: Flag;
  timezone: string;
  /** Kept while the winery is hidden, so that restoring it brings this back. */
  status: 'draft' | 'published';
  hidden: Flag;
  sortName: string;
  searchText: string;
  /** Set by the importer, which knows a row again by it. Edits leave it alone. */
  importKey: string | null;
  hoursConfirmedAt: string | null;
  /** Photos have a version of their own, so that changing them leaves an open profile form usable. */
  photosUpdatedAt?: string | null;
  /** When someone last made it a draft, unless it has been published since. */
  takenDownAt?: string | null;
  updatedAt: string;
}

export interface RecordRow {
  id: string;
  wineryId: string;
  section: Section;
  position: number;
  /** JSON that fits the section's schema. */
  fields: string;
  hidden: Flag;
  updatedAt: string;
}

export interface TrailRow {
  id: string;
  name: string;
  description: string;
  status: 'draft' | 'published';
  updatedAt: string;
}

export interface GuideTables {
  /** One row. */
  guide: { id: number; revision: number; authSecret: string };
  /** The last revision that touched each winery, deleted ones included. */
  wineryChanges: { wineryId: string; revision: number };
  wineries: WineryRow;
  records: RecordRow;
  trails: TrailRow;
  stops: { trailId: string; wineryId: string; position: number; offeringNote: string };
  favorites: { userId: string; wineryId: string; createdAt: string };
}
