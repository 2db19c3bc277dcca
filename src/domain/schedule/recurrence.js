/** A recurrence is `{ frequency: 'DAILY' | 'WEEKLY', interval, untilDate }`, or null. */

import { countDaysBetween, DAYS_PER_WEEK } from '../dates';
import { MAX_SERIES_YEAR_COUNT } from '../limits';

const DAYS_PER_LEAP_YEAR = 366;

export function parseRepeatRule(repeatRule) {
  if (repeatRule === null) {
    return null;
  }
  const parts = Object.fromEntries(repeatRule.split(';').map((part) => part.split('=')));
  return {
    frequency: parts.FREQ,
    interval: Number(parts.INTERVAL ?? 1),
    untilDate: parts.UNTIL?.replace(/^(\d{4})(\d{2})(\d{2}).*/, '$1-$2-$3') ?? null,
  };
}

export function formatRepeatRule({ frequency, interval, untilDate }) {
  const parts = [`FREQ=${frequency}`];
  if (interval > 1) {
    parts.push(`INTERVAL=${interval}`);
  }
  if (untilDate !== null) {
    parts.push(`UNTIL=${untilDate.replaceAll('-', '')}`);
  }
  return parts.join(';');
}

export function getUntilDate(repeatRule) {
  return parseRepeatRule(repeatRule)?.untilDate ?? null;
}

export function setUntilDate(repeatRule, untilDate) {
  return formatRepeatRule({ ...parseRepeatRule(repeatRule), untilDate });
}

export function isWeeklyRule(repeatRule) {
  return parseRepeatRule(repeatRule)?.frequency === 'WEEKLY';
}

export function getStepDayCount({ frequency, interval }) {
  return frequency === 'WEEKLY' ? interval * DAYS_PER_WEEK : interval;
}

/** Bounds the number of dates that a mistyped year can generate. */
export function exceedsMaxSeriesLength(startDate, endDate) {
  return countDaysBetween(startDate, endDate) > MAX_SERIES_YEAR_COUNT * DAYS_PER_LEAP_YEAR;
}
