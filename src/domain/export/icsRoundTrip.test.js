import { array, assert, constantFrom, integer, pre, property, record, string } from 'fast-check';

import { buildCapture, buildEvent, editFirstDraft } from '../../testing/domainFixtures';
import { exportIcs, parseIcsEvents, readIcsOccurrences } from '../../testing/icsReader';
import { addDays, addMinutes, getTimePart, joinDateAndTime, MS_PER_MINUTE } from '../dates';
import { formatRepeatRule } from '../schedule/recurrence';
import { getUtcOffsetMinutes, toEpochMs } from '../timeZones';

const RUN_OPTIONS = { seed: 20270109, numRuns: 150 };
const TRANSITION_MARGIN_MS = 180 * MS_PER_MINUTE;
const TIME_ZONES = [
  'Europe/London',
  'America/New_York',
  'Australia/Sydney',
  'Australia/Lord_Howe',
  'Pacific/Chatham',
  'America/Santiago',
  'America/Asuncion',
  'America/Nuuk',
  'Africa/Cairo',
  'Africa/Casablanca',
  'Asia/Gaza',
  'Asia/Jerusalem',
  'Asia/Tehran',
  'Asia/Kathmandu',
  'Asia/Shanghai',
  'UTC',
];

const characterArbitrary = constantFrom(...'an ,;:"\\\n课é📚');
const seriesArbitrary = record({
  title: string({ unit: characterArbitrary, maxLength: 150, size: 'max' }).map(
    (text) => `[${text}]`,
  ),
  date: integer({ min: 0, max: 11_000 }).map((dayCount) => addDays('2012-01-01', dayCount)),
  startTime: integer({ min: 0, max: 1439 }).map((minute) =>
    getTimePart(addMinutes('2025-01-01T00:00', minute)),
  ),
  allDay: constantFrom(false, false, false, true),
  timeZone: constantFrom(...TIME_ZONES),
  frequency: constantFrom('DAILY', 'WEEKLY'),
  interval: integer({ min: 1, max: 3 }),
  inclusionFlags: array(constantFrom(true, true, false), {
    minLength: 1,
    maxLength: 40,
    size: 'max',
  }),
});

// ical.js resolves skipped and repeated wall clocks differently from RFC 5545.
function isNearTransition(epochMs, timeZone) {
  const offsetBefore = getUtcOffsetMinutes(epochMs - TRANSITION_MARGIN_MS, timeZone);
  return offsetBefore !== getUtcOffsetMinutes(epochMs + TRANSITION_MARGIN_MS, timeZone);
}

function exportSeries({ frequency, interval, inclusionFlags, allDay, ...eventFields }) {
  const { date, startTime, timeZone } = eventFields;
  const stepDayCount = frequency === 'WEEKLY' ? interval * 7 : interval;
  const dates = inclusionFlags.map((_, index) => addDays(date, index * stepDayCount));
  const includedDates = dates.filter((_, index) => inclusionFlags[index]);
  const skippedDates = dates.filter((_, index) => !inclusionFlags[index]);
  const instants = includedDates.map((day) => toEpochMs(joinDateAndTime(day, startTime), timeZone));
  pre(instants.length > 0 && !instants.some((epochMs) => isNearTransition(epochMs, timeZone)));

  const recurrence = formatRepeatRule({ frequency, interval, untilDate: dates.at(-1) });
  const capture = buildCapture([buildEvent({ ...eventFields, endTime: null, recurrence })]);
  const content = exportIcs(editFirstDraft(capture, { allDay, skippedDates }));
  return { content, expectedStarts: allDay ? includedDates : instants };
}

function assertForAllSeries(predicate) {
  assert(property(seriesArbitrary, predicate), RUN_OPTIONS);
}

describe('an .ics file read by ical.js', () => {
  it('has the same titles and occurrences', () => {
    assertForAllSeries((series) => {
      const { content, expectedStarts } = exportSeries(series);

      expect(readIcsOccurrences(content)).toEqual(
        expectedStarts.map((start) => ({ title: series.title, start })),
      );
    });
  });

  it('has the same end instant', () => {
    assertForAllSeries((series) => {
      const { content, expectedStarts } = exportSeries({ ...series, allDay: false });

      const [event] = parseIcsEvents(content);

      expect(event.endDate.toUnixTime() * 1000).toBe(expectedStarts[0] + 60 * MS_PER_MINUTE);
    });
  });

  it('has no line of more than 75 octets', () => {
    assertForAllSeries((series) => {
      const lines = exportSeries(series).content.split('\r\n');

      expect(lines.filter((line) => Buffer.byteLength(line) > 75)).toEqual([]);
    });
  });
});
