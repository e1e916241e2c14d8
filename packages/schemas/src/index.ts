// Values are named, so that the app builds a module's schemas only when it first uses one of them.
export {
  registrationSchema,
  accountInputSchema,
  credentialsSchema,
  emailOnlySchema,
  resetLinkSchema,
  resetStandingSchema,
  passwordResetSchema,
  profileSchema,
  sessionSchema,
  resetRequestResultSchema,
} from './account';
export type * from './account';
export { START_ID, drivesQuerySchema, drivesSchema } from './drives';
export type * from './drives';
export { favoriteSchema } from './favorite';
export type * from './favorite';
export { guideSchema } from './guide';
export type * from './guide';
export {
  HOURS_LIMITS,
  hoursSchema,
  scheduleSchema,
  earlyClosingSchema,
  writtenHoursSchema,
  hoursAsReadSchema,
} from './hours';
export type * from './hours';
export { LIMITS } from './limits';
export {
  managedQuerySchema,
  managedWinerySchema,
  managedCountsSchema,
  photoPlacingSchema,
  TOO_MANY_PHOTOS,
  bulkPublishSchema,
} from './managed';
export type * from './managed';
export { tileIndexSchema, tileQuerySchema } from './map-tiles';
export type * from './map-tiles';
export {
  MEMBER_LIST_LIMITS,
  DAY_FIELDS,
  listFieldSchema,
  LIST_TOO_LARGE,
  listUploadSchema,
  listReportSchema,
  listFormatSchema,
  listDownloadSchema,
} from './member-list';
export type * from './member-list';
export {
  DELETED_USER,
  threadInputSchema,
  threadQuerySchema,
  threadSchema,
  messageInputSchema,
  messageSchema,
  conversationQuerySchema,
  conversationSchema,
} from './messages';
export type * from './messages';
export { MINUTES_A_DAY, LAST, minutesOf, minutesUntil } from './minutes';
export { NEEDS, NEED_FILTERS, needFilterSchema } from './needs';
export type * from './needs';
export {
  memberSchema,
  WINERIES_PER_INVITE,
  inviteInputSchema,
  inviteAcceptanceSchema,
  pendingInviteSchema,
  inviteStandingSchema,
  contactSchema,
  uninvitedSchema,
  issuedLinkSchema,
} from './people';
export type * from './people';
export { MOST_LOOSE_UPLOADS, TOO_MANY_UPLOADS, photoInputSchema, photoSchema } from './photo';
export type * from './photo';
export { pinSetSchema } from './pins';
export type * from './pins';
export {
  LONGEST_PLACE_NAME,
  MOST_SUGGESTIONS,
  geocodeQuerySchema,
  geocodeResultSchema,
  suggestionQuerySchema,
  placeSuggestionSchema,
  nearestTownSchema,
} from './place';
export type * from './place';
export {
  distinctTexts,
  pageOf,
  calendarDate,
  instant,
  timeZoneName,
  emailAddress,
  cents,
  pointSchema,
  errorSchema,
  faultsByField,
  fieldsIn,
} from './primitives';
export type * from './primitives';
export { wineryQuerySchema } from './queries';
export type * from './queries';
export { reminderChoicesSchema, REMINDER_KINDS, EVERY_REMINDER, reminderSettingsSchema } from './reminders';
export type * from './reminders';
export {
  MOST_OPEN_REPORTS,
  REPORTED_ENOUGH,
  LONGEST_REASON,
  reportInputSchema,
  reportReceiptSchema,
  reportSchema,
  reportQuerySchema,
} from './report';
export type * from './report';
export {
  WINE_KINDS,
  sectionSchemas,
  SECTIONS,
  sectionLimit,
  versionSchema,
  retrySchema,
  recordSchema,
  bySection,
  defaultsOf,
} from './sections';
export type * from './sections';
export { trailInputSchema, stopNoteSchema, trailQuerySchema, trailListingSchema, trailSchema } from './trail';
export type * from './trail';
export { UNNAMED_GUIDE } from './unnamed-guide';
export {
  SUGGESTED_TAGS,
  wineryInputSchema,
  wineryStatusSchema,
  winerySchema,
  wineryDetailSchema,
  winerySummarySchema,
  wineryListingSchema,
} from './winery';
export type * from './winery';
export { MOST_LISTED_DATES, yearlyDaySchema, holidaySchema, countryHolidaysSchema } from './yearly-day';
export type * from './yearly-day';
