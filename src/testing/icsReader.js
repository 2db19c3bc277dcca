import ICAL from 'ical.js';

import { buildIcsContent } from '../domain/export/ics';

const MAX_OCCURRENCE_COUNT = 500;

export function exportIcs(capture) {
  return buildIcsContent(capture, Date.parse('2027-01-09T08:05:03.250Z'));
}

function formatTime(time) {
  return time.isDate ? time.toString() : time.toUnixTime() * 1000;
}

function listEventOccurrences(event) {
  const iterator = event.iterator();
  const occurrences = [];
  while (occurrences.length < MAX_OCCURRENCE_COUNT && iterator.next()) {
    occurrences.push({ title: event.summary, start: formatTime(iterator.last) });
  }
  return occurrences;
}

/** ical.js has no zone database, so it resolves each TZID from the file's own VTIMEZONE. */
export function parseIcsEvents(content) {
  const calendar = new ICAL.Component(ICAL.parse(content));
  return calendar.getAllSubcomponents('vevent').map((component) => new ICAL.Event(component));
}

/** Lists `{ title, start }`, with `start` as the calendar service lists it. */
export function readIcsOccurrences(content) {
  return parseIcsEvents(content).flatMap(listEventOccurrences);
}
