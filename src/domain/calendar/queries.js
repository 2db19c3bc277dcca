/**
 * Reads the device calendar into an index, `{ hasEventId(id), findEventIds(event, date) }`. The
 * latter lists the device events with the title and start time of `event`, by default on its date.
 */

import { groupBy } from '../collections';
import {
  addDays,
  getDatePart,
  getEnclosingDateRange,
  getTimePart,
  joinDateAndTime,
} from '../dates';
import { normalizeText } from '../text';
import { MAX_ZONE_DAY_DIFFERENCE, toEpochMs } from '../timeZones';
import { listEventIds } from './deviceEvents';

// Android lists only the events that also end in the range.
function getQueryDateRange(events) {
  const dates = events.flatMap(({ start, end }) => [getDatePart(start), getDatePart(end)]);
  const { startDate, endDate } = getEnclosingDateRange(dates);
  return {
    startDate: addDays(startDate, -MAX_ZONE_DAY_DIFFERENCE),
    endDate: addDays(endDate, MAX_ZONE_DAY_DIFFERENCE),
  };
}

function createEventIndex(listedEvents) {
  const eventIds = new Set(listEventIds(listedEvents));
  const eventsByStart = groupBy(listedEvents, (listedEvent) => listedEvent.start);
  const titles = [...new Set(listedEvents.map((listedEvent) => listedEvent.title))];
  const titleKeys = new Map(titles.map((title) => [title, normalizeText(title)]));

  function findEventIds({ title, allDay, start, timeZone }, date = getDatePart(start)) {
    const titleKey = titleKeys.get(title) ?? normalizeText(title);
    const listedStart = allDay
      ? date
      : toEpochMs(joinDateAndTime(date, getTimePart(start)), timeZone);
    const candidates = eventsByStart.get(listedStart) ?? [];
    return listEventIds(candidates.filter((event) => titleKeys.get(event.title) === titleKey));
  }

  return { hasEventId: (id) => eventIds.has(id), findEventIds };
}

/** Resolves to the index of one query that covers `events`. */
export async function queryCalendar(calendar, calendarId, events) {
  return createEventIndex(await calendar.listEvents(calendarId, getQueryDateRange(events)));
}

/** Resolves to a Map from the id of each calendar in `writes` to its index. */
export async function queryCalendarsOfWrites(calendar, writes) {
  const eventIndexes = new Map();
  for (const [calendarId, calendarWrites] of groupBy(writes, (write) => write.calendarId)) {
    const events = calendarWrites.map((write) => write.event);
    eventIndexes.set(calendarId, await queryCalendar(calendar, calendarId, events));
  }
  return eventIndexes;
}
