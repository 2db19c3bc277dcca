/**
 * The values of the Edit Event form. An all-day form keeps its times for switching back.
 * While `hasUntimedSlots` is true, `allDay` is only a placeholder for the times of slot codes.
 */

import {
  addDays,
  addMinutes,
  countMinutesBetween,
  getDatePart,
  getTimePart,
  joinDateAndTime,
  MIDNIGHT,
  MINUTES_PER_HOUR,
} from '../dates';
import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '../limits';
import {
  exceedsMaxSeriesLength,
  getUntilDate,
  isWeeklyRule,
  setUntilDate,
} from '../schedule/recurrence';
import { countCodePoints } from '../text';
import { isValidTimeZone, toEpochMs, toWallClock } from '../timeZones';

const DEFAULT_START_TIME = '09:00';

const RULE_BY_REPEAT_OPTION = {
  none: null,
  daily: 'FREQ=DAILY',
  weekly: 'FREQ=WEEKLY',
  biweekly: 'FREQ=WEEKLY;INTERVAL=2',
};

/** `values.repeat` may also be `custom` or `week_numbers`, which keep the draft's own rule. */
const REPEAT_OPTIONS = Object.keys(RULE_BY_REPEAT_OPTION);

function getRepeatOption({ repeatRule, weekNumbers }) {
  if (weekNumbers.length > 0) {
    return 'week_numbers';
  }
  const unboundedRule = repeatRule === null ? null : setUntilDate(repeatRule, null);
  return (
    REPEAT_OPTIONS.find((option) => RULE_BY_REPEAT_OPTION[option] === unboundedRule) ?? 'custom'
  );
}

/** Lists the standard options, followed by the own rule of `draft`, which may be null. */
export function listRepeatOptions(draft) {
  return draft === null
    ? REPEAT_OPTIONS
    : [...new Set([...REPEAT_OPTIONS, getRepeatOption(draft)])];
}

export function getRepeatOptionRule(option, ownRepeatRule) {
  return REPEAT_OPTIONS.includes(option) ? RULE_BY_REPEAT_OPTION[option] : ownRepeatRule;
}

export function canSetUntilDate({ repeat }) {
  return repeat !== 'none' && repeat !== 'week_numbers';
}

function splitWallClocks(start, end) {
  return {
    startDate: getDatePart(start),
    startTime: getTimePart(start),
    endDate: getDatePart(end),
    endTime: getTimePart(end),
  };
}

function joinWallClocks({ startDate, startTime, endDate, endTime }) {
  return { start: joinDateAndTime(startDate, startTime), end: joinDateAndTime(endDate, endTime) };
}

function getDateAndTimeValues(draft, defaultDurationMin) {
  if (!draft.allDay) {
    return splitWallClocks(draft.start, draft.end);
  }
  const start = joinDateAndTime(draft.start, DEFAULT_START_TIME);
  return { ...splitWallClocks(start, addMinutes(start, defaultDurationMin)), endDate: draft.end };
}

/** `defaultDurationMin` sets only the hidden times of an all-day draft. */
export function getFormValues(draft, defaultDurationMin = MINUTES_PER_HOUR) {
  return {
    title: draft.title,
    allDay: draft.allDay,
    hasUntimedSlots: draft.allDay && draft.slotStatus !== null,
    ...getDateAndTimeValues(draft, defaultDurationMin),
    timeZone: draft.timeZone,
    repeat: getRepeatOption(draft),
    untilDate: getUntilDate(draft.repeatRule),
    skippedDates: draft.skippedDates,
    location: draft.location ?? '',
    notes: draft.notes ?? '',
  };
}

/** Returns the values for a new event that starts at the next full hour. */
export function createFormValues(capture, { nowMs, defaultDurationMin }) {
  const currentHour = toWallClock(nowMs, capture.timeZone).replace(/\d{2}$/, '00');
  const start = addMinutes(currentHour, MINUTES_PER_HOUR);
  return {
    title: '',
    allDay: false,
    hasUntimedSlots: false,
    ...splitWallClocks(start, addMinutes(start, defaultDurationMin)),
    timeZone: capture.timeZone,
    repeat: 'none',
    untilDate: null,
    skippedDates: [],
    location: '',
    notes: '',
  };
}

/** `startValues` holds `startDate`, `startTime` or both. The end moves by the same amount. */
export function setFormStart(values, startValues) {
  const previous = joinWallClocks(values);
  const { start } = joinWallClocks({ ...values, ...startValues });
  const end = addMinutes(previous.end, countMinutesBetween(previous.start, start));
  return { ...values, ...splitWallClocks(start, end) };
}

/** An event that ends at midnight does not cover the day that starts then. */
function getEndDateForAllDay(values, allDay) {
  const { start, end } = joinWallClocks(values);
  if (allDay && values.endTime === MIDNIGHT && values.endDate > values.startDate) {
    return addDays(values.endDate, -1);
  }
  if (!allDay && (values.endTime === MIDNIGHT || end <= start)) {
    return addDays(values.endDate, 1);
  }
  return values.endDate;
}

export function setFormAllDay(values, allDay) {
  const endDate = getEndDateForAllDay(values, allDay);
  return { ...values, allDay, endDate, hasUntimedSlots: false };
}

/** A start time replaces untimed slots. */
export function setFormStartTime(values, startTime) {
  const timedValues = values.hasUntimedSlots ? setFormAllDay(values, false) : values;
  return setFormStart(timedValues, { startTime });
}

/** A single event that becomes weekly takes the last day of `term`, unless that has passed. */
export function setFormRepeat(values, repeat, term) {
  const becomesWeekly = values.repeat === 'none' && isWeeklyRule(getRepeatOptionRule(repeat, null));
  const termEndDate = term?.endDate ?? null;
  if (becomesWeekly && termEndDate !== null && termEndDate >= values.startDate) {
    return { ...values, repeat, untilDate: values.untilDate ?? termEndDate };
  }
  return { ...values, repeat };
}

export function setFormDateSkipped(values, date, isSkipped) {
  const otherDates = values.skippedDates.filter((skippedDate) => skippedDate !== date);
  return { ...values, skippedDates: isSkipped ? [...otherDates, date].sort() : otherDates };
}

/** Converts `values` to draft fields. `ownRepeatRule` is the rule of the edited draft. */
export function getDraftFields(values, ownRepeatRule) {
  const rule = getRepeatOptionRule(values.repeat, ownRepeatRule);
  return {
    title: values.title.trim(),
    allDay: values.allDay,
    ...(values.allDay ? { start: values.startDate, end: values.endDate } : joinWallClocks(values)),
    timeZone: values.timeZone,
    repeatRule: canSetUntilDate(values) ? setUntilDate(rule, values.untilDate) : rule,
    location: values.location.trim() || null,
    notes: values.notes.trim() || null,
  };
}

// Instants are compared too, because a start in a daylight saving gap moves forward.
function hasValidEnd(values) {
  if (values.allDay) {
    return values.endDate >= values.startDate;
  }
  const { start, end } = joinWallClocks(values);
  const timeZone = isValidTimeZone(values.timeZone) ? values.timeZone : 'UTC';
  return end > start && toEpochMs(end, timeZone) > toEpochMs(start, timeZone);
}

/** Maps each invalid field to an error code. The result is empty for valid `values`. */
export function validateForm(values) {
  const errors = {};
  const titleLength = countCodePoints(values.title.trim());
  if (titleLength === 0) {
    errors.title = 'title_required';
  } else if (titleLength > MAX_TITLE_LENGTH) {
    errors.title = 'title_too_long';
  }
  if (!hasValidEnd(values)) {
    errors.end = values.allDay ? 'end_before_start' : 'end_not_after_start';
  }
  if (!isValidTimeZone(values.timeZone)) {
    errors.timeZone = 'time_zone_invalid';
  }
  const hasUntilDate = canSetUntilDate(values) && values.untilDate !== null;
  if (hasUntilDate && values.untilDate < values.startDate) {
    errors.untilDate = 'until_before_start';
  } else if (hasUntilDate && exceedsMaxSeriesLength(values.startDate, values.untilDate)) {
    errors.untilDate = 'range_too_long';
  }
  if (countCodePoints(values.notes.trim()) > MAX_NOTES_LENGTH) {
    errors.notes = 'notes_too_long';
  }
  return errors;
}
