import type { ApiClient } from './api-client';
import { accountCalls } from './calls/account';
import { authCalls } from './calls/auth';
import { favoriteCalls } from './calls/favorites';
import { hoursCalls } from './calls/hours';
import { memberListCalls } from './calls/member-lists';
import { driveCalls } from './calls/drives';
import { reportCalls } from './calls/reports';
import { guideCalls } from './calls/guide';
import { peopleCalls } from './calls/people';
import { photoCalls } from './calls/photos';
import { placeCalls } from './calls/places';
import { sectionCalls } from './calls/sections';
import { threadCalls } from './calls/threads';
import { trailCalls } from './calls/trails';
import { wineryCalls } from './calls/wineries';
import { openTransport, type Connection } from './transport';

export function httpClient(connection: Connection): ApiClient {
  const send = openTransport(connection);
  return {
    auth: authCalls(send),
    account: accountCalls(send),
    wineries: wineryCalls(send),
    sections: sectionCalls(send),
    trails: trailCalls(send),
    places: placeCalls(send),
    favorites: favoriteCalls(send),
    threads: threadCalls(send),
    photos: photoCalls(send, connection),
    hours: hoursCalls(send),
    memberLists: memberListCalls(send),
    drives: driveCalls(send),
    reports: reportCalls(send),
    guide: guideCalls(send),
    people: peopleCalls(send),
  };
}
