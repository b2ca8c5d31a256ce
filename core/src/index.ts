// A named re-export loads its module at first use, so the app builds only the schemas that it needs.
export {
  type About,
  aboutSchema,
  type Account,
  accountSchema,
  type AccountStatus,
  accountStatusSchema,
  type Device,
  deviceSchema,
  type Entitlement,
  entitlementSchema,
  receiptSchema,
} from './api/account';
export {
  type Alert,
  type AlertsPage,
  alertsPageSchema,
  type AlertsQuery,
  alertsQuerySchema,
  type MarkAlertsRead,
  markAlertsReadSchema,
  type Reminder,
  type ReminderKind,
  reminderKindSchema,
  type RemindersQuery,
  remindersQuerySchema,
  remindersSchema,
  type ReminderStatus,
  type ScheduledReminder,
  scheduledReminderSchema,
} from './api/alerts';
export {
  type AppleSignIn,
  appleSignInSchema,
  CODE_LIFETIME_MINUTES,
  emailSignInSchema,
  mailedCodeSchema,
  mailedLinkSchema,
  type MailedProof,
  type Session,
  sessionSchema,
  SIGN_IN_CODE_LENGTH,
  type SignInOptions,
  tokenSchema,
  type VerifySignIn,
  verifySignInSchema,
} from './api/auth';
export {
  type Calendar,
  type CalendarEntry,
  type CalendarEntryType,
  calendarSchema,
  calendarSubscriptionSchema,
} from './api/calendar';
export {
  type Contribution,
  contributionSchema,
  type Filmography,
  type FilmographyItem,
  filmographyQuerySchema,
  filmographySchema,
  type FilmStatus,
  type FilmSummary,
  filmSummarySchema,
  type ListedRelease,
  listedReleaseSchema,
  type LocalTime,
  localTimeSchema,
  type MinorCreditKind,
  type OfferKind,
  offerKindSchema,
  type PersonDetail,
  personDetailSchema,
  personQuerySchema,
  type PersonSummary,
  personSummarySchema,
  type ReleaseType,
  releaseTypeSchema,
  type Role,
  roleSchema,
  type StudioDetail,
  studioDetailSchema,
  type StudioSummary,
  studioSummarySchema,
  type TargetType,
  targetTypeSchema,
} from './api/catalogue';
export {
  ERROR_STATUS_CODES,
  type ErrorBody,
  errorBodySchema,
  type ErrorCode,
} from './api/errors';
export {
  type Feed,
  type FeedItem,
  type FeedNews,
  feedSchema,
  type FilmLink,
  filmLinkSchema,
  hiddenQuerySchema,
} from './api/feed';
export {
  type Credit,
  type DateChange,
  type FilmDetail,
  filmDetailSchema,
  type LocalDate,
  type TicketSale,
  type WatchOffer,
} from './api/film';
export {
  type FilmState,
  filmStateParamsSchema,
  filmStateSchema,
  type FilmStateWrite,
  filmStateWriteSchema,
  type Follow,
  type FollowResult,
  followResultSchema,
  type FollowWrite,
  followWriteSchema,
  type Library,
  librarySchema,
  type TargetKey,
  type UnfollowWrite,
  unfollowWriteSchema,
  type WriteMetadata,
  writeSchema,
} from './api/library';
export {
  catalogueIdSchema,
  countrySchema,
  createTextSchema,
  emailSchema,
  idParamsSchema,
  MAX_ID_LENGTH,
  offsetSchema,
  partialDateSchema,
  timeOfDaySchema,
  timestampSchema,
  timezoneSchema,
} from './api/primitives';
export {
  MAX_QUERY_LENGTH,
  MIN_QUERY_LENGTH,
  type SearchGroup,
  type SearchQuery,
  searchQuerySchema,
  type SearchResults,
  searchResultsSchema,
  type Suggestions,
  suggestionsSchema,
} from './api/search';
export {
  servicesSchema,
  type Settings,
  settingsSchema,
  type SettingsUpdate,
  settingsUpdateSchema,
  type StreamingServices,
} from './api/settings';
export { type SyncStatus, syncStatusSchema } from './api/sync';
export {
  MAX_WATCHLIST_BYTES,
  MAX_WATCHLIST_ROWS,
  WATCHLIST_SIZE_MESSAGE,
  type WatchlistCandidate,
  type WatchlistPreview,
  watchlistPreviewSchema,
  type WatchlistResult,
  watchlistResultSchema,
  type WatchlistRow,
  type WatchlistWrite,
  watchlistWriteSchema,
} from './api/watchlist';
export * from './rules/countries';
export * from './rules/credits';
export * from './rules/dates';
export * from './rules/feed';
export * from './rules/limits';
export * from './rules/release';
export * from './rules/reminders';
export * from './rules/schedule';
export * from './rules/sorting';
export * from './rules/ticketSales';
export * from './text/credits';
export * from './text/dates';
export * from './text/labels';
export * from './text/redaction';
