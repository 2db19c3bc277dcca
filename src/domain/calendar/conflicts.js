/**
 * A conflict is `{ draft, kind, dates, duplicateEventIds, isWholeDraft }`. Its `kind` is
 * `duplicate` or `already_saved`, and `dates` are the occurrences that the calendar already holds.
 */

import { groupBy } from '../collections';
import { addDays, getEnclosingDateRange, getTimePart, joinDateAndTime } from '../dates';
import { listSelectedDrafts } from '../drafts/selection';
import { updateDrafts } from '../drafts/updates';
import {
  getLookaheadDateRange,
  isUnboundedSeries,
  listOccurrenceDates,
} from '../schedule/occurrences';
import { applyTerm } from '../schedule/term';
import { normalizeText } from '../text';
import { MAX_ZONE_DAY_DIFFERENCE, toEpochMs } from '../timeZones';
import { isSavedAndUnchanged } from './planning';

/** Returns the range for listEvents that covers `dates`, whatever their zone. */
export function getQueryDateRange(dates) {
  const { startDate, endDate } = getEnclosingDateRange(dates);
  return {
    startDate: addDays(startDate, -MAX_ZONE_DAY_DIFFERENCE),
    endDate: addDays(endDate, MAX_ZONE_DAY_DIFFERENCE),
  };
}

/** Returns a function that lists the ids of the events with a given event's title and start. */
export function createEventFinder(listedEvents) {
  const eventsByStart = groupBy(listedEvents, (listedEvent) => listedEvent.start);
  const titles = [...new Set(listedEvents.map((listedEvent) => listedEvent.title))];
  const titleKeys = new Map(titles.map((title) => [title, normalizeText(title)]));
  return function findEventIds({ title, allDay, start, timeZone }, date) {
    const titleKey = normalizeText(title);
    const listedStart = allDay
      ? date
      : toEpochMs(joinDateAndTime(date, getTimePart(start)), timeZone);
    return (eventsByStart.get(listedStart) ?? [])
      .filter((listedEvent) => titleKeys.get(listedEvent.title) === titleKey)
      .map((listedEvent) => listedEvent.deviceEventId);
  };
}

function findConflict(draft, findEventIds) {
  if (isSavedAndUnchanged(draft)) {
    return { draft, kind: 'already_saved', dates: [], duplicateEventIds: [], isWholeDraft: true };
  }
  const ownEventIds = new Set(draft.deviceEvents.map((record) => record.deviceEventId));
  const occurrences = listOccurrenceDates(draft, getLookaheadDateRange(draft)).map((date) => ({
    date,
    eventIds: findEventIds(draft, date).filter((eventId) => !ownEventIds.has(eventId)),
  }));
  const duplicates = occurrences.filter(({ eventIds }) => eventIds.length > 0);
  if (duplicates.length === 0) {
    return null;
  }
  const isEndlesslyDuplicated = isUnboundedSeries(draft) && duplicates.includes(occurrences.at(-1));
  return {
    draft,
    kind: 'duplicate',
    dates: duplicates.map(({ date }) => date),
    duplicateEventIds: [...new Set(duplicates.flatMap(({ eventIds }) => eventIds))],
    isWholeDraft: isEndlesslyDuplicated || duplicates.length === occurrences.length,
  };
}

export function listConflicts(drafts, listedEvents) {
  const findEventIds = createEventFinder(listedEvents);
  return drafts.map((draft) => findConflict(draft, findEventIds)).filter(Boolean);
}

export function findDraftConflict(conflicts, draft) {
  return conflicts.find((conflict) => conflict.draft.id === draft.id);
}

function findSkippedConflict(draft, { conflicts, acceptedDraftIds }) {
  return acceptedDraftIds.includes(draft.id) ? undefined : findDraftConflict(conflicts, draft);
}

/** `choices` is `{ conflicts, acceptedDraftIds }`. A conflict that is not accepted is skipped. */
export function listDraftsToSave(capture, choices) {
  return listSelectedDrafts(capture).filter(
    (draft) => !findSkippedConflict(draft, choices)?.isWholeDraft,
  );
}

/** Deselects each skipped duplicate. A partly duplicated series skips only those dates. */
export function skipDuplicates(capture, choices) {
  return updateDrafts(capture, (draft) => {
    const conflict = findSkippedConflict(draft, choices);
    if (conflict?.kind !== 'duplicate') {
      return draft;
    }
    if (conflict.isWholeDraft) {
      return { ...draft, selected: false };
    }
    const skippedDates = [...draft.skippedDates, ...conflict.dates].sort();
    return applyTerm({ ...draft, skippedDates }, capture.term);
  });
}
