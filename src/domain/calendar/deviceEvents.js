/**
 * The record of what a draft has in the device calendar. A write is
 * `{ calendarId, occurrenceDate, event }`, where `event` is the argument of createEvent.
 */

import { moveToDate } from '../dates';

export function getEventKey(event) {
  const { title, start, end, timeZone, location, notes, reminderMinutes, recurrence } = event;
  const ruleParts = [recurrence?.frequency, recurrence?.interval, recurrence?.untilDate];
  return JSON.stringify([title, start, end, timeZone, location, notes, reminderMinutes, ruleParts]);
}

function getOccurrenceEvent(event, occurrenceDate) {
  return occurrenceDate === null ? event : { ...event, ...moveToDate(event, occurrenceDate) };
}

export function listEventIds(records) {
  return records.map((record) => record.deviceEventId);
}

/** Lists the draft's writes, each with its `deviceEventId`. */
export function listRecordedWrites(draft) {
  return draft.deviceEvents.map(({ writtenEventIndex, ...record }) => ({
    ...record,
    event: getOccurrenceEvent(draft.writtenEvents[writtenEventIndex], record.occurrenceDate),
  }));
}

/** The inverse of listRecordedWrites: returns a draft's `deviceEvents` and `writtenEvents`. */
export function packWrites(writes) {
  const deviceEvents = [];
  const writtenEvents = [];
  for (const { event, ...record } of writes) {
    const eventKey = getEventKey(event);
    let writtenEventIndex = writtenEvents.findIndex(
      (written) => getEventKey(getOccurrenceEvent(written, record.occurrenceDate)) === eventKey,
    );
    if (writtenEventIndex === -1) {
      writtenEventIndex = writtenEvents.length;
      writtenEvents.push(event);
    }
    deviceEvents.push({ ...record, writtenEventIndex });
  }
  return { deviceEvents, writtenEvents };
}

/** Returns the calendar that `drafts` were last written to, or null. */
export function findSavedCalendarId(drafts) {
  return drafts.flatMap((draft) => draft.deviceEvents).at(-1)?.calendarId ?? null;
}
