// Unlike the root API, the legacy API deletes a whole series by its stored id on both platforms.
import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { AppError } from '../domain/errors';
import { createSerialQueue } from '../domain/serialQueue';
import {
  buildEventDetails,
  buildQueryRange,
  canStoreSeries,
  parseListedEvent,
} from './calendarEvents';
import { locale } from './locale';

// The Android module shares a date parser that is not thread-safe.
const enqueueOperation = createSerialQueue();

async function runCalendarOperation(operation) {
  try {
    return await enqueueOperation(operation);
  } catch (error) {
    throw new AppError('calendar_unavailable', `Calendar operation failed: ${error.message}`, {
      cause: error,
    });
  }
}

async function findSystemDefaultCalendar(calendars) {
  if (Platform.OS === 'android') {
    return calendars.find(({ isPrimary }) => isPrimary);
  }
  // iOS rejects when no calendar is set as the default.
  return Calendar.getDefaultCalendarAsync().catch(() => null);
}

async function listWritableCalendars() {
  // Without the entity type, iOS demands the reminders permission.
  const allCalendars = await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT);
  // A hidden Android calendar neither shows nor lists its events.
  const calendars = allCalendars.filter(
    ({ allowsModifications, isVisible }) => allowsModifications && isVisible !== false,
  );
  const defaultCalendar = await findSystemDefaultCalendar(calendars);
  return calendars.map(({ id, title, source, color }) => ({
    id,
    title: title ?? '',
    sourceName: source?.name ?? '',
    color,
    isSystemDefault: id === defaultCalendar?.id,
  }));
}

async function listEvents(calendarId, dateRange) {
  const { start, end } = buildQueryRange(dateRange);
  const events = await Calendar.getEventsAsync([calendarId], start, end);
  const { timeZone } = locale.getDeviceLocale();
  return events.map((event) => parseListedEvent(event, timeZone));
}

function createEvent(calendarId, event) {
  const { timeZone } = locale.getDeviceLocale();
  return Calendar.createEventAsync(calendarId, buildEventDetails(event, timeZone));
}

async function isEventMissing(deviceEventId) {
  try {
    await Calendar.getEventAsync(deviceEventId);
    return false;
  } catch (error) {
    return error.code === 'E_EVENT_NOT_FOUND';
  }
}

async function deleteEvent(deviceEventId) {
  try {
    await Calendar.deleteEventAsync(deviceEventId, { futureEvents: true });
  } catch (error) {
    // Android gives one error code for a failed deletion and for an event that is already gone.
    if (!(await isEventMissing(deviceEventId))) {
      throw error;
    }
  }
}

async function runPermissionOperation(operation) {
  const { status } = await runCalendarOperation(operation);
  return status;
}

export const calendar = {
  getPermissionStatus: () => runPermissionOperation(() => Calendar.getCalendarPermissionsAsync()),
  requestPermission: () => runPermissionOperation(() => Calendar.requestCalendarPermissionsAsync()),
  listWritableCalendars: () => runCalendarOperation(listWritableCalendars),
  listEvents: (calendarId, dateRange) =>
    runCalendarOperation(() => listEvents(calendarId, dateRange)),
  createEvent: (calendarId, event) => runCalendarOperation(() => createEvent(calendarId, event)),
  deleteEvent: (deviceEventId) => runCalendarOperation(() => deleteEvent(deviceEventId)),
  canStoreSeries,
};
