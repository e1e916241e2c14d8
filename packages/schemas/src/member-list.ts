import * as z from 'zod';

export const MEMBER_LIST_LIMITS = {
  uploadBytes: 10 * 1024 * 1024,
  rows: 50_000,
  columns: 256,
} as const;

/** A column a day, Sunday first. */
export const DAY_FIELDS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;
export type DayField = (typeof DAY_FIELDS)[number];

/** What a column of a member list may hold. */
export const listFieldSchema = z.enum([
  ...(['name', 'description', 'tags', 'phone', 'website', 'email'] as const),
  ...(['address', 'address2', 'town', 'state', 'postalCode', 'country'] as const),
  ...(['lat', 'lng', 'coordinates', 'approximate'] as const),
  ...(['room', 'fee', 'currency', 'feeNote'] as const),
  ...(['hours', 'periodHours', 'days', 'closedDays', 'season', 'open', 'close', 'hoursNote'] as const),
  ...DAY_FIELDS.flatMap((day) => [day, `${day}Open`, `${day}Close`] as const),
  ...(['visits', 'appointment', 'walkIns', 'noTastings'] as const),
  ...(['status', 'exactHours', 'guideReference', 'ignore'] as const),
]);
export type ListField = z.infer<typeof listFieldSchema>;

export const LIST_TOO_LARGE = `A member list can be at most ${MEMBER_LIST_LIMITS.uploadBytes / 2 ** 20} MB. Split it in parts.`;

export const listChoicesSchema = z.object({
  /** What columns hold, by heading, where that is not what they would be taken for. */
  columns: z.record(z.string(), listFieldSchema).optional(),
  publish: z.boolean().optional(),
  /** Also applies changed cells to wineries that are in the guide. */
  update: z.boolean().optional(),
  dryRun: z.boolean().optional(),
});
export type ListChoices = z.infer<typeof listChoicesSchema>;

export const listUploadSchema = listChoicesSchema.extend({
  /** A CSV or xlsx file, in base64. */
  data: z.string('Choose a file').max(4 * Math.ceil(MEMBER_LIST_LIMITS.uploadBytes / 3), LIST_TOO_LARGE),
});
export type ListUpload = z.infer<typeof listUploadSchema>;

export const listColumnSchema = z.object({
  /** No two are alike: a blank one reads "Column D", and a second "Open" reads "Open (2)". */
  heading: z.string(),
  field: listFieldSchema,
  /** How the field was found. An `unsure` column is not understood, and holds hours back. */
  basis: z.enum(['heading', 'content', 'choice', 'none', 'unsure']),
  samples: z.array(z.string()),
});
export type ListColumn = z.infer<typeof listColumnSchema>;

export const listRemarkSchema = z.object({
  /** `changed` is a cell that an update applies, and `kept` one where staff's own edit stands. */
  topic: z.enum(['skipped', 'hours', 'cell', 'draft', 'changed', 'kept']),
  text: z.string(),
});
export type ListRemark = z.infer<typeof listRemarkSchema>;

export const listRowSchema = z.object({
  line: z.int(),
  name: z.string(),
  town: z.string(),
  /** A row that `differs` would be `updated` by an update. */
  outcome: z.enum(['added', 'updated', 'differs', 'unchanged', 'deleted', 'skipped']),
  /** Each room's hours, as the row has them and as they were read, a clause to a line. */
  hours: z.array(z.object({ room: z.string(), written: z.string(), read: z.array(z.string()) })),
  approximate: z.boolean(),
  remarks: z.array(listRemarkSchema),
});
export type ListRow = z.infer<typeof listRowSchema>;

export const listReportSchema = z.object({
  columns: z.array(listColumnSchema),
  /** Why no row can be read until a column is mapped. Only a dry run answers with this; otherwise it is a 422. */
  problem: z.string().optional(),
  /** What holds for the file as a whole. */
  notices: z.array(z.string()),
  rows: z.array(listRowSchema),
});
export type ListReport = z.infer<typeof listReportSchema>;

export const listFormatSchema = z.enum(['csv', 'xlsx'], 'Choose csv or xlsx');
export type ListFormat = z.infer<typeof listFormatSchema>;

export const listDownloadSchema = z.object({ wineries: z.int(), data: z.string() });
/** The file is in base64. */
export type ListDownload = z.infer<typeof listDownloadSchema>;
