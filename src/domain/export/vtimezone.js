import { groupBy } from '../collections';
import {
  addDays,
  DAYS_PER_WEEK,
  formatUtcWallClock,
  getDatePart,
  getTimePart,
  getWeekdayIndex,
  MS_PER_MINUTE,
} from '../dates';
import {
  formatUtcOffset,
  getUtcOffsetMinutes,
  LAST_ZONE_DATA_YEAR,
  listOffsetTransitions,
} from '../timeZones';
import { formatLocalDateTime } from './icsValues';

const WEEKDAY_CODES = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];
const FIXED_OFFSET_ONSET = '1970-01-01T00:00';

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
  if (
    transitions.every(
      ({ onset, month }) => splitDate(addDays(onset, DAYS_PER_WEEK)).month !== month,
    )
  ) {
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

// Only a pattern that occurs every year until the zone data ends is written as a rule.
function findYearlyRule(transitions) {
  const { year: firstYear, month } = transitions[0];
  const lastYear = transitions.at(-1).year;
  const isOngoing = lastYear >= LAST_ZONE_DATA_YEAR && lastYear > firstYear;
  const isYearly = transitions.length === lastYear - firstYear + 1;
  const dayRule = isOngoing && isYearly ? findDayRule(transitions) : null;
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

function buildFixedOffsetLines(offsetMinutes) {
  return buildObservanceLines({
    onset: FIXED_OFFSET_ONSET,
    fromOffsetMinutes: offsetMinutes,
    toOffsetMinutes: offsetMinutes,
  });
}

// Outlook mishandles RDATE lists, so each irregular transition is an observance of its own.
function buildPatternLines(transitions, firstEpochMs) {
  const rule = findYearlyRule(transitions);
  if (rule !== null) {
    return buildObservanceLines(transitions[0], rule);
  }
  return transitions
    .filter((transition) => transition.epochMs >= firstEpochMs)
    .flatMap((transition) => buildObservanceLines(transition));
}

/** Returns the lines of a VTIMEZONE that is correct from `firstEpochMs` onwards. */
export function buildTimeZoneLines(timeZone, firstEpochMs) {
  const transitions = listOffsetTransitions(timeZone).map(addOnset);
  const activeTransition = transitions.filter(({ epochMs }) => epochMs <= firstEpochMs).at(-1);
  const patterns = [...groupBy(transitions, getYearlyPatternKey).values()];
  return [
    'BEGIN:VTIMEZONE',
    `TZID:${timeZone}`,
    ...(activeTransition ? [] : buildFixedOffsetLines(getUtcOffsetMinutes(firstEpochMs, timeZone))),
    ...patterns.flatMap((pattern) =>
      buildPatternLines(pattern, activeTransition?.epochMs ?? firstEpochMs),
    ),
    'END:VTIMEZONE',
  ];
}
