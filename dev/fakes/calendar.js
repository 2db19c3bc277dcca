import moment from 'moment-timezone';
import { Platform } from 'react-native';

import { AppError } from '../../src/domain/errors';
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
const DAY_COUNT_BY_FREQUENCY = { DAILY: 1, WEEKLY: 7 };

function listOccurrenceDates(firstDate, recurrence, rangeEndDate) {
  if (recurrence === null) {
    return [firstDate];
  }
  const lastDate = recurrence.untilDate ?? rangeEndDate;
  const dayCount = DAY_COUNT_BY_FREQUENCY[recurrence.frequency] * recurrence.interval;
  const dates = [];
  for (
    let date = firstDate;
    date <= lastDate;
    date = moment.utc(date).add(dayCount, 'days').format('YYYY-MM-DD')
  ) {
    dates.push(date);
  }
  return dates;
}

function listOccurrences(event, { startDate, endDate }) {
  const { deviceEventId, title, allDay, timeZone, recurrence = null } = event;
  const [firstDate, startTime] = event.start.split('T');
  return listOccurrenceDates(firstDate, recurrence, endDate)
    .filter((date) => date >= startDate && date <= endDate)
    .map((date) => ({
      deviceEventId,
      title,
      allDay,
      start: allDay ? date : moment.tz(`${date}T${startTime}`, timeZone).valueOf(),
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
      writeFaults.countCall();
      return addEvent(calendarId, event);
    },
    async deleteEvent(deviceEventId) {
      assertPermission();
      writeFaults.countCall();
      eventsById.delete(deviceEventId);
    },
    canStoreSeries: ({ allDay, isBounded }) => Platform.OS !== 'android' || !(allDay || isBounded),
  };
  return calendar;
}
