/**
 * The record of what a draft has in the device calendar. A write is
 * `{ calendarId, occurrenceDate, event }`, where `event` is the argument of createEvent.
 */

import { moveToDate } from '../dates';
import { markContentChanged } from '../drafts/updates';

export function getEventKey(event) {
  const { title, start, end, timeZone, location, notes, reminderMinutes, recurrence } = event;
  const ruleParts = [recurrence?.frequency, recurrence?.interval, recurrence?.untilDate];
  return JSON.stringify([title, start, end, timeZone, location, notes, reminderMinutes, ruleParts]);
}

function getOccurrenceEvent(event, occurrenceDate) {
  return occurrenceDate === null ? event : { ...event, ...moveToDate(event, occurrenceDate) };
}

/** Lists the draft's completed writes, each with its `deviceEventId`. */
export function listRecordedWrites(draft) {
  return draft.deviceEvents.map(({ writtenEventIndex, ...record }) => ({
    ...record,
    event: getOccurrenceEvent(draft.writtenEvents[writtenEventIndex], record.occurrenceDate),
  }));
}

export function recordWrite(draft, { calendarId, occurrenceDate, event }, deviceEventId) {
  const existingIndex = draft.writtenEvents.findIndex(
    (written) => getEventKey(getOccurrenceEvent(written, occurrenceDate)) === getEventKey(event),
  );
  const isNew = existingIndex === -1;
  const writtenEventIndex = isNew ? draft.writtenEvents.length : existingIndex;
  const record = { calendarId, deviceEventId, occurrenceDate, writtenEventIndex };
  return {
    ...draft,
    deviceEvents: [...draft.deviceEvents, record],
    writtenEvents: isNew ? [...draft.writtenEvents, event] : draft.writtenEvents,
    pendingWrite: null,
  };
}

/** A saved draft counts as changed until its step completes. */
export function recordDeletion(draft, deviceEventId) {
  const deviceEvents = draft.deviceEvents.filter(
    (record) => record.deviceEventId !== deviceEventId,
  );
  return {
    ...draft,
    deviceEvents,
    writtenEvents: deviceEvents.length === 0 ? [] : draft.writtenEvents,
    isChangedSinceSave: draft.state === 'saved',
  };
}

/** A draft that changed after `outcome` was planned stays marked as changed. */
export function recordOutcome(draft, { state, isChangedSinceSave, sequence }) {
  const completedDraft = { ...draft, state, isChangedSinceSave };
  return draft.sequence === sequence ? completedDraft : markContentChanged(completedDraft);
}

/** Returns the calendar that `drafts` were last written to, or null. */
export function findSavedCalendarId(drafts) {
  return drafts.flatMap((draft) => draft.deviceEvents).at(-1)?.calendarId ?? null;
}
