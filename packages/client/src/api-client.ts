import type {
  BulkPublish,
  Conversation,
  Credentials,
  Favorite,
  GeocodeResult,
  InviteInput,
  IssuedLink,
  ManagedQuery,
  ManagedWinery,
  Member,
  Message,
  MessageInput,
  NearestTown,
  Page,
  PasswordReset,
  Photo,
  PinSet,
  Point,
  Registration,
  ResetRequestResult,
  Section,
  SectionInput,
  SectionRecord,
  Session,
  Thread,
  Trail,
  TrailInput,
  TrailListing,
  UserProfile,
  Winery,
  WineryDetail,
  WineryInput,
  WineryListing,
  WineryQuery,
} from '@winery-guide/schemas';

export type StatusChange = 'publish' | 'unpublish' | 'hide' | 'unhide';

/** Everything the app asks of the server. A call that fails throws an `ApiError`. */
export interface ApiClient {
  auth: {
    register(registration: Registration): Promise<Session>;
    login(credentials: Credentials): Promise<Session>;
    logout(): Promise<void>;
    requestReset(email: string): Promise<ResetRequestResult>;
    reset(reset: PasswordReset): Promise<void>;
  };
  account: {
    get(): Promise<UserProfile>;
    remove(): Promise<void>;
  };
  wineries: {
    list(query?: WineryQuery): Promise<Page<WineryListing>>;
    get(id: string, at?: string): Promise<WineryDetail>;
    pins(): Promise<PinSet>;
    /** The caller's own wineries, drafts included; for an administrator, all. */
    managed(query?: ManagedQuery): Promise<Page<ManagedWinery>>;
    create(input: WineryInput): Promise<Winery>;
    update(id: string, input: WineryInput): Promise<Winery>;
    remove(id: string): Promise<void>;
    changeStatus(id: string, change: StatusChange): Promise<Winery>;
    publishMany(selection: BulkPublish): Promise<{ published: number }>;
  };
  sections: {
    create<S extends Section>(
      wineryId: string,
      section: S,
      input: SectionInput<S>,
    ): Promise<SectionRecord<S>>;
    update<S extends Section>(
      wineryId: string,
      section: S,
      id: string,
      input: SectionInput<S>,
    ): Promise<SectionRecord<S>>;
    remove(wineryId: string, section: Section, id: string): Promise<void>;
    setHidden(wineryId: string, section: Section, id: string, hidden: boolean): Promise<void>;
  };
  trails: {
    /** An administrator also gets drafts, and stops that visitors cannot see. */
    list(query?: { wineryId?: string }): Promise<Page<TrailListing>>;
    get(id: string): Promise<Trail>;
    create(input: TrailInput): Promise<Trail>;
    update(id: string, input: TrailInput): Promise<Trail>;
    remove(id: string): Promise<void>;
    setStopNote(id: string, wineryId: string, offeringNote: string): Promise<Trail>;
  };
  places: {
    geocode(query: string): Promise<GeocodeResult>;
    /** 404 when the guide has no published winery. */
    nearestTown(from: Point): Promise<NearestTown>;
  };
  favorites: {
    list(): Promise<Page<Favorite>>;
    add(wineryId: string): Promise<Favorite>;
    remove(wineryId: string): Promise<void>;
  };
  threads: {
    /** The caller's threads and their wineries' inboxes, newest first; or one winery's inbox. */
    list(query?: { wineryId?: string }): Promise<Page<Thread>>;
    start(wineryId: string): Promise<Thread>;
    /** Oldest first. Marks the thread read for the caller's side. */
    messages(id: string): Promise<Conversation>;
    send(id: string, message: MessageInput): Promise<Message>;
    setMessageHidden(id: string, messageId: string, hidden: boolean): Promise<void>;
  };
  photos: {
    upload(base64Jpeg: string): Promise<Photo>;
    /** Where an image view loads a photo from, with the caller's sign-in. */
    source(id: string): { uri: string; headers?: Record<string, string> };
    setHidden(id: string, hidden: boolean): Promise<void>;
  };
  people: {
    invite(invite: InviteInput): Promise<IssuedLink>;
    acceptInvite(token: string): Promise<UserProfile>;
    staff(wineryId: string): Promise<Page<Member>>;
    removeStaff(wineryId: string, userId: string): Promise<void>;
    admins(): Promise<Page<Member>>;
    addAdmin(email: string): Promise<Member>;
    issueReset(email: string): Promise<IssuedLink>;
  };
}
