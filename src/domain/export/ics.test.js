import { formatOccurrences } from '../../testing/calendarHarness';
import {
  buildCapture,
  buildEvent,
  buildUntimedEvent,
  buildWeeklyEvent,
  editFirstDraft,
} from '../../testing/domainFixtures';
import { exportIcs, parseIcsEvents, readIcsOccurrences } from '../../testing/icsReader';
import { setDraftSelected } from '../drafts/selection';
import { getIcsFileName } from './ics';

const LONDON_SERIES = { date: '2027-03-22', recurrence: 'FREQ=WEEKLY;UNTIL=20270329' };
const MADRID_EVENT = {
  date: '2027-06-15',
  startTime: '10:00',
  endTime: null,
  timeZone: 'Europe/Madrid',
};
const LOS_ANGELES_SERIES = {
  date: '2027-04-08',
  startTime: '19:00',
  endTime: null,
  timeZone: 'America/Los_Angeles',
  recurrence: 'FREQ=WEEKLY;UNTIL=20270429',
};

function exportEvent(eventFields, captureFields) {
  return exportIcs(buildCapture([buildEvent(eventFields)], captureFields));
}

describe('buildIcsContent', () => {
  it('writes a complete calendar for an all-day event', () => {
    const capture = buildCapture([buildUntimedEvent({ date: '2027-05-10', location: 'B2' })]);

    expect(exportIcs(capture).split('\r\n')).toEqual([
      'BEGIN:VCALENDAR',
      'VERSION:2.0',
      'PRODID:-//Dateglean//Dateglean//EN',
      'BEGIN:VEVENT',
      `UID:${capture.drafts[0].uid}`,
      'DTSTAMP:20270109T080503Z',
      'SEQUENCE:0',
      'DTSTART;VALUE=DATE:20270510',
      'DTEND;VALUE=DATE:20270511',
      'SUMMARY:Maths',
      'LOCATION:B2',
      'END:VEVENT',
      'END:VCALENDAR',
      '',
    ]);
  });

  it.each([
    ['DTSTART;TZID=Europe/London:20270322T090000', LONDON_SERIES],
    ['RRULE:FREQ=WEEKLY;UNTIL=20270430T065959Z', LOS_ANGELES_SERIES],
    ['RRULE:FREQ=WEEKLY;UNTIL=20270329', { ...LONDON_SERIES, startTime: null }],
    [
      'TZOFFSETFROM:+0100\r\nTZOFFSETTO:+0200\r\nRRULE:FREQ=YEARLY;BYMONTH=3;BYDAY=-1SU',
      MADRID_EVENT,
    ],
    ['RRULE:FREQ=YEARLY;BYMONTH=3;BYDAY=2SU', LOS_ANGELES_SERIES],
    [
      'DESCRIPTION:Bring pens\\, ID\\nGate 2\\; upstairs',
      { notes: 'Bring pens, ID\r\nGate 2; upstairs' },
    ],
    ['LOCATION:C:\\\\new\\nEND:VEVENT', { location: 'C:\\new\u0007\rEND:VEVENT' }],
    [`SUMMARY:${'课'.repeat(22)}\r\n 📚`, { title: `${'课'.repeat(22)}📚` }],
  ])('writes %j', (expected, eventFields) => {
    expect(exportEvent(eventFields)).toContain(`\r\n${expected}\r\n`);
  });

  it('uses the zone of the source in place of the device zone', () => {
    const event = { date: '2027-02-02', startTime: '11:00', timeZone: 'America/New_York' };

    expect(exportEvent(event, { timeZone: 'America/Denver' })).toContain(
      'DTSTART;TZID=America/New_York:20270202T110000',
    );
  });

  it.each([
    [LONDON_SERIES, ['03-22T09:00', '03-29T08:00']],
    [MADRID_EVENT, ['06-15T08:00']],
    [LOS_ANGELES_SERIES, ['04-09T02:00', '04-16T02:00', '04-23T02:00', '04-30T02:00']],
  ])('given %j, is read back at the UTC times %j', (eventFields, expected) => {
    const occurrences = readIcsOccurrences(exportEvent(eventFields));

    expect(formatOccurrences(occurrences)).toEqual(expected.map((time) => `2027-${time}Z Maths`));
  });

  it.each([
    ['2019-07-01', 'Europe/London', '2019-07-01T08:00Z'],
    ['2045-07-01', 'Europe/London', '2045-07-01T08:00Z'],
    ['2006-03-20', 'America/New_York', '2006-03-20T14:00Z'],
    ['1990-07-01', 'Asia/Shanghai', '1990-07-01T00:00Z'],
  ])('given 09:00 on %s in %s, is read back at %s', (date, timeZone, expected) => {
    const occurrences = readIcsOccurrences(exportEvent({ date, timeZone }));

    expect(formatOccurrences(occurrences)).toEqual([`${expected} Maths`]);
  });

  it.each([
    ['Europe/London', 2],
    ['America/New_York', 2],
    ['Asia/Shanghai', 1],
  ])('defines %s in %i observances', (timeZone, expected) => {
    expect(exportEvent({ timeZone }).match(/^TZOFFSETTO/gm)).toHaveLength(expected);
  });

  it('defines each zone once', () => {
    const capture = buildCapture([MADRID_EVENT, LOS_ANGELES_SERIES, MADRID_EVENT].map(buildEvent));

    expect(exportIcs(capture).match(/^TZID:.*/gm)).toEqual([
      'TZID:Europe/Madrid',
      'TZID:America/Los_Angeles',
    ]);
  });

  it.each([
    [false, 'EXDATE;TZID=Europe/London:20270118T090000'],
    [true, 'EXDATE;VALUE=DATE:20270118'],
  ])('given allDay=%s, writes %s', (allDay, expected) => {
    const capture = editFirstDraft(buildCapture([buildWeeklyEvent()]), {
      allDay,
      skippedDates: ['2027-01-18'],
    });

    expect(exportIcs(capture)).toContain(expected);
  });

  it.each([0, 10])('writes reminderMinutes=%i as a VALARM', (reminderMinutes) => {
    expect(exportEvent({}, { reminderMinutes })).toContain(
      `BEGIN:VALARM\r\nACTION:DISPLAY\r\nDESCRIPTION:Maths\r\nTRIGGER:-PT${reminderMinutes}M\r\n`,
    );
  });

  it('writes the selected drafts with distinct UIDs', () => {
    const titles = ['Keynote', 'Workshop', 'Dinner', 'Party'];
    const capture = buildCapture(titles.map((title) => buildEvent({ title })));

    const events = parseIcsEvents(
      exportIcs(setDraftSelected(capture, capture.drafts[3].id, false)),
    );

    const titlesByUid = new Map(events.map((event) => [event.uid, event.summary]));
    expect([...titlesByUid.values()]).toEqual(['Keynote', 'Workshop', 'Dinner']);
  });

  it('gives the events of two captures different UIDs', () => {
    const [first, second] = ['Maths', 'Art'].flatMap((title) =>
      parseIcsEvents(exportEvent({ title })),
    );

    expect(first.uid).not.toBe(second.uid);
  });

  it('keeps the UID and raises SEQUENCE after an edit', () => {
    const capture = buildCapture([buildEvent()]);

    const [event] = parseIcsEvents(exportIcs(editFirstDraft(capture, { location: 'C14' })));

    expect([event.uid, event.sequence]).toEqual([capture.drafts[0].uid, 1]);
  });
});

describe('getIcsFileName', () => {
  it('uses the local date', () => {
    expect(getIcsFileName(Date.parse('2027-01-09T02:00Z'), 'America/Denver')).toBe(
      'events-20270108.ics',
    );
  });
});
