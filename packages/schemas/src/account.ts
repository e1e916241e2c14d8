import * as z from 'zod';
import { calendarDate, emailAddress, requiredText, text } from './primitives';

const newPassword = z.string('Required').min(8, 'At least 8 characters').max(128, 'At most 128 characters');
const displayName = text(80);
export const linkToken = requiredText(200);

export const registrationSchema = z.object({
  email: emailAddress,
  password: newPassword,
  birthDate: calendarDate,
  displayName: displayName.nullish(),
});
export type Registration = z.input<typeof registrationSchema>;

export const accountInputSchema = z.object({ displayName: displayName.nullable() });
export type AccountInput = z.input<typeof accountInputSchema>;

export const credentialsSchema = z.object({
  email: emailAddress,
  password: z.string('Required').min(1, 'Required').max(128, 'At most 128 characters'),
});
export type Credentials = z.input<typeof credentialsSchema>;

export const emailOnlySchema = z.object({ email: emailAddress });

export const resetLinkSchema = z.object({ token: linkToken });

export const resetStandingSchema = z.object({ usable: z.boolean() });
export type ResetStanding = z.infer<typeof resetStandingSchema>;

export const passwordResetSchema = resetLinkSchema.extend({ password: newPassword });
export type PasswordReset = z.input<typeof passwordResetSchema>;

export const profileSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string().nullable(),
  /** Null for an administrator made on the command line. */
  birthDate: z.string().nullable(),
  role: z.enum(['visitor', 'staff', 'admin']),
  wineryIds: z.array(z.string()),
  createdAt: z.string(),
});
export type UserProfile = z.infer<typeof profileSchema>;

export const sessionSchema = z.object({ token: z.string(), user: profileSchema });
export type Session = z.infer<typeof sessionSchema>;

/** `mailAvailable` speaks of the server, never of whether the address has an account. */
export const resetRequestResultSchema = z.object({ mailAvailable: z.boolean() });
export type ResetRequestResult = z.infer<typeof resetRequestResultSchema>;
