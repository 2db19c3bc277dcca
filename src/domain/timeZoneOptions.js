/** The searchable list of time zones. */

import { MINUTES_PER_HOUR } from './dates';
import { normalizeText } from './text';
import {
  getTimeZoneCity,
  getUtcOffsetMinutes,
  isValidTimeZone,
  listTimeZoneAbbreviations,
  listTimeZones,
} from './timeZones';

const OFFSET_QUERY_PATTERN = /^(?:utc|gmt)?([+-])(\d{1,2}):?(\d{2})?$/;

/** Sorts from west to east, an order that holds in every language, and then by name. */
function sortByOffset(timeZones, epochMs) {
  return [...timeZones]
    .sort()
    .sort(
      (first, second) => getUtcOffsetMinutes(epochMs, first) - getUtcOffsetMinutes(epochMs, second),
    );
}

/** Lists `pinnedZones`, then the zones that have `{ aliases }` in `namesByTimeZone`, then the rest. */
export function listTimeZoneOptions({ epochMs, pinnedZones, namesByTimeZone }) {
  const timeZones = new Set([
    ...pinnedZones.filter(isValidTimeZone),
    ...sortByOffset(namesByTimeZone.keys(), epochMs),
    ...sortByOffset(listTimeZones(), epochMs),
  ]);
  return [...timeZones].map((timeZone) => {
    const aliases = namesByTimeZone.get(timeZone)?.aliases ?? [];
    const abbreviations = listTimeZoneAbbreviations(timeZone, epochMs);
    const names = [timeZone, getTimeZoneCity(timeZone), ...abbreviations];
    return {
      timeZone,
      aliases,
      offsetMinutes: getUtcOffsetMinutes(epochMs, timeZone),
      searchTerms: [...names, ...aliases].map(normalizeText),
    };
  });
}

/** Returns minutes east of UTC for a query such as `gmt+8` or `-03:30`, and otherwise null. */
function parseOffsetQuery(normalizedQuery) {
  const match = OFFSET_QUERY_PATTERN.exec(normalizedQuery);
  if (match === null) {
    return null;
  }
  const [, sign, hours, minutes = 0] = match;
  const offsetMinutes = Number(hours) * MINUTES_PER_HOUR + Number(minutes);
  return sign === '-' ? -offsetMinutes : offsetMinutes;
}

/** Matches an offset, or else a part of a search term. Whole-term matches come first. */
export function searchTimeZoneOptions(options, query) {
  const normalizedQuery = normalizeText(query);
  const offsetMinutes = parseOffsetQuery(normalizedQuery);
  if (offsetMinutes !== null) {
    return options.filter((option) => option.offsetMinutes === offsetMinutes);
  }
  const exactMatches = options.filter(({ searchTerms }) => searchTerms.includes(normalizedQuery));
  const partialMatches = options.filter(({ searchTerms }) =>
    searchTerms.some((term) => term.includes(normalizedQuery)),
  );
  return [...new Set([...exactMatches, ...partialMatches])];
}

/** Returns the alias through which `query` matches an option shown as `city`, or else null. */
export function findMatchedAlias({ aliases }, city, query) {
  const name = [city, ...aliases].find((text) =>
    normalizeText(text).includes(normalizeText(query)),
  );
  return name === undefined || name === city ? null : name;
}
