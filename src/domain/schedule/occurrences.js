import {
  addDays,
  countDaysBetween,
  getDatePart,
  isDateInRange,
  listDatesInRange,
  moveToDate,
} from '../dates';
import { getStepDayCount, getUntilDate, parseRepeatRule, setUntilDate } from './recurrence';

export function isUnboundedSeries(draft) {
  return draft.repeatRule !== null && getUntilDate(draft.repeatRule) === null;
}

/** Lists the dates in `dateRange` that the draft's rule generates, with its excluded dates. */
export function listRuleDates(draft, dateRange) {
  const firstDate = getDatePart(draft.start);
  const recurrence = parseRepeatRule(draft.repeatRule);
  if (recurrence === null) {
    return isDateInRange(firstDate, dateRange) ? [firstDate] : [];
  }
  const stepDayCount = getStepDayCount(recurrence);
  const elapsedDayCount = Math.max(0, countDaysBetween(firstDate, dateRange.startDate));
  const startDate = addDays(firstDate, Math.ceil(elapsedDayCount / stepDayCount) * stepDayCount);
  const endsInRange = recurrence.untilDate !== null && recurrence.untilDate < dateRange.endDate;
  const endDate = endsInRange ? recurrence.untilDate : dateRange.endDate;
  return listDatesInRange({ startDate, endDate }, stepDayCount);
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
    const stepDayCount = getStepDayCount(parseRepeatRule(draft.repeatRule));
    return { startDate, endDate: addDays(draft.excludedDates.at(-1), stepDayCount) };
  }
  return { startDate, endDate: getUntilDate(draft.repeatRule) ?? startDate };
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
