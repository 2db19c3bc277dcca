import {
  addDays,
  DAYS_PER_WEEK,
  findWeekdayOnOrAfter,
  getWeekdayIndex,
  getWeekStartDate,
  isWeekend,
  moveToDate,
} from '../dates';
import { updateDrafts } from '../drafts/updates';
import { removeWarnings } from '../drafts/warnings';
import { getSeriesDateRange, isRuleDate, listRuleDates } from './occurrences';
import { formatRepeatRule, setUntilDate } from './recurrence';

export function listTermDrafts(capture) {
  return capture.drafts.filter((draft) => draft.followsTermBreaks);
}

export function hasTermDrafts(capture) {
  return listTermDrafts(capture).length > 0;
}

export function hasWeekNumberDrafts(capture) {
  return capture.drafts.some((draft) => draft.weekNumbers.length > 0);
}

// Weeks start on Monday, unless the term itself starts on a Saturday or a Sunday.
function listWeekNumberDates(draft, { startDate }) {
  const weekStartDate = isWeekend(startDate) ? startDate : getWeekStartDate(startDate);
  const firstWeekDate = findWeekdayOnOrAfter(weekStartDate, getWeekdayIndex(draft.start));
  return draft.weekNumbers.map((number) => addDays(firstWeekDate, (number - 1) * DAYS_PER_WEEK));
}

function moveStartIntoTerm(draft, date) {
  return removeWarnings({ ...draft, ...moveToDate(draft, date) }, ['date_inferred']);
}

function applyWeekNumbers(draft, term) {
  const dates = listWeekNumberDates(draft, term);
  const parities = new Set(draft.weekNumbers.map((number) => number % 2));
  const interval = parities.size === 1 ? 2 : 1;
  const recurrence = { frequency: 'WEEKLY', interval, untilDate: dates.at(-1) };
  const repeatRule = dates.length > 1 ? formatRepeatRule(recurrence) : null;
  return { ...moveStartIntoTerm(draft, dates[0]), repeatRule };
}

function applyTermBounds(draft, term) {
  if (draft.weekNumbers.length > 0) {
    return term === null ? draft : applyWeekNumbers(draft, term);
  }
  const repeatRule = draft.followsTermEnd
    ? setUntilDate(draft.repeatRule, term?.endDate ?? null)
    : draft.repeatRule;
  if (term === null || !draft.followsTermStart) {
    return { ...draft, repeatRule };
  }
  const firstDate = findWeekdayOnOrAfter(term.startDate, getWeekdayIndex(draft.start));
  return { ...moveStartIntoTerm(draft, firstDate), repeatRule };
}

/** Lists the rule dates that `weekNumbers` omits, or that precede the term's first day. */
function listOmittedWeekDates(draft, term) {
  if (term === null || draft.weekNumbers.length === 0) {
    return [];
  }
  const weekNumberDates = listWeekNumberDates(draft, term);
  return listRuleDates(draft, getSeriesDateRange(draft)).filter(
    (date) => date < term.startDate || !weekNumberDates.includes(date),
  );
}

function listExcludedDates(draft, term) {
  if (draft.repeatRule === null) {
    return [];
  }
  const breaks = term !== null && draft.followsTermBreaks ? term.breaks : [];
  const dates = new Set([
    ...draft.skippedDates.filter((date) => isRuleDate(draft, date)),
    ...breaks.flatMap((dateRange) => listRuleDates(draft, dateRange)),
    ...listOmittedWeekDates(draft, term),
  ]);
  return [...dates].sort();
}

/** Derives the draft's first date, repeat rule and `excludedDates`. `term` may be null. */
export function applyTerm(draft, term) {
  const boundedDraft = applyTermBounds(draft, term);
  return { ...boundedDraft, excludedDates: listExcludedDates(boundedDraft, term) };
}

/** Makes the draft's first date its own. Weeks that `weekNumbers` omits become skipped dates. */
export function detachFromTermStart(draft, term) {
  const skippedDates = [...draft.skippedDates, ...listOmittedWeekDates(draft, term)];
  return { ...draft, followsTermStart: false, weekNumbers: [], skippedDates };
}

export function setTerm(capture, term) {
  return updateDrafts({ ...capture, term }, (draft) => applyTerm(draft, term));
}
