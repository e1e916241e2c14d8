import * as z from 'zod';

/** Which kinds of mail a member of staff wants. */
export const reminderChoicesSchema = z.object({
  oldHours: z.boolean(),
  holidays: z.boolean(),
  messages: z.boolean(),
});
export type ReminderChoices = z.infer<typeof reminderChoicesSchema>;
export type ReminderKind = keyof ReminderChoices;
export const REMINDER_KINDS = reminderChoicesSchema.keyof().options;

export const EVERY_REMINDER: ReminderChoices = { oldHours: true, holidays: true, messages: true };

export const reminderSettingsSchema = reminderChoicesSchema.extend({ mailAvailable: z.boolean() });
export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;
