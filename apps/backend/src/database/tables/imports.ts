export interface ImportTables {
  /** Where to invite a winery's staff. Kept apart from the winery, so that no visitor is sent it. */
  contacts: { wineryId: string; email: string };
}
