import { moveToDate } from '../../src/domain/dates';
import { AppError } from '../../src/domain/errors';
import { listRuleDates } from '../../src/domain/schedule/occurrences';
import { formatRepeatRule } from '../../src/domain/schedule/recurrence';
import { toEpochMs } from '../../src/domain/timeZones';
import { canStoreSeries } from '../../src/native/calendarEvents';
import { createFaultInjector } from './faultInjector';

const DEFAULT_CALENDARS = [
  {
    id: 'university',
    title: 'University',
    sourceName: 'iCloud',
    color: '#1560D4',
    isSystemDefault: true,
  },
  {
    id: 'personal',
    title: 'Personal',
    sourceName: 'iCloud',
    color: '#0B6E62',
    isSystemDefault: false,
  },
  { id: 'work', title: 'Work', sourceName: 'Google', color: '#A8420F', isSystemDefault: false },
];

function listOccurrences(event, dateRange) {
  const { deviceEventId, title, allDay, timeZone, recurrence } = event;
  const repeatRule = recurrence ? formatRepeatRule(recurrence) : null;
  return listRuleDates({ start: event.start, repeatRule }, dateRange).map((date) => ({
    deviceEventId,
    title,
    allDay,
    start: allDay ? date : toEpochMs(moveToDate(event, date).start, timeZone),
  }));
}

export function createFakeCalendar() {
  const eventsById = new Map();
  const writeFaults = createFaultInjector(
    () => new AppError('calendar_unavailable', 'Injected calendar write failure'),
  );
  let calendars = DEFAULT_CALENDARS;
  let permissionStatus = 'undetermined';
  let permissionAnswer = 'granted';
  let createdEventCount = 0;

  function assertPermission() {
    if (permissionStatus !== 'granted') {
      throw new AppError('calendar_unavailable', `Calendar permission status=${permissionStatus}`);
    }
  }

  function assertCalendarExists(calendarId) {
    if (!calendars.some(({ id }) => id === calendarId)) {
      throw new AppError('calendar_unavailable', `No calendar has calendarId=${calendarId}`);
    }
  }

  function addEvent(calendarId, event) {
    createdEventCount += 1;
    const deviceEventId = `device-event-${createdEventCount}`;
    eventsById.set(deviceEventId, { ...event, calendarId, deviceEventId });
    return deviceEventId;
  }

  const calendar = {
    permissionRequestCount: 0,
    setPermissionStatus(status) {
      permissionStatus = status;
    },
    setPermissionAnswer(status) {
      permissionAnswer = status;
    },
    setCalendars(value) {
      calendars = value;
    },
    addEvent,
    getEvents: () => [...eventsById.values()],
    failNthWrite: writeFaults.scheduleFailure,

    getPermissionStatus: async () => permissionStatus,
    async requestPermission() {
      calendar.permissionRequestCount += 1;
      if (permissionStatus === 'undetermined') {
        permissionStatus = permissionAnswer;
      }
      return permissionStatus;
    },
    async listWritableCalendars() {
      assertPermission();
      return calendars;
    },
    async listEvents(calendarId, dateRange) {
      assertPermission();
      return calendar
        .getEvents()
        .filter((event) => event.calendarId === calendarId)
        .flatMap((event) => listOccurrences(event, dateRange));
    },
    async createEvent(calendarId, event) {
      assertPermission();
      assertCalendarExists(calendarId);
      writeFaults.countCall();
      return addEvent(calendarId, event);
    },
    async deleteEvent(deviceEventId) {
      assertPermission();
      writeFaults.countCall();
      eventsById.delete(deviceEventId);
    },
    canStoreSeries,
  };
  return calendar;
}
