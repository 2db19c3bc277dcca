import { getCalendars, getLocales } from 'expo-localization';

import { MINUTES_PER_HOUR } from '../domain/dates';
import { isValidTimeZone } from '../domain/timeZones';

/** A device can report no zone, or a name such as `GMT+08:00` that is not in the IANA database. */
function resolveTimeZone(reportedTimeZone) {
  // Like getTimezoneOffset, the Etc zones count westwards: Etc/GMT-8 is UTC+8.
  const hoursWest = new Date().getTimezoneOffset() / MINUTES_PER_HOUR;
  const fixedOffsetZone = `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
  return [reportedTimeZone, fixedOffsetZone].find(isValidTimeZone) ?? 'UTC';
}

export const locale = {
  getDeviceLocale() {
    const [{ languageTag, languageCode }] = getLocales();
    const [{ timeZone, uses24hourClock }] = getCalendars();
    return {
      languageTag,
      languageCode: languageCode ?? languageTag.split('-')[0],
      timeZone: resolveTimeZone(timeZone),
      uses24HourClock: uses24hourClock ?? true,
    };
  },
};
