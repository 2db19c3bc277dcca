import { groupBy } from '../collections';
import { addDays, moveToDate } from '../dates';
import { listSelectedDrafts } from '../drafts/selection';
import { trimSeries } from '../schedule/occurrences';
import { sanitizeText } from '../text';
import { toLocalDate } from '../timeZones';
import {
  formatDate,
  formatLocalDateTime,
  formatRecurrenceRule,
  formatUtcDateTime,
} from './icsValues';
import { buildTimeZoneLines } from './vtimezone';

export const ICS_MIME_TYPE = 'text/calendar';

const PRODUCT_ID = '-//Dateglean//Dateglean//EN';
const LINE_ENDING = '\r\n';
const MAX_LINE_OCTET_COUNT = 75;
// The first code points that need more than one, two, three and four octets in UTF-8.
const UTF8_CODE_POINT_LIMITS = [0x80, 0x800, 0x10000, Infinity];

function countOctets(character) {
  const codePoint = character.codePointAt(0);
  return UTF8_CODE_POINT_LIMITS.findIndex((limit) => codePoint < limit) + 1;
}

// Folds between code points. The space that starts a continuation line counts as one octet.
function foldLine(line) {
  let foldedLine = '';
  let lineOctetCount = 0;
  for (const character of line) {
    const octetCount = countOctets(character);
    if (lineOctetCount + octetCount > MAX_LINE_OCTET_COUNT) {
      foldedLine += `${LINE_ENDING} `;
      lineOctetCount = 1;
    }
    foldedLine += character;
    lineOctetCount += octetCount;
  }
  return foldedLine;
}

function buildTextLines(name, text) {
  if (!text) {
    return [];
  }
  const escapedText = sanitizeText(text)
    .replace(/[\\;,]/g, '\\$&')
    .replaceAll('\n', '\\n');
  return [`${name}:${escapedText}`];
}

function buildTimeLine(name, value, { allDay, timeZone }) {
  return allDay
    ? `${name};VALUE=DATE:${formatDate(value)}`
    : `${name};TZID=${timeZone}:${formatLocalDateTime(value)}`;
}

function buildRecurrenceLines(draft) {
  if (draft.repeatRule === null) {
    return [];
  }
  const excludedStarts = draft.excludedDates.map((date) => moveToDate(draft, date).start);
  return [
    `RRULE:${formatRecurrenceRule(draft)}`,
    ...excludedStarts.map((start) => buildTimeLine('EXDATE', start, draft)),
  ];
}

function buildAlarmLines(draft, reminderMinutes) {
  if (reminderMinutes === null) {
    return [];
  }
  return [
    'BEGIN:VALARM',
    'ACTION:DISPLAY',
    ...buildTextLines('DESCRIPTION', draft.title),
    `TRIGGER:-PT${reminderMinutes}M`,
    'END:VALARM',
  ];
}

function buildEventLines(draft, reminderMinutes, nowMs) {
  return [
    'BEGIN:VEVENT',
    `UID:${draft.uid}`,
    `DTSTAMP:${formatUtcDateTime(nowMs)}`,
    `SEQUENCE:${draft.sequence}`,
    buildTimeLine('DTSTART', draft.start, draft),
    buildTimeLine('DTEND', draft.allDay ? addDays(draft.end, 1) : draft.end, draft),
    ...buildRecurrenceLines(draft),
    ...buildTextLines('SUMMARY', draft.title),
    ...buildTextLines('LOCATION', draft.location),
    ...buildTextLines('DESCRIPTION', draft.notes),
    ...buildAlarmLines(draft, reminderMinutes),
    'END:VEVENT',
  ];
}

function buildAllTimeZoneLines(drafts) {
  const timedDrafts = drafts.filter((draft) => !draft.allDay);
  return [...groupBy(timedDrafts, (draft) => draft.timeZone)].flatMap(([timeZone, zoneDrafts]) => {
    const starts = zoneDrafts.map((draft) => draft.start);
    return buildTimeZoneLines(timeZone, starts);
  });
}

/** Returns the RFC 5545 text for the selected drafts, which must have no export blockers. */
export function buildIcsContent(capture, nowMs) {
  const drafts = listSelectedDrafts(capture).map(trimSeries);
  const lines = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    `PRODID:${PRODUCT_ID}`,
    ...buildAllTimeZoneLines(drafts),
    ...drafts.flatMap((draft) => buildEventLines(draft, capture.reminderMinutes, nowMs)),
    'END:VCALENDAR',
  ];
  return lines.map((line) => foldLine(line) + LINE_ENDING).join('');
}

export function getIcsFileName(nowMs, deviceTimeZone) {
  return `events-${formatDate(toLocalDate(nowMs, deviceTimeZone))}.ics`;
}
