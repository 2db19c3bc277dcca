// This build holds the five years on either side of its release in 60 kB; all years take 750 kB.
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

import { formatUtcWallClock, getTimePart, MS_PER_MINUTE, parseUtcWallClock } from './dates';

const FUTURE_YEAR_COUNT = 5;
const TIME_ZONE_NAMES = new Set(moment.tz.names());

export const LAST_ZONE_DATA_YEAR = parseInt(moment.tz.dataVersion, 10) + FUTURE_YEAR_COUNT;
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

/** Lists every known change of the UTC offset, in ascending order. */
export function listOffsetTransitions(timeZone) {
  const { untils, offsets } = getZone(timeZone);
  return untils
    .slice(0, -1)
    .map((epochMs, index) => ({
      epochMs,
      fromOffsetMinutes: toMinutesEast(offsets[index]),
      toOffsetMinutes: toMinutesEast(offsets[index + 1]),
    }))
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

export function listTimeZoneAbbreviations(timeZone) {
  return [...new Set(getZone(timeZone).abbrs)];
}
