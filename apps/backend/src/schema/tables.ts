import type { Section, UserProfile } from '@winery-guide/schemas';
import type { Kysely } from 'kysely';

// Instants are ISO 8601 text in UTC, flags are 0 or 1, and lists are JSON text, so that SQLite and
// PostgreSQL give back the same values. Better Auth's own tables follow its types instead.
export type Flag = 0 | 1;
type AuthInstant = string | Date;

export interface UserRow {
  id: string;
  email: string;
  /** The display name, or empty. */
  name: string;
  birthDate: string | null;
  role: UserProfile['role'];
  createdAt: AuthInstant;
}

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

/** Belongs to a winery, to a thread, or as yet only to its owner. */
export interface PhotoRow {
  id: string;
  ownerId: string | null;
  wineryId: string | null;
  threadId: string | null;
  position: number;
  hidden: Flag;
  width: number;
  height: number;
  createdAt: string;
  jpeg: Buffer;
}

export interface ThreadRow {
  id: string;
  userId: string | null;
  wineryId: string;
  lastMessageAt: string;
  unreadForStaff: Flag;
  unreadForUser: Flag;
}

export interface MessageRow {
  id: string;
  threadId: string;
  senderId: string | null;
  side: 'visitor' | 'winery';
  body: string;
  photoId: string | null;
  clientId: string | null;
  hidden: Flag;
  sentAt: string;
}

export interface Tables {
  /** One row. */
  guide: { id: number; revision: number; authSecret: string };
  /** The last revision that touched each winery, deleted ones included. */
  wineryChanges: { wineryId: string; revision: number };
  user: UserRow;
  session: { id: string; userId: string; expiresAt: AuthInstant };
  account: {
    id: string;
    accountId: string;
    providerId: string;
    userId: string;
    password: string;
    createdAt: AuthInstant;
    updatedAt: AuthInstant;
  };
  passwordResets: { tokenHash: string; userId: string; expiresAt: string };
  invites: { tokenHash: string; wineryId: string; email: string; expiresAt: string };
  staff: { userId: string; wineryId: string };
  wineries: WineryRow;
  records: RecordRow;
  trails: TrailRow;
  stops: { trailId: string; wineryId: string; position: number; offeringNote: string };
  favorites: { userId: string; wineryId: string; createdAt: string };
  photos: PhotoRow;
  threads: ThreadRow;
  messages: MessageRow;
}

export type Database = Kysely<Tables>;

export function flag(value: boolean): Flag {
  return value ? 1 : 0;
}
