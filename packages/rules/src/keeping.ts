import type { ReportReceipt, UserProfile, WineryStatus } from '@winery-guide/schemas';
import { isAdmin, manages, type Caller } from './roles';

export const HIDDEN_WINERY = 'An administrator has hidden this winery.';
export const LAST_ADMIN = 'This is the only administrator. Name another first.';

/** A hidden winery is the administrator's to restore or delete, or its staff could publish it afresh. */
export function decidesFateOf(caller: Caller, status: WineryStatus): boolean {
  return status !== 'hidden' || isAdmin(caller);
}

/** A reported message may be the winery's own, so its staff neither see nor dismiss the report. */
export function handlesReport(caller: Caller, { wineryId, messageId }: ReportReceipt): boolean {
  return messageId ? isAdmin(caller) : manages(caller, wineryId);
}

/** The role of someone who is not an administrator. */
export function ordinaryRole(wineryIds: string[]): UserProfile['role'] {
  return wineryIds.length > 0 ? 'staff' : 'visitor';
}

interface WineryVersions {
  /** The profile's. */
  updatedAt: string;
  photosUpdatedAt?: string | null;
}

/** The `updatedAt` that editors load, which changes with the profile and with the photos. */
export function wineryVersion({ updatedAt, photosUpdatedAt }: WineryVersions): string {
  return photosUpdatedAt && photosUpdatedAt > updatedAt ? photosUpdatedAt : updatedAt;
}

/** What an edit must have seen. One that leaves the photos out cannot undo a change to them. */
export function versionUnderEdit(
  stored: WineryVersions,
  edit: { photoIds?: string[] | null },
): { updatedAt: string } {
  return { updatedAt: edit.photoIds ? wineryVersion(stored) : stored.updatedAt };
}

/** A photo goes last, or stays where it is, unless it is to come first. */
export function withPhoto(photoIds: string[], id: string, first: boolean): string[] {
  return [...new Set(first ? [id, ...photoIds] : [...photoIds, id])];
}
