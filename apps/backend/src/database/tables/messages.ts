import type { Generated } from 'kysely';
import type { Flag } from './values';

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
  blockedByVisitor: Generated<Flag>;
  blockedByWinery: Generated<Flag>;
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

export interface MessageTables {
  photos: PhotoRow;
  threads: ThreadRow;
  messages: MessageRow;
}
