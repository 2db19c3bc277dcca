/** Converts an extracted event to a draft. */

import { groupBy } from '../collections';
import {
  addDays,
  addMinutes,
  findWeekdayOnOrAfter,
  getWeekdayIndex,
  joinDateAndTime,
} from '../dates';
import { draftSchema } from '../records';
import { getUntilDate, isWeeklyRule } from '../schedule/recurrence';
import { applySlotTimes } from '../schedule/slots';
import { applyTerm } from '../schedule/term';
import { isValidTimeZone } from '../timeZones';
import { setWarnings } from './warnings';

/** Returns the zone that most of `events` state, or null if none states one. */
export function findSourceTimeZone(events) {
  const timeZones = events.map((event) => event.timeZone).filter(isValidTimeZone);
  const groups = [...groupBy(timeZones, (timeZone) => timeZone).values()];
  const maxCount = Math.max(...groups.map((group) => group.length));
  return groups.find((group) => group.length === maxCount)?.[0] ?? null;
}

function getTiming({ date, endDate, startTime, endTime }, defaultDurationMin) {
  const lastDate = endDate !== null && endDate > date ? endDate : date;
  if (startTime === null) {
    return { allDay: true, start: date, end: lastDate, warnings: [] };
  }
  const start = joinDateAndTime(date, startTime);
  if (endTime === null) {
    const end = addMinutes(joinDateAndTime(lastDate, startTime), defaultDurationMin);
    return { allDay: false, start, end, warnings: ['end_time_defaulted'] };
  }
  const end = joinDateAndTime(lastDate, endTime);
  if (end <= start) {
    return { allDay: false, start, end: addDays(end, 1), warnings: ['end_date_rolled_over'] };
  }
  return { allDay: false, start, end, warnings: [] };
}

// A bound that the server took from `sourceTerm` is not the series' own.
function getTermFields(event, sourceTerm) {
  if (event.weekNumbers.length > 0) {
    const weekNumbers = [...new Set(event.weekNumbers)].sort((first, second) => first - second);
    return { weekNumbers, followsTermBreaks: true };
  }
  if (!isWeeklyRule(event.recurrence)) {
    return {};
  }
  const startsWithTerm =
    sourceTerm !== null &&
    event.date === findWeekdayOnOrAfter(sourceTerm.startDate, getWeekdayIndex(event.date));
  const untilDate = getUntilDate(event.recurrence);
  const followsTermStart = startsWithTerm || event.warnings.includes('date_inferred');
  const followsTermEnd = untilDate === null || untilDate === sourceTerm?.endDate;
  return {
    followsTermStart,
    followsTermEnd,
    followsTermBreaks: followsTermStart || followsTermEnd,
  };
}

/** `sourceTimeZone` and `sourceTerm` are what the event's source states, or null. */
export function createExtractedDraft(capture, event, options) {
  const { id, defaultDurationMin, sourceTimeZone, sourceTerm } = options;
  const { warnings: timingWarnings, ...timing } = getTiming(event, defaultDurationMin);
  const hasOwnTimeZone = isValidTimeZone(event.timeZone) && event.timeZone !== sourceTimeZone;
  const draft = draftSchema.parse({
    id,
    uid: id,
    captureId: capture.id,
    title: event.title,
    ...timing,
    timeZone: hasOwnTimeZone ? event.timeZone : capture.timeZone,
    hasOwnTimeZone,
    location: event.location,
    notes: event.notes,
    repeatRule: event.recurrence,
    ...getTermFields(event, sourceTerm),
    slotCodes: event.startTime === null ? event.slotCodes : [],
    extractedEvent: event,
  });
  const warnedDraft = setWarnings(draft, [...event.warnings, ...timingWarnings]);
  return applyTerm(applySlotTimes(warnedDraft, capture.slotTimes), capture.term);
}
