import {
  countryHolidaysSchema,
  earlyClosingSchema,
  holidaySchema,
  hoursAsReadSchema,
  hoursSchema,
  pageOf,
  recordSchema,
  writtenHoursSchema,
} from '@winery-guide/schemas';
import { changeDate } from '../controllers/date-changes';
import { guideHolidays, readWrittenHours, wineryHolidays } from '../controllers/hours';
import type { Routes } from './route';

const DATE = '/wineries/{wineryId}/dates/{date}';

export const hoursRoutes: Routes = (route, services) => {
  route(
    'GET /holidays',
    {
      summary: 'The public holidays of the guide’s countries',
      access: 'open',
      limited: true,
      returns: pageOf(countryHolidaysSchema),
    },
    () => guideHolidays(services),
  );

  route(
    'GET /wineries/{wineryId}/holidays',
    {
      summary: 'The holidays that a winery may give hours for',
      access: 'wineryStaff',
      returns: pageOf(holidaySchema),
    },
    ({ params }) => wineryHolidays(services, params.wineryId),
  );

  route(
    'POST /wineries/{wineryId}/read-hours',
    {
      summary: 'Read hours written as a sentence, without saving them',
      access: 'wineryStaff',
      limited: true,
      body: writtenHoursSchema,
      returns: hoursAsReadSchema,
    },
    ({ params, body }) => readWrittenHours(services, params.wineryId, body.text),
  );

  const allRooms = { access: 'wineryStaff', returns: pageOf(recordSchema('rooms')) } as const;
  route(`PUT ${DATE}/closed`, { ...allRooms, summary: 'Close every room on a date' }, ({ params }) =>
    changeDate(services, params, { closed: true }),
  );
  route(`DELETE ${DATE}/closed`, { ...allRooms, summary: 'Undo the closing of a date' }, ({ params }) =>
    changeDate(services, params, { closed: undefined }),
  );
  route(
    `PUT ${DATE}/early-closing`,
    { ...allRooms, summary: 'Close every room early on a date', body: earlyClosingSchema },
    ({ params, body }) => changeDate(services, params, { closesAt: body.close }),
  );
  route(`DELETE ${DATE}/early-closing`, { ...allRooms, summary: 'Undo an early closing' }, ({ params }) =>
    changeDate(services, params, { closesAt: undefined }),
  );
  route(
    `PUT ${DATE}/hours`,
    { ...allRooms, summary: 'Give every room the same hours on a date', body: hoursSchema },
    ({ params, body }) => changeDate(services, params, { hours: body }),
  );
  route(`DELETE ${DATE}/hours`, { ...allRooms, summary: 'Undo a date’s hours' }, ({ params }) =>
    changeDate(services, params, { hours: undefined }),
  );
};
