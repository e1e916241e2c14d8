import * as z from 'zod';
import { linkToken, profileSchema } from './account';
import { emailAddress, identifier, listOf } from './primitives';

export const memberSchema = profileSchema.pick({ id: true, email: true, displayName: true });
export type Member = z.infer<typeof memberSchema>;

export const inviteInputSchema = z.object({
  email: emailAddress,
  wineryIds: listOf(identifier, 50, 'wineries').min(1, 'Choose a winery'),
});
export type InviteInput = z.input<typeof inviteInputSchema>;

export const inviteAcceptanceSchema = z.object({ token: linkToken });

/** A single-use link. `mailed` is false where the server has no mail, or could not send it. */
export const issuedLinkSchema = z.object({
  token: z.string(),
  link: z.string(),
  expiresAt: z.string(),
  mailed: z.boolean(),
});
export type IssuedLink = z.infer<typeof issuedLinkSchema>;
