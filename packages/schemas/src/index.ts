// Values are named, so that the app builds a module's schemas only when it first uses one of them.
export {
  registrationSchema,
  credentialsSchema,
  emailOnlySchema,
  passwordResetSchema,
  profileSchema,
  sessionSchema,
  resetRequestResultSchema,
} from './account';
export type * from './account';
export { favoriteSchema } from './favorite';
export type * from './favorite';
export { dayHoursSchema, weekSchema, seasonSchema, scheduleSchema, openingSchema } from './hours';
export type * from './hours';
export { LIMITS } from './limits';
export { managedQuerySchema, managedWinerySchema, bulkPublishSchema } from './managed';
export type * from './managed';
export {
  DELETED_USER,
  threadInputSchema,
  threadSchema,
  messageInputSchema,
  messageSchema,
  conversationSchema,
} from './messages';
export type * from './messages';
export { MINUTES_A_DAY, minutesOf, minutesUntil } from './minutes';
export { memberSchema, inviteInputSchema, inviteAcceptanceSchema, issuedLinkSchema } from './people';
export type * from './people';
export { photoInputSchema, photoSchema } from './photo';
export type * from './photo';
export { pinSetSchema } from './pins';
export type * from './pins';
export { placeSchema, geocodeResultSchema, nearestTownSchema } from './place';
export type * from './place';
export {
  text,
  requiredText,
  listOf,
  pageOf,
  identifier,
  calendarDate,
  instant,
  timeZoneName,
  emailAddress,
  latitude,
  longitude,
  cents,
  pointSchema,
  loadedVersion,
  retryKey,
  errorSchema,
  faultsByField,
} from './primitives';
export type * from './primitives';
export { wineryQuerySchema } from './queries';
export type * from './queries';
export {
  WINE_KINDS,
  sectionSchemas,
  SECTIONS,
  sectionLimit,
  versionSchema,
  retrySchema,
  recordStampSchema,
  recordSchema,
} from './sections';
export type * from './sections';
export { trailInputSchema, stopNoteSchema, trailListingSchema, trailSchema } from './trail';
export type * from './trail';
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
