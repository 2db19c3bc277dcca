/**
 * The native pickers take instants. A time is shown in UTC, where no DST gap can shift it. A date
 * is shown at noon in the device's zone, so that the calendar marks the right day as today.
 */

import dayjs from 'dayjs';

import {
  formatUtcWallClock,
  getTimePart,
  joinDateAndTime,
  parseUtcWallClock,
} from '../../domain/dates';

const TIME_REFERENCE_DATE = '2001-01-01';
const NOON = '12:00';

export function getNativePickerProps(mode, value) {
  if (mode === 'time') {
    const epochMs = parseUtcWallClock(joinDateAndTime(TIME_REFERENCE_DATE, value));
    return { mode, value: new Date(epochMs), timeZoneName: 'UTC' };
  }
  return { mode, value: dayjs(joinDateAndTime(value, NOON)).toDate() };
}

export function formatPickedDate(mode, date) {
  if (mode === 'time') {
    return getTimePart(formatUtcWallClock(date.getTime()));
  }
  return dayjs(date).format('YYYY-MM-DD');
}
