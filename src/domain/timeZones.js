import moment from 'moment-timezone';

import {
  formatUtcWallClock,
  getDatePart,
  getTimePart,
  MS_PER_MINUTE,
  parseUtcWallClock,
} from './dates';

// January and July; in either hemisphere, daylight time applies in only one of them.
const SEASON_MONTH_INDEXES = [0, 6];
const TIME_ZONE_NAMES = new Set(moment.tz.names());

// The dates of one instant in two zones differ by at most this many days.
export const MAX_ZONE_DAY_DIFFERENCE = 2;

export function isValidTimeZone(timeZone) {
  return TIME_ZONE_NAMES.has(timeZone);
}

function getZone(timeZone) {
  if (!isValidTimeZone(timeZone)) {
    throw new RangeError(`timeZone=${timeZone} is not an IANA time zone name`);
  }
  return moment.tz.zone(timeZone);
}

// moment-timezone counts minutes west of UTC. Subtraction from 0 avoids a negative zero.
function toMinutesEast(minutesWest) {
  return 0 - minutesWest;
}

/** Returns minutes east of UTC. */
export function getUtcOffsetMinutes(epochMs, timeZone) {
  return toMinutesEast(getZone(timeZone).utcOffset(epochMs));
}

export function toWallClock(epochMs, timeZone) {
  return formatUtcWallClock(epochMs + getUtcOffsetMinutes(epochMs, timeZone) * MS_PER_MINUTE);
}

export function toLocalDate(epochMs, timeZone) {
  return getDatePart(toWallClock(epochMs, timeZone));
}

/** As in RFC 5545, a skipped or repeated `wallClock` takes the offset before the transition. */
export function toEpochMs(wallClock, timeZone) {
  const wallClockMs = parseUtcWallClock(wallClock);
  return wallClockMs + getZone(timeZone).parse(wallClockMs) * MS_PER_MINUTE;
}

export function convertWallClock(wallClock, sourceTimeZone, targetTimeZone) {
  return toWallClock(toEpochMs(wallClock, sourceTimeZone), targetTimeZone);
}

/** Formats 330 as `+05:30`. */
export function formatUtcOffset(offsetMinutes) {
  const sign = offsetMinutes < 0 ? '-' : '+';
  return sign + getTimePart(formatUtcWallClock(Math.abs(offsetMinutes) * MS_PER_MINUTE));
}

/** Lists the changes of the UTC offset from `startMs` to `endMs`, in ascending order. */
export function listOffsetTransitions(timeZone, startMs, endMs) {
  const { untils, offsets } = getZone(timeZone);
  return untils
    .map((epochMs, index) => ({
      epochMs,
      fromOffsetMinutes: toMinutesEast(offsets[index]),
      toOffsetMinutes: toMinutesEast(offsets[index + 1]),
    }))
    .filter(({ epochMs }) => startMs <= epochMs && epochMs <= endMs)
    .filter((transition) => transition.fromOffsetMinutes !== transition.toOffsetMinutes);
}

/** Returns `New York` for `America/New_York`. */
export function getTimeZoneCity(timeZone) {
  return timeZone.split('/').at(-1).replaceAll('_', ' ');
}

/** Lists UTC and the zones of every country, without legacy aliases. */
export function listTimeZones() {
  const countryZones = moment.tz.countries().flatMap((code) => moment.tz.zonesForCountry(code));
  return [...new Set(['UTC', ...countryZones])];
}

/** Lists the abbreviations of standard and daylight time in the year of `epochMs`. */
export function listTimeZoneAbbreviations(timeZone, epochMs) {
  const year = new Date(epochMs).getUTCFullYear();
  return SEASON_MONTH_INDEXES.map((monthIndex) =>
    getZone(timeZone).abbr(Date.UTC(year, monthIndex)),
  );
}
