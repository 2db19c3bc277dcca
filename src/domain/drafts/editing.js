import { countDaysBetween, DAYS_PER_WEEK, moveToDate } from '../dates';
import { AppError } from '../errors';
import { MAX_EVENT_COUNT } from '../limits';
import { draftSchema } from '../records';
import { getLookaheadDateRange, listRuleDates } from '../schedule/occurrences';
import { getUntilDate, isWeeklyRule } from '../schedule/recurrence';
import { isWorking } from '../schedule/slots';
import { applyTerm, detachFromTermStart } from '../schedule/term';
import { getDraftFields, getFormValues, setFormDateSkipped } from './form';
import { findDraft, listChangedFields, updateDraft, updateDrafts } from './updates';
import { removeWarnings } from './warnings';

const WARNINGS_BY_EDITED_FIELD = {
  title: ['low_confidence', 'title_missing'],
  date: ['low_confidence', 'year_inferred', 'date_inferred', 'weekday_mismatch', 'ambiguous_date'],
  time: ['low_confidence', 'ambiguous_time', 'end_time_defaulted', 'end_date_rolled_over'],
  repeat: ['unsupported_recurrence'],
};

function listEditedFields(draft, values) {
  const initialValues = getFormValues(draft);
  const previous = getDraftFields(initialValues, draft.repeatRule);
  const next = getDraftFields(values, draft.repeatRule);
  const movedPrevious = moveToDate(previous, values.startDate);
  const editedFields = listChangedFields(previous, next, [
    'title',
    'timeZone',
    'location',
    'notes',
  ]);
  if (values.startDate !== initialValues.startDate) {
    editedFields.push('date');
  }
  const areSlotsReplaced = initialValues.hasUntimedSlots && !values.hasUntimedSlots;
  if (areSlotsReplaced || movedPrevious.start !== next.start || movedPrevious.end !== next.end) {
    editedFields.push('time');
  }
  if (values.repeat !== initialValues.repeat || previous.repeatRule !== next.repeatRule) {
    editedFields.push('repeat');
  }
  return editedFields;
}

// A move that only corrects the weekday leaves the series following the term.
function isWeekdayCorrection(draft, startDate, term) {
  if (term === null) {
    const dayCount = Math.abs(countDaysBetween(draft.start, startDate));
    return draft.weekNumbers.length > 0 || dayCount < DAYS_PER_WEEK;
  }
  const movedDraft = { ...draft, ...moveToDate(draft, startDate) };
  return applyTerm(movedDraft, term).start === movedDraft.start;
}

// A series that becomes weekly follows the term if both have the same last day, or neither has one.
function getTermFieldsAfterRepeatEdit(draft, repeatRule, term) {
  if (!isWeeklyRule(repeatRule)) {
    return { followsTermStart: false, followsTermEnd: false, followsTermBreaks: false };
  }
  const untilDate = getUntilDate(repeatRule);
  const followsTermEnd = isWeeklyRule(draft.repeatRule)
    ? draft.followsTermEnd && untilDate === getUntilDate(draft.repeatRule)
    : untilDate === (term?.endDate ?? null);
  return { followsTermEnd, followsTermBreaks: draft.followsTermBreaks || followsTermEnd };
}

// An edited field stops following the capture's zone, slot times or term.
function detachEditedFields(draft, { values, editedFields, capture }) {
  const { term } = capture;
  let result = { ...draft, skippedDates: values.skippedDates };
  if (editedFields.includes('timeZone')) {
    result = { ...result, hasOwnTimeZone: values.timeZone !== capture.timeZone };
  }
  if (editedFields.includes('time')) {
    const selected = draft.selected || !isWorking(draft);
    result = { ...result, slotCodes: [], slotStatus: null, selected };
  }
  if (editedFields.includes('repeat')) {
    const { repeatRule } = getDraftFields(values, draft.repeatRule);
    const termFields = getTermFieldsAfterRepeatEdit(draft, repeatRule, term);
    result = { ...result, ...termFields, weekNumbers: [] };
  }
  if (editedFields.includes('date') && !isWeekdayCorrection(draft, values.startDate, term)) {
    result = detachFromTermStart(result, term);
  }
  if (term?.endDate && values.startDate > term.endDate) {
    result = { ...result, followsTermEnd: false };
  }
  return result;
}

/** Returns `draft` with valid form `values` applied, and the warnings of edited fields cleared. */
export function applyFormValues(draft, values, capture) {
  const editedFields = listEditedFields(draft, values);
  const editedDraft = {
    ...detachEditedFields(draft, { values, editedFields, capture }),
    ...getDraftFields(values, draft.repeatRule),
    editedFields: [...new Set([...draft.editedFields, ...editedFields])],
  };
  const clearedWarnings = editedFields.flatMap((field) => WARNINGS_BY_EDITED_FIELD[field] ?? []);
  return applyTerm(removeWarnings(editedDraft, clearedWarnings), capture.term);
}

export function editDraft(capture, draftId, values) {
  return updateDraft(capture, draftId, (draft) => applyFormValues(draft, values, capture));
}

function createManualDraft(capture, draftId, values) {
  const blankDraft = draftSchema.parse({
    id: draftId,
    uid: draftId,
    captureId: capture.id,
    title: '',
    allDay: true,
    start: values.startDate,
    end: values.startDate,
    timeZone: capture.timeZone,
    isManual: true,
  });
  return applyFormValues(blankDraft, values, capture);
}

export function canAddDraft(capture) {
  return capture.drafts.length < MAX_EVENT_COUNT;
}

export function assertDraftCount(draftCount) {
  if (draftCount > MAX_EVENT_COUNT) {
    const message = `draftCount=${draftCount} exceeds MAX_EVENT_COUNT=${MAX_EVENT_COUNT}`;
    throw new AppError('too_many_events', message, { details: { maxCount: MAX_EVENT_COUNT } });
  }
}

/** Also makes a pending or failed capture `ready`. */
export function addManualDraft(capture, draftId, values) {
  const drafts = [...capture.drafts, createManualDraft(capture, draftId, values)];
  assertDraftCount(drafts.length);
  return { ...capture, drafts, status: capture.status === 'extracting' ? 'extracting' : 'ready' };
}

export function deleteDraft(capture, draftId) {
  return { ...capture, drafts: capture.drafts.filter((draft) => draft.id !== draftId) };
}

/** `saved` outranks `exported`. */
export function markDraftsExported(capture, draftIds) {
  return updateDrafts(capture, (draft) =>
    draft.state === 'draft' && draftIds.includes(draft.id)
      ? { ...draft, state: 'exported' }
      : draft,
  );
}

/** Returns the draft that `values` would save. `draftId` may be a new id. */
export function previewDraft(capture, draftId, values) {
  const draft = findDraft(capture, draftId);
  return draft === null
    ? createManualDraft(capture, draftId, values)
    : applyFormValues(draft, values, capture);
}

function getSeriesDateStatus(date, series, values) {
  if (values.skippedDates.includes(date)) {
    return 'skipped';
  }
  return series.excludedDates.includes(date) ? 'excluded_by_term' : 'included';
}

/** Lists `{ date, status }` for the series that `values` would save. `draftId` may be a new id. */
export function listSeriesDates(capture, draftId, values) {
  const series = previewDraft(capture, draftId, values);
  return listRuleDates(series, getLookaheadDateRange(series)).map((date) => ({
    date,
    status: getSeriesDateStatus(date, series, values),
  }));
}

export function restoreSkippedDate(capture, draftId, date) {
  return updateDraft(capture, draftId, (draft) =>
    applyFormValues(draft, setFormDateSkipped(getFormValues(draft), date, false), capture),
  );
}
