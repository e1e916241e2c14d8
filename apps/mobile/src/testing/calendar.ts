import type * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';

type Listed = Pick<Calendar.ExpoCalendar, 'id' | 'allowsModifications' | 'isPrimary' | 'isVisible'>;
type Details = Parameters<Calendar.ExpoCalendar['createEvent']>[0];

const initial = () => ({
  /** What the user answers when asked. */
  allows: true,
  access: 'none' as 'none' | 'writeOnly' | 'full',
  calendars: [
    { id: 'holidays', allowsModifications: false, isPrimary: true, isVisible: true },
    { id: 'family', allowsModifications: true, isPrimary: false, isVisible: true },
    { id: 'own', allowsModifications: true, isPrimary: true, isVisible: true },
  ] as Listed[],
  events: [] as (Details & { calendarId: string })[],
});

/** The phone's calendar. */
export const calendar = initial();

export function resetCalendar() {
  Object.assign(calendar, initial());
}

function opened(listed: Listed) {
  if (calendar.access === 'none') throw new Error('Calendar permission is required');
  return {
    ...listed,
    async createEvent(details: Details) {
      if (!listed.allowsModifications) throw new Error('The calendar is read-only');
      calendar.events.push({ ...details, calendarId: listed.id });
    },
  } as unknown as Calendar.ExpoCalendar;
}

/** Stands in for expo-calendar, with its differences between the platforms. */
export const calendarModule: Partial<typeof Calendar> = {
  async requestCalendarPermissions(writeOnly) {
    const granted = calendar.allows;
    if (granted) calendar.access = writeOnly && Platform.OS === 'ios' ? 'writeOnly' : 'full';
    const status = (granted ? 'granted' : 'denied') as Calendar.PermissionResponse['status'];
    return { granted, status, canAskAgain: granted, expires: 'never' };
  },
  getCalendars: async () => calendar.calendars.map(opened),
  getDefaultCalendarSync() {
    if (Platform.OS === 'android') throw new Error('Calendar.getDefaultCalendar is not available on android');
    const own = calendar.calendars.find(({ id }) => id === 'own');
    if (!own) throw new Error('Could not find the default calendar');
    return opened(own);
  },
};
