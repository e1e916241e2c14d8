export const RESET_LINK_SPENT = 'This link has expired or was already used. Ask for a new one.';

/** The last administrator cannot be removed, so a guide always has one who can sign in. */
export const ADMIN_NOT_SUSPENDED = 'An administrator cannot be suspended. Remove them as one first.';

export function suspensionNotice(contactEmail: string | null): string {
  const appeal = contactEmail ? ` To ask about it, write to ${contactEmail}.` : '';
  return `An administrator of this guide has suspended your account.${appeal}`;
}
