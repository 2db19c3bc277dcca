/**
 * Arithmetic on dates (`YYYY-MM-DD`), times (`HH:mm`) and wall clocks (`YYYY-MM-DDTHH:mm`).
 * Values are read as UTC, so no result depends on the process zone. They sort as strings.
 */

export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60_000;
export const MINUTES_PER_HOUR = 60;
export const HOURS_PER_DAY = 24;
export const MINUTES_PER_DAY = HOURS_PER_DAY * MINUTES_PER_HOUR;
export const DAYS_PER_WEEK = 7;
export const MIDNIGHT = '00:00';

const MS_PER_DAY = MINUTES_PER_DAY * MS_PER_MINUTE;
const DATE_LENGTH = 'YYYY-MM-DD'.length;
const WALL_CLOCK_LENGTH = 'YYYY-MM-DDTHH:mm'.length;
const SATURDAY_INDEX = 5;

/** Accepts a wall clock or a date. */
export function getDatePart(value) {
  return value.slice(0, DATE_LENGTH);
}

export function getTimePart(wallClock) {
  return wallClock.slice(DATE_LENGTH + 1);
}

export function joinDateAndTime(date, time) {
  return `${date}T${time}`;
}

export function parseUtcWallClock(wallClock) {
  return Date.parse(`${wallClock}:00Z`);
}

export function formatUtcWallClock(epochMs) {
  return new Date(epochMs).toISOString().slice(0, WALL_CLOCK_LENGTH);
}

function parseUtcDate(value) {
  return Date.parse(getDatePart(value));
}

/** Returns a date for a date, and a wall clock with the same time for a wall clock. */
export function addDays(value, dayCount) {
  const midnight = formatUtcWallClock(parseUtcDate(value) + dayCount * MS_PER_DAY);
  return getDatePart(midnight) + value.slice(DATE_LENGTH);
}

export function addMinutes(wallClock, minuteCount) {
  return formatUtcWallClock(parseUtcWallClock(wallClock) + minuteCount * MS_PER_MINUTE);
}

/** Counts calendar days; the time part of a wall clock is ignored. */
export function countDaysBetween(start, end) {
  return (parseUtcDate(end) - parseUtcDate(start)) / MS_PER_DAY;
}

export function countMinutesBetween(startWallClock, endWallClock) {
  return (parseUtcWallClock(endWallClock) - parseUtcWallClock(startWallClock)) / MS_PER_MINUTE;
}

export function getYear(date) {
  return new Date(parseUtcDate(date)).getUTCFullYear();
}

export function getDayOfMonth(date) {
  return new Date(parseUtcDate(date)).getUTCDate();
}

/** Monday is 0 and Sunday is 6. */
export function getWeekdayIndex(date) {
  const sundayBasedIndex = new Date(parseUtcDate(date)).getUTCDay();
  return (sundayBasedIndex + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
}

export function isWeekend(date) {
  return getWeekdayIndex(date) >= SATURDAY_INDEX;
}

/** Returns the Monday on or before `date`. */
export function getWeekStartDate(date) {
  return addDays(date, -getWeekdayIndex(date));
}

export function findWeekdayOnOrAfter(date, weekdayIndex) {
  return addDays(date, (weekdayIndex - getWeekdayIndex(date) + DAYS_PER_WEEK) % DAYS_PER_WEEK);
}

export function isDateInRange(date, { startDate, endDate }) {
  return startDate <= date && date <= endDate;
}

export function listDatesInRange({ startDate, endDate }, stepDayCount = 1) {
  const lastOffset = countDaysBetween(startDate, endDate);
  const dates = [];
  for (let offset = 0; offset <= lastOffset; offset += stepDayCount) {
    dates.push(addDays(startDate, offset));
  }
  return dates;
}

/** Returns the smallest range that contains `dates`, or null if there are none. */
export function getEnclosingDateRange(dates) {
  if (dates.length === 0) {
    return null;
  }
  const sortedDates = [...dates].sort();
  return { startDate: sortedDates[0], endDate: sortedDates.at(-1) };
}

/** Returns the `start` and `end` of an event moved to `date`, with its times and length kept. */
export function moveToDate({ start, end }, date) {
  const dayCount = countDaysBetween(start, date);
  return { start: addDays(start, dayCount), end: addDays(end, dayCount) };
}

/** Comparator for objects with a `start`. A date sorts before the wall clocks of that day. */
export function compareByStart(first, second) {
  if (first.start === second.start) {
    return 0;
  }
  return first.start < second.start ? -1 : 1;
}
