import type { UserProfile } from '@winery-guide/schemas';

type AuthInstant = string | Date;

export interface UserRow {
  id: string;
  email: string;
  /** The display name, or empty. */
  name: string;
  birthDate: string | null;
  role: UserProfile['role'];
  /** Never set for an administrator. */
  suspendedAt: string | null;
  createdAt: AuthInstant;
}

export interface AccountTables {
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
}
