/**
 * A step is `{ draft, writes, deletedEventIds, outcome }`: the difference between what a draft
 * has in the device calendar and what it should have. Planning again resumes an interrupted step.
 */

import { groupBy, pickFields } from '../collections';
import { moveToDate } from '../dates';
import { isUnboundedSeries, listOccurrenceDates, trimSeries } from '../schedule/occurrences';
import { parseRepeatRule } from '../schedule/recurrence';
import { getEventKey, listEventIds, listRecordedWrites } from './deviceEvents';

export const MAX_WRITE_COUNT_PER_DRAFT = 400;

const EVENT_FIELDS = ['title', 'allDay', 'start', 'end', 'timeZone', 'location', 'notes'];

function isSingleWrite(series, calendar) {
  if (series.repeatRule === null) {
    return true;
  }
  const seriesKind = { allDay: series.allDay, isBounded: !isUnboundedSeries(series) };
  return series.excludedDates.length === 0 && calendar.canStoreSeries(seriesKind);
}

/** Returns why the `calendar` service cannot store the draft's series, or null if it can. */
export function getSeriesBlockerCode(draft, calendar) {
  const seriesKind = { allDay: draft.allDay, isBounded: false };
  if (isUnboundedSeries(draft) && !calendar.canStoreSeries(seriesKind)) {
    return 'series_end_required';
  }
  const writeCount = isSingleWrite(trimSeries(draft), calendar)
    ? 1
    : listOccurrenceDates(draft).length;
  return writeCount > MAX_WRITE_COUNT_PER_DRAFT ? 'series_too_long' : null;
}

// An unbounded series is written by occurrence up to its last excluded date, and natively after it.
function listExpectedWrites(draft, { calendar, calendarId, reminderMinutes }) {
  const series = trimSeries(draft);
  const recurrence = parseRepeatRule(series.repeatRule);
  const event = { ...pickFields(series, EVENT_FIELDS), reminderMinutes, recurrence };
  if (isSingleWrite(series, calendar)) {
    return [{ calendarId, occurrenceDate: null, event }];
  }
  const dates = listOccurrenceDates(series);
  const nativeSeriesDate = isUnboundedSeries(series) ? dates.at(-1) : null;
  return dates.map((date) => {
    const movedEvent = { ...event, ...moveToDate(event, date) };
    return date === nativeSeriesDate
      ? { calendarId, occurrenceDate: null, event: movedEvent }
      : { calendarId, occurrenceDate: date, event: { ...movedEvent, recurrence: null } };
  });
}

function getWriteKey({ calendarId, event }) {
  return `${calendarId} ${getEventKey(event)}`;
}

function diffWrites(draft, expectedWrites) {
  const unusedRecords = groupBy(listRecordedWrites(draft), getWriteKey);
  const writes = [];
  for (const write of expectedWrites) {
    const reusedRecord = unusedRecords.get(getWriteKey(write))?.shift();
    if (reusedRecord === undefined) {
      writes.push(write);
    }
  }
  return { writes, deletedEventIds: listEventIds([...unusedRecords.values()].flat()) };
}

// The user may have deleted the earlier copy, so it is written anew. Other calendars keep theirs.
function rewriteCalendarCopy(draft, writes, calendarId) {
  const replacedRecords = draft.deviceEvents.filter((record) => record.calendarId === calendarId);
  return { writes, deletedEventIds: listEventIds(replacedRecords) };
}

// Copies made by adding a draft again share their written events, and are updated together. Any
// other calendar is one that the draft is moving out of.
function updateCalendarCopies(draft, writes, calendarId) {
  const savedRecords = draft.state === 'saved' ? draft.deviceEvents : [];
  const copyCalendarIds = [...groupBy(savedRecords, (record) => record.writtenEventIndex).values()]
    .map((records) => records.map((record) => record.calendarId))
    .filter((calendarIds) => calendarIds.includes(calendarId))
    .flat();
  const expectedWrites = [...new Set([...copyCalendarIds, calendarId])].flatMap((id) =>
    writes.map((write) => ({ ...write, calendarId: id })),
  );
  return diffWrites(draft, expectedWrites);
}

export function isSavedAndUnchanged(draft) {
  return draft.state === 'saved' && !draft.isChangedSinceSave;
}

/** `target` is `{ calendar, calendarId, reminderMinutes }`. */
export function planSave(draft, target) {
  const expectedWrites = listExpectedWrites(draft, target);
  const operations = isSavedAndUnchanged(draft)
    ? rewriteCalendarCopy(draft, expectedWrites, target.calendarId)
    : updateCalendarCopies(draft, expectedWrites, target.calendarId);
  const outcome = { state: 'saved', isChangedSinceSave: false, sequence: draft.sequence };
  return { draft, ...operations, outcome };
}

export function planRemoval(draft) {
  const outcome = { state: 'draft', isChangedSinceSave: false, sequence: draft.sequence };
  return { draft, writes: [], deletedEventIds: listEventIds(draft.deviceEvents), outcome };
}

/** Restores the device events and the state of `previousDraft`, a snapshot from before a save. */
export function planUndo(draft, previousDraft) {
  const outcome = pickFields(previousDraft, ['state', 'isChangedSinceSave', 'sequence']);
  return { draft, ...diffWrites(draft, listRecordedWrites(previousDraft)), outcome };
}
