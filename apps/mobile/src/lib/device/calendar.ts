import {
  getCalendars,
  getDefaultCalendarSync,
  requestCalendarPermissions,
  type ExpoCalendar,
} from 'expo-calendar';
import { Linking, Platform } from 'react-native';
import { notify } from '../notices';
import { calendarEntry, type Occasion, type Venue } from './calendar-entry';

/** Android has no default calendar, and lists read-only ones, such as holidays, among the rest. */
async function writableCalendar(): Promise<ExpoCalendar> {
  if (Platform.OS === 'ios') return getDefaultCalendarSync();
  const writable = (await getCalendars()).filter(({ allowsModifications }) => allowsModifications);
  const shown = writable.filter(({ isVisible }) => isVisible);
  const calendar = shown.find(({ isPrimary }) => isPrimary) ?? shown[0] ?? writable[0];
  if (!calendar) throw new Error('This phone has no calendar to add to. Set one up in your calendar app.');
  return calendar;
}

/** Says what happened, and gives whether the event is now in the device's calendar. */
export async function addToCalendar(event: Occasion, venue: Venue): Promise<boolean> {
  const writeOnly = Platform.OS === 'ios';
  if (!(await requestCalendarPermissions(writeOnly)).granted) {
    notify('Calendar access is off, so the event was not added.', {
      label: 'Settings',
      onPress: () => void Linking.openSettings(),
    });
    return false;
  }
  await (await writableCalendar()).createEvent(calendarEntry(event, venue));
  notify('The event is in your calendar.');
  return true;
}
