import * as z from 'zod';
import { linkToken, profileSchema } from './account';
import { emailAddress, identifier, listOf } from './primitives';

export const memberSchema = profileSchema.pick({ id: true, email: true, displayName: true });
export type Member = z.infer<typeof memberSchema>;

export const WINERIES_PER_INVITE = 50;

export const inviteInputSchema = z.object({
  email: emailAddress,
  wineryIds: listOf(identifier, WINERIES_PER_INVITE, 'wineries').min(1, 'Choose a winery'),
});
export type InviteInput = z.input<typeof inviteInputSchema>;

export const inviteAcceptanceSchema = z.object({ token: linkToken });

const invitedWinery = z.object({ id: z.string(), name: z.string() });

export const pendingInviteSchema = z.object({
  id: z.string(),
  email: z.string(),
  wineries: z.array(invitedWinery),
  expiresAt: z.string(),
  mailed: z.boolean(),
});
export type PendingInvite = z.infer<typeof pendingInviteSchema>;

/** What a link is good for. A lapsed one has expired, or was withdrawn or replaced. */
export const inviteStandingSchema = z.object({
  state: z.enum(['pending', 'used', 'lapsed']),
  /** Empty unless it is pending. */
  wineries: z.array(invitedWinery),
});
export type InviteStanding = z.infer<typeof inviteStandingSchema>;

/** Where to invite a winery's staff. */
export const contactSchema = z.object({ email: emailAddress.nullable().default(null) });
export type Contact = z.infer<typeof contactSchema>;

export const uninvitedSchema = invitedWinery.extend(contactSchema.shape);
export type Uninvited = z.infer<typeof uninvitedSchema>;

/** A single-use link. `mailed` is false where the server has no mail, or could not send it. */
export const issuedLinkSchema = z.object({
  token: z.string(),
  link: z.string(),
  expiresAt: z.string(),
  mailed: z.boolean(),
});
export type IssuedLink = z.infer<typeof issuedLinkSchema>;
