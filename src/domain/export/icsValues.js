/** Value formats of RFC 5545, which Google Calendar's URL parameters share. */

import { addDays, joinDateAndTime, MIDNIGHT, MS_PER_SECOND } from '../dates';
import { getUntilDate, setUntilDate } from '../schedule/recurrence';
import { toEpochMs } from '../timeZones';

export function formatDate(date) {
  return date.replaceAll('-', '');
}

export function formatLocalDateTime(wallClock) {
  return `${wallClock.replace(/[-:]/g, '')}00`;
}

export function formatUtcDateTime(epochMs) {
  return new Date(epochMs).toISOString().replace(/[-:]|\.\d+/g, '');
}

/** For a timed series, UNTIL is the last second of its last local day, in UTC. */
export function formatRecurrenceRule({ repeatRule, allDay, timeZone }) {
  const untilDate = getUntilDate(repeatRule);
  if (allDay || untilDate === null) {
    return repeatRule;
  }
  const nextMidnightMs = toEpochMs(joinDateAndTime(addDays(untilDate, 1), MIDNIGHT), timeZone);
  const until = formatUtcDateTime(nextMidnightMs - MS_PER_SECOND);
  return `${setUntilDate(repeatRule, null)};UNTIL=${until}`;
}
