import type { AccountCalls } from './calls/account';
import type { AuthCalls } from './calls/auth';
import type { FavoriteCalls } from './calls/favorites';
import type { HoursCalls } from './calls/hours';
import type { MemberListCalls } from './calls/member-lists';
import type { DriveCalls } from './calls/drives';
import type { ReportCalls } from './calls/reports';
import type { GuideCalls } from './calls/guide';
import type { PeopleCalls } from './calls/people';
import type { PhotoCalls } from './calls/photos';
import type { PlaceCalls } from './calls/places';
import type { SectionCalls } from './calls/sections';
import type { ThreadCalls } from './calls/threads';
import type { TrailCalls } from './calls/trails';
import type { WineryCalls } from './calls/wineries';

export type { StatusChange } from './calls/wineries';

/** Everything the app asks of the server. A call that fails throws an `ApiError`. */
export interface ApiClient {
  auth: AuthCalls;
  account: AccountCalls;
  wineries: WineryCalls;
  sections: SectionCalls;
  trails: TrailCalls;
  places: PlaceCalls;
  favorites: FavoriteCalls;
  threads: ThreadCalls;
  photos: PhotoCalls;
  hours: HoursCalls;
  memberLists: MemberListCalls;
  drives: DriveCalls;
  reports: ReportCalls;
  guide: GuideCalls;
  people: PeopleCalls;
}
