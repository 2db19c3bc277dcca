/** Builds the drafts that a revision puts into the earlier capture. */

import { pickFields } from '../collections';
import { addDays, getDatePart, moveToDate } from '../dates';
import { applyFormValues } from '../drafts/editing';
import { getFormValues, setFormStart } from '../drafts/form';
import { markContentChanged } from '../drafts/updates';
import { findRuleDateOnOrAfter, listOccurrenceDates } from '../schedule/occurrences';
import { setUntilDate } from '../schedule/recurrence';
import { applyTerm, detachFromTermStart } from '../schedule/term';

const FORM_FIELDS_BY_EDITED_FIELD = {
  title: ['title'],
  date: [],
  time: ['allDay', 'hasUntimedSlots', 'startTime', 'endDate', 'endTime'],
  timeZone: ['timeZone'],
  repeat: ['repeat', 'untilDate'],
  location: ['location'],
  notes: ['notes'],
};

const IDENTITY_FIELDS = ['id', 'uid', 'sequence', 'selected', 'state'];

/** Returns `next` with the identity of `previous`, and the user's edits outside `changedFields`. */
export function mergeDrafts(previous, next, { changedFields, capture }) {
  const keptFields = previous.editedFields.filter((field) => !changedFields.includes(field));
  const isRescheduled = changedFields.includes('date') || changedFields.includes('repeat');
  const dateSource = isRescheduled && !keptFields.includes('date') ? next : previous;
  const [previousValues, nextValues] = [previous, next].map((draft) =>
    setFormStart(getFormValues(draft), { startDate: getDatePart(dateSource.start) }),
  );
  const keptFormFields = keptFields.flatMap((field) => FORM_FIELDS_BY_EDITED_FIELD[field]);
  const values = {
    ...nextValues,
    ...pickFields(previousValues, [...keptFormFields, 'skippedDates']),
  };
  return markContentChanged({
    ...applyFormValues(next, values, capture),
    ...pickFields(previous, IDENTITY_FIELDS),
    editedFields: [...new Set([...keptFields, ...next.editedFields])],
  });
}

/** Returns the part of a series from `today` onwards, and any other draft unchanged. */
export function getUpcomingPart(draft, today, term) {
  if (draft.repeatRule === null || draft.start >= today) {
    return draft;
  }
  const times = moveToDate(draft, findRuleDateOnOrAfter(draft, today));
  return applyTerm({ ...detachFromTermStart(draft, term), ...times }, term);
}

/** Returns the part of a series before `today`, which later revisions ignore, or null. */
export function getPastPart(draft, today, term) {
  const pastRange = { startDate: getDatePart(draft.start), endDate: addDays(today, -1) };
  if (draft.repeatRule === null || listOccurrenceDates(draft, pastRange).length === 0) {
    return null;
  }
  const pastDraft = {
    ...detachFromTermStart(draft, term),
    repeatRule: setUntilDate(draft.repeatRule, pastRange.endDate),
    followsTermEnd: false,
    extractedEvent: null,
  };
  return markContentChanged(applyTerm(pastDraft, term));
}
