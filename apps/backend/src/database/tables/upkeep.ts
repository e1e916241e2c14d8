export interface UpkeepTables {
  invites: { tokenHash: string; wineryId: string; email: string; expiresAt: string };
  staff: { userId: string; wineryId: string };
}
