import { groupBy } from '../collections';
import {
  addDays,
  DAYS_PER_WEEK,
  formatUtcWallClock,
  getDatePart,
  getTimePart,
  getWeekdayIndex,
  getYear,
  MS_PER_MINUTE,
} from '../dates';
import { MAX_SERIES_YEAR_COUNT } from '../limits';
import { formatUtcOffset, getUtcOffsetMinutes, listOffsetTransitions } from '../timeZones';
import { formatLocalDateTime } from './icsValues';

const WEEKDAY_CODES = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];
// Covers the longest bounded series, and enough years for a rule to fall on each of its days.
const LOOKAHEAD_YEAR_COUNT = MAX_SERIES_YEAR_COUNT + 2;

function splitDate(wallClock) {
  const [year, month, day] = getDatePart(wallClock).split('-').map(Number);
  return { year, month, day };
}

// The onset is the wall clock at which a transition happens, in the offset before it.
function addOnset(transition) {
  const onset = formatUtcWallClock(
    transition.epochMs + transition.fromOffsetMinutes * MS_PER_MINUTE,
  );
  return { ...transition, onset, ...splitDate(onset) };
}

function isInLastWeekOfMonth({ onset, month }) {
  return splitDate(addDays(onset, DAYS_PER_WEEK)).month !== month;
}

function getYearlyPatternKey({ fromOffsetMinutes, toOffsetMinutes, month, onset }) {
  return [
    fromOffsetMinutes,
    toOffsetMinutes,
    month,
    getWeekdayIndex(onset),
    getTimePart(onset),
  ].join();
}

// Tries "last Sunday", "second Sunday" and "Sunday on or after the 2nd", in that order.
function findDayRule(transitions) {
  const weekdayCode = WEEKDAY_CODES[getWeekdayIndex(transitions[0].onset)];
  if (transitions.every(isInLastWeekOfMonth)) {
    return `BYDAY=-1${weekdayCode}`;
  }
  const days = transitions.map((transition) => transition.day);
  const firstDay = Math.min(...days);
  const lastDay = Math.max(...days);
  const weekOrdinal = Math.ceil(firstDay / DAYS_PER_WEEK);
  if (lastDay <= weekOrdinal * DAYS_PER_WEEK) {
    return `BYDAY=${weekOrdinal}${weekdayCode}`;
  }
  if (lastDay - firstDay === DAYS_PER_WEEK - 1) {
    const monthDays = Array.from({ length: DAYS_PER_WEEK }, (_, index) => firstDay + index);
    return `BYDAY=${weekdayCode};BYMONTHDAY=${monthDays.join()}`;
  }
  return null;
}

// Only a pattern that recurs every year until `lastYear` is written as a rule.
function findYearlyRule(transitions, lastYear) {
  const { year: firstYear, month } = transitions[0];
  const isYearly = transitions.length > 1 && transitions.length === lastYear - firstYear + 1;
  const dayRule = isYearly ? findDayRule(transitions) : null;
  return dayRule === null ? null : `FREQ=YEARLY;BYMONTH=${month};${dayRule}`;
}

function buildObservanceLines({ onset, fromOffsetMinutes, toOffsetMinutes }, rule = null) {
  const name = toOffsetMinutes > fromOffsetMinutes ? 'DAYLIGHT' : 'STANDARD';
  return [
    `BEGIN:${name}`,
    `DTSTART:${formatLocalDateTime(onset)}`,
    `TZOFFSETFROM:${formatUtcOffset(fromOffsetMinutes).replace(':', '')}`,
    `TZOFFSETTO:${formatUtcOffset(toOffsetMinutes).replace(':', '')}`,
    ...(rule === null ? [] : [`RRULE:${rule}`]),
    `END:${name}`,
  ];
}

function buildFixedOffsetLines(timeZone, epochMs) {
  const offsetMinutes = getUtcOffsetMinutes(epochMs, timeZone);
  return buildObservanceLines({
    onset: formatUtcWallClock(epochMs),
    fromOffsetMinutes: offsetMinutes,
    toOffsetMinutes: offsetMinutes,
  });
}

// Outlook mishandles RDATE lists, so each irregular transition is an observance of its own.
function buildPatternLines(transitions, lastYear) {
  const rule = findYearlyRule(transitions, lastYear);
  return rule === null
    ? transitions.flatMap((transition) => buildObservanceLines(transition))
    : buildObservanceLines(transitions[0], rule);
}

/** Returns the lines of a VTIMEZONE for events and series with the wall clocks `starts`. */
export function buildTimeZoneLines(timeZone, starts) {
  const years = starts.map(getYear);
  const precedingYear = Math.min(...years) - 1;
  const lastYear = Math.max(...years) + LOOKAHEAD_YEAR_COUNT;
  const startMs = Date.UTC(precedingYear, 0);
  const endMs = Date.UTC(lastYear + 1, 0);
  const transitions = listOffsetTransitions(timeZone, startMs, endMs).map(addOnset);
  const hasInitialObservance = transitions[0]?.year === precedingYear;
  const patterns = [...groupBy(transitions, getYearlyPatternKey).values()];
  return [
    'BEGIN:VTIMEZONE',
    `TZID:${timeZone}`,
    ...(hasInitialObservance ? [] : buildFixedOffsetLines(timeZone, startMs)),
    ...patterns.flatMap((pattern) => buildPatternLines(pattern, lastYear)),
    'END:VTIMEZONE',
  ];
}
