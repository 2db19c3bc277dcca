import {
  addDays,
  countDaysBetween,
  getDatePart,
  isDateInRange,
  listDatesInRange,
  moveToDate,
} from '../dates';
import { getStepDayCount, getUntilDate, parseRepeatRule, setUntilDate } from './recurrence';

const UNBOUNDED_LOOKAHEAD_DAY_COUNT = 182;

export function isUnboundedSeries(draft) {
  return draft.repeatRule !== null && getUntilDate(draft.repeatRule) === null;
}

/** Requires a repeat rule, and ignores its last day. */
export function findRuleDateOnOrAfter(draft, date) {
  const stepDayCount = getStepDayCount(parseRepeatRule(draft.repeatRule));
  const stepCount = Math.max(0, Math.ceil(countDaysBetween(draft.start, date) / stepDayCount));
  return addDays(getDatePart(draft.start), stepCount * stepDayCount);
}

/** Lists the dates in `dateRange` that the draft's rule generates, with its excluded dates. */
export function listRuleDates(draft, dateRange) {
  const firstDate = getDatePart(draft.start);
  const recurrence = parseRepeatRule(draft.repeatRule);
  if (recurrence === null) {
    return isDateInRange(firstDate, dateRange) ? [firstDate] : [];
  }
  const startDate = findRuleDateOnOrAfter(draft, dateRange.startDate);
  const endsInRange = recurrence.untilDate !== null && recurrence.untilDate < dateRange.endDate;
  const endDate = endsInRange ? recurrence.untilDate : dateRange.endDate;
  return listDatesInRange({ startDate, endDate }, getStepDayCount(recurrence));
}

export function isRuleDate(draft, date) {
  return listRuleDates(draft, { startDate: date, endDate: date }).length > 0;
}

/**
 * Returns the range from the draft's first date to its last day. For an unbounded series, the
 * range ends at the first occurrence after which no date is excluded.
 */
export function getSeriesDateRange(draft) {
  const startDate = getDatePart(draft.start);
  if (isUnboundedSeries(draft) && draft.excludedDates.length > 0) {
    const endDate = findRuleDateOnOrAfter(draft, addDays(draft.excludedDates.at(-1), 1));
    return { startDate, endDate };
  }
  return { startDate, endDate: getUntilDate(draft.repeatRule) ?? startDate };
}

/** Extends the series range of an unbounded series by half a year. */
export function getLookaheadDateRange(draft) {
  const { startDate, endDate } = getSeriesDateRange(draft);
  const dayCount = isUnboundedSeries(draft) ? UNBOUNDED_LOOKAHEAD_DAY_COUNT : 0;
  return { startDate, endDate: addDays(endDate, dayCount) };
}

/** Lists the dates in `dateRange` on which an occurrence starts. */
export function listOccurrenceDates(draft, dateRange = getSeriesDateRange(draft)) {
  const excludedDates = new Set(draft.excludedDates);
  return listRuleDates(draft, dateRange).filter((date) => !excludedDates.has(date));
}

/**
 * Returns a draft with the same occurrences whose first and last rule dates are not excluded.
 * A draft without occurrences is returned unchanged.
 */
export function trimSeries(draft) {
  const dates = draft.excludedDates.length > 0 ? listOccurrenceDates(draft) : [];
  if (dates.length === 0) {
    return draft;
  }
  const dateRange = { startDate: dates[0], endDate: dates.at(-1) };
  const isEndExcluded = draft.excludedDates.at(-1) > dateRange.endDate;
  return {
    ...draft,
    ...moveToDate(draft, dateRange.startDate),
    repeatRule: isEndExcluded
      ? setUntilDate(draft.repeatRule, dateRange.endDate)
      : draft.repeatRule,
    excludedDates: draft.excludedDates.filter((date) => isDateInRange(date, dateRange)),
  };
}
