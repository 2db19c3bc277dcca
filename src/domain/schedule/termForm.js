/** The values of the Term form are a term whose `startDate` may still be null. */

import { groupBy } from '../collections';
import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getDatePart,
  getEnclosingDateRange,
  getWeekStartDate,
  listDatesInRange,
} from '../dates';
import { isUnboundedSeries, listOccurrenceDates } from './occurrences';
import { exceedsMaxSeriesLength } from './recurrence';
import { hasWeekNumberDrafts, listTermDrafts, setTerm } from './term';

/** Returns the capture's term, else `rememberedTerm` unless it has ended, else null. */
export function prefillTerm(capture, rememberedTerm) {
  const hasEnded = (rememberedTerm?.endDate ?? capture.captureDate) < capture.captureDate;
  return capture.term ?? (hasEnded ? null : rememberedTerm);
}

/** Starts with the first series. The dates of week numbers are placeholders, so they give none. */
export function createTermValues(capture) {
  const firstDates = listTermDrafts(capture).map((draft) => getDatePart(draft.start));
  const dateRange = hasWeekNumberDrafts(capture) ? null : getEnclosingDateRange(firstDates);
  return { startDate: dateRange?.startDate ?? null, endDate: null, breaks: [] };
}

export function addBreak(term, date) {
  return { ...term, breaks: [...term.breaks, { startDate: date, endDate: date }] };
}

export function replaceBreak(term, breakIndex, dateRange) {
  const breaks = term.breaks.map((current, index) => (index === breakIndex ? dateRange : current));
  return { ...term, breaks };
}

export function removeBreak(term, breakIndex) {
  return { ...term, breaks: term.breaks.filter((_, index) => index !== breakIndex) };
}

/** Keeps the length of `dateRange`. */
export function moveDateRange(dateRange, startDate) {
  const dayCount = countDaysBetween(dateRange.startDate, startDate);
  return { startDate, endDate: addDays(dateRange.endDate, dayCount) };
}

function getDateRangeError({ startDate, endDate }) {
  if (endDate === null) {
    return null;
  }
  if (endDate < startDate) {
    return 'end_before_start';
  }
  return exceedsMaxSeriesLength(startDate, endDate) ? 'range_too_long' : null;
}

function getBreakError(dateRange, term) {
  const isAfterTerm = term.endDate !== null && dateRange.startDate > term.endDate;
  const isOutsideTerm = dateRange.endDate < term.startDate || isAfterTerm;
  return getDateRangeError(dateRange) ?? (isOutsideTerm ? 'break_outside_term' : null);
}

/** Maps `startDate`, `endDate` and `breaks.<index>` to an error code. A valid term has none. */
export function validateTerm(term) {
  if (term.startDate === null) {
    return { startDate: 'date_required' };
  }
  const entries = [
    ['endDate', getDateRangeError(term)],
    ...term.breaks.map((dateRange, index) => [`breaks.${index}`, getBreakError(dateRange, term)]),
  ];
  return Object.fromEntries(entries.filter(([, errorCode]) => errorCode !== null));
}

// A series whose last day the user removed is counted within the term only.
function listTermOccurrenceDates(capture, term) {
  return listTermDrafts(setTerm(capture, term)).flatMap((draft) =>
    isUnboundedSeries(draft) ? listOccurrenceDates(draft, term) : listOccurrenceDates(draft),
  );
}

/** Counts `dates` in each week from the first to the last, including weeks without any. */
function countDatesByWeek(dates) {
  const datesByWeek = groupBy(dates, getWeekStartDate);
  const weekRange = getEnclosingDateRange([...datesByWeek.keys()]);
  const weekStartDates = weekRange === null ? [] : listDatesInRange(weekRange, DAYS_PER_WEEK);
  return weekStartDates.map((date) => datesByWeek.get(date)?.length ?? 0);
}

/** Returns what a valid `term` leads to, or null if neither it nor some series has a last day. */
export function summarizeTerm(capture, term) {
  if (term.endDate === null && listTermDrafts(setTerm(capture, term)).some(isUnboundedSeries)) {
    return null;
  }
  const dates = listTermOccurrenceDates(capture, term);
  const datesWithoutBreaks = listTermOccurrenceDates(capture, { ...term, breaks: [] });
  return {
    occurrenceCount: dates.length,
    breakOccurrenceCount: datesWithoutBreaks.length - dates.length,
    dateRange: getEnclosingDateRange(dates),
    weeklyCounts: countDatesByWeek(dates),
  };
}
