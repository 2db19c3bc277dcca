import {
  buildCapture,
  buildDraft,
  buildTerm,
  buildWeeklyEvent,
  editFirstDraft,
} from '../../testing/domainFixtures';
import { buildGoogleCalendarUrl, listUnsupportedExcludedDates } from './googleCalendar';

function buildUrl(eventFields, repeatDescription = null) {
  return buildGoogleCalendarUrl(buildDraft(eventFields), repeatDescription);
}

function parseParameters(url) {
  const pairs = url.split('?')[1].split('&');
  return Object.fromEntries(pairs.map((pair) => pair.split('=').map(decodeURIComponent)));
}

describe('buildGoogleCalendarUrl', () => {
  it('encodes the title and makes an all-day end exclusive', () => {
    expect(buildUrl({ title: 'Q&A: C++ #2', date: '2027-05-10', startTime: null })).toBe(
      'https://calendar.google.com/calendar/render?action=TEMPLATE' +
        '&text=Q%26A%3A%20C%2B%2B%20%232&dates=20270510/20270511',
    );
  });

  it.each([
    [
      { date: '2027-02-02', startTime: '11:00', endTime: null, timeZone: 'America/New_York' },
      { dates: '20270202T160000Z/20270202T170000Z', ctz: 'America/New_York' },
    ],
    [
      { recurrence: 'FREQ=WEEKLY;UNTIL=20270430' },
      {
        dates: '20270111T090000/20270111T100000',
        ctz: 'Europe/London',
        recur: 'RRULE:FREQ=WEEKLY;UNTIL=20270430T225959Z',
      },
    ],
    [
      { recurrence: 'FREQ=DAILY', timeZone: 'Etc/GMT-8' },
      { dates: '20270111T010000Z/20270111T020000Z' },
    ],
    [
      { location: 'B2 \uD83D', notes: 'a < b, <ana@example.org>' },
      { location: 'B2 ', details: 'a < b, &lt;ana@example.org>' },
    ],
  ])('given %j, sets %j', (eventFields, expected) => {
    expect(parseParameters(buildUrl(eventFields))).toMatchObject(expected);
  });

  it('puts repeatDescription before the notes', () => {
    expect(parseParameters(buildUrl({ notes: 'Bring pens' }, 'Weekly')).details).toBe(
      'Weekly\n\nBring pens',
    );
  });

  it.each(['课', '📚'])('truncates 4,000 × %s to fit MAX_URL_LENGTH', (character) => {
    const url = buildUrl({ notes: character.repeat(4000) });

    expect(url.length).toBeLessThanOrEqual(2000);
    expect(parseParameters(url)).toMatchObject({
      text: 'Maths',
      dates: '20270111T090000Z/20270111T100000Z',
      details: expect.stringMatching(`^(${character}){100,}…$`),
    });
  });
});

describe('listUnsupportedExcludedDates', () => {
  it.each([
    [['2027-01-18'], ['2027-01-18']],
    [['2027-01-11', '2027-02-01'], []],
  ])('given skippedDates=%j, returns %j', (skippedDates, expected) => {
    const capture = editFirstDraft(buildCapture([buildWeeklyEvent()], { term: buildTerm() }), {
      skippedDates,
    });

    expect(listUnsupportedExcludedDates(capture.drafts[0])).toEqual(expected);
  });
});
