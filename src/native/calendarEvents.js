/** Converts between the calendar values of docs/services.md and those of expo-calendar. */

import { Platform } from 'react-native';

import {
  addDays,
  countMinutesBetween,
  joinDateAndTime,
  MIDNIGHT,
  MS_PER_MINUTE,
  MS_PER_SECOND,
} from '../domain/dates';
import { toEpochMs, toLocalDate } from '../domain/timeZones';

// Covers every UTC offset, and an overnight event, which Android lists only if it ends in range.
const QUERY_PADDING_DAY_COUNT = 2;

/**
 * On Android, expo-calendar stores a bounded series with a DTEND, which hides its later
 * occurrences, and an all-day series with a DURATION that the provider rejects.
 */
export function canStoreSeries({ allDay, isBounded }) {
  return Platform.OS !== 'android' || (!allDay && !isBounded);
}

function getStartOfDay(date, timeZone) {
  return new Date(toEpochMs(joinDateAndTime(date, MIDNIGHT), timeZone));
}

function getEndOfDay(date, timeZone) {
  return new Date(getStartOfDay(addDays(date, 1), timeZone).getTime() - MS_PER_SECOND);
}

function getAllDayTimeZone(deviceTimeZone) {
  return Platform.OS === 'android' ? 'UTC' : deviceTimeZone;
}

function buildZoneFields(timeZone) {
  // Android defaults endTimeZone to the device's zone.
  return Platform.OS === 'android' ? { timeZone, endTimeZone: timeZone } : { timeZone };
}

function buildTimedFields({ start, end }, timeZone) {
  const startMs = toEpochMs(start, timeZone);
  let endMs = toEpochMs(end, timeZone);
  // A start in a DST gap moves forward and can pass the end, which iOS rejects.
  if (endMs <= startMs) {
    endMs = startMs + countMinutesBetween(start, end) * MS_PER_MINUTE;
  }
  return { startDate: new Date(startMs), endDate: new Date(endMs), ...buildZoneFields(timeZone) };
}

function buildAllDayFields({ start, end }, timeZone) {
  const startDate = getStartOfDay(start, timeZone);
  // Android requires an exclusive endDate; iOS takes one inside the last day, and no zone.
  if (Platform.OS === 'android') {
    const endDate = getStartOfDay(addDays(end, 1), timeZone);
    return { startDate, endDate, ...buildZoneFields(timeZone) };
  }
  return { startDate, endDate: getEndOfDay(end, timeZone) };
}

function buildRecurrenceRule({ frequency, interval, untilDate }, timeZone) {
  const rule = { frequency: frequency.toLowerCase(), interval };
  return untilDate ? { ...rule, endDate: getEndOfDay(untilDate, timeZone) } : rule;
}

function buildAlarm(reminderMinutes) {
  // Subtraction from 0 avoids a negative zero.
  const relativeOffset = 0 - reminderMinutes;
  return Platform.OS === 'android' ? { relativeOffset, method: 'alert' } : { relativeOffset };
}

export function buildEventDetails(event, deviceTimeZone) {
  const { title, allDay, location, notes, reminderMinutes, recurrence } = event;
  const timeZone = allDay ? getAllDayTimeZone(deviceTimeZone) : event.timeZone;
  // iOS throws on a null location, notes or alarms, so absent values are omitted.
  return {
    title,
    allDay,
    ...(allDay ? buildAllDayFields(event, timeZone) : buildTimedFields(event, timeZone)),
    ...(location && { location }),
    ...(notes && { notes }),
    ...(Number.isInteger(reminderMinutes) && { alarms: [buildAlarm(reminderMinutes)] }),
    ...(recurrence && { recurrenceRule: buildRecurrenceRule(recurrence, timeZone) }),
  };
}

export function buildQueryRange({ startDate, endDate }) {
  return {
    start: getStartOfDay(addDays(startDate, -QUERY_PADDING_DAY_COUNT), 'UTC'),
    end: getEndOfDay(addDays(endDate, QUERY_PADDING_DAY_COUNT), 'UTC'),
  };
}

export function parseListedEvent({ id, title, allDay, startDate }, deviceTimeZone) {
  const startMs = new Date(startDate).getTime();
  return {
    deviceEventId: id,
    title: title ?? '',
    allDay,
    start: allDay ? toLocalDate(startMs, getAllDayTimeZone(deviceTimeZone)) : startMs,
  };
}
