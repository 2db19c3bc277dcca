/**
 * A conflict is `{ draft, kind, dates, isWholeDraft }`. Its `kind` is `duplicate` or
 * `already_saved`, and `dates` are the occurrences that the calendar already holds.
 */

import { moveToDate } from '../dates';
import { listSelectedDrafts } from '../drafts/selection';
import { updateDrafts } from '../drafts/updates';
import {
  getLookaheadDateRange,
  isUnboundedSeries,
  listOccurrenceDates,
} from '../schedule/occurrences';
import { applyTerm } from '../schedule/term';
import { listEventIds } from './deviceEvents';
import { isSavedAndUnchanged } from './planning';
import { queryCalendar } from './queries';

function findConflict(draft, isDuplicated) {
  if (isSavedAndUnchanged(draft)) {
    return { draft, kind: 'already_saved', dates: [], isWholeDraft: true };
  }
  const occurrenceDates = listOccurrenceDates(draft, getLookaheadDateRange(draft));
  const dates = occurrenceDates.filter((date) => isDuplicated(draft, date));
  if (dates.length === 0) {
    return null;
  }
  const isEndlesslyDuplicated = isUnboundedSeries(draft) && dates.at(-1) === occurrenceDates.at(-1);
  const isWholeDraft = isEndlesslyDuplicated || dates.length === occurrenceDates.length;
  return { draft, kind: 'duplicate', dates, isWholeDraft };
}

/** Lists the conflicts of saving `drafts` together to `calendarId`, from one calendar query. */
export async function findConflicts(drafts, calendarId, calendar) {
  if (drafts.length === 0) {
    return [];
  }
  const lastOccurrences = drafts.map((draft) =>
    moveToDate(draft, getLookaheadDateRange(draft).endDate),
  );
  const eventIndex = await queryCalendar(calendar, calendarId, [...drafts, ...lastOccurrences]);
  // The save itself updates these events, so a draft may move to the old time of another.
  const updatedDrafts = drafts.filter((draft) => !isSavedAndUnchanged(draft));
  const updatedIds = new Set(updatedDrafts.flatMap((draft) => listEventIds(draft.deviceEvents)));

  function isDuplicated(draft, date) {
    return eventIndex.findEventIds(draft, date).some((id) => !updatedIds.has(id));
  }

  return drafts.map((draft) => findConflict(draft, isDuplicated)).filter(Boolean);
}

function findSkippedConflict({ id }, { conflicts, acceptedDraftIds }) {
  return acceptedDraftIds.includes(id) ? undefined : conflicts.find(({ draft }) => draft.id === id);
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
