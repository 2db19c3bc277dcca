import {
  buildCapture,
  buildEvent,
  buildPendingCapture,
  buildTerm,
  buildWeeklyEvent,
  extractEvents,
  overrideDrafts,
} from '../../testing/domainFixtures';
import { listOccurrenceDates } from './occurrences';
import { hasTermDrafts, setTerm } from './term';

const MARCH_TERM = {
  startDate: '2027-03-03',
  endDate: '2027-03-29',
  breaks: [{ startDate: '2027-03-15', endDate: '2027-03-19' }],
};

function listMonthDays(capture) {
  return listOccurrenceDates(capture.drafts[0]).map((date) => date.replace('2027-', ''));
}

describe('setTerm', () => {
  it.each([
    ['no bounds', buildWeeklyEvent(), ['03-08', '03-22', '03-29']],
    ['its own start', buildWeeklyEvent({ date: '2027-03-22', warnings: [] }), ['03-22', '03-29']],
    [
      'its own end',
      buildWeeklyEvent({ recurrence: 'FREQ=WEEKLY;UNTIL=20270322' }),
      ['03-08', '03-22'],
    ],
    [
      'both bounds',
      buildEvent({ date: '2027-03-08', recurrence: 'FREQ=WEEKLY;UNTIL=20270315' }),
      ['03-08', '03-15'],
    ],
    ['week numbers', buildEvent({ weekNumbers: [1, 2, 3, 4, 6] }), ['03-08', '03-22', '04-05']],
    ['one week number', buildEvent({ weekNumbers: [2] }), ['03-08']],
  ])('schedules a Monday series with %s', (_, event, expected) => {
    expect(listMonthDays(setTerm(buildCapture([event]), MARCH_TERM))).toEqual(expected);
  });

  it('counts week 1 from a term that starts on a Sunday', () => {
    const capture = buildCapture([buildEvent({ weekNumbers: [1, 2] })]);

    expect(listMonthDays(setTerm(capture, buildTerm({ startDate: '2027-01-17' })))).toEqual([
      '01-18',
      '01-25',
    ]);
  });

  it('replaces bounds that came from the term of the source', () => {
    const event = buildEvent({ recurrence: 'FREQ=WEEKLY;UNTIL=20270205' });
    const sourceTerm = { termStartDate: '2027-01-11', termEndDate: '2027-02-05' };
    const capture = extractEvents(buildPendingCapture(), [event], sourceTerm);

    expect(listMonthDays(setTerm(capture, MARCH_TERM))).toEqual(['03-08', '03-22', '03-29']);
  });

  it('removes the last day and the breaks when term=null', () => {
    const capture = buildCapture([buildWeeklyEvent()], { term: MARCH_TERM });

    expect(setTerm(capture, null).drafts[0]).toMatchObject({
      repeatRule: 'FREQ=WEEKLY',
      excludedDates: [],
    });
  });

  it('marks only the saved drafts that it changes', () => {
    const capture = overrideDrafts(buildCapture([buildWeeklyEvent(), buildEvent()]), {
      state: 'saved',
    });

    const { drafts } = setTerm(capture, MARCH_TERM);

    expect(drafts.map((draft) => draft.isChangedSinceSave)).toEqual([true, false]);
  });
});

describe('hasTermDrafts', () => {
  it.each([
    ['FREQ=WEEKLY', true],
    ['FREQ=DAILY', false],
  ])('given %s, returns %s', (recurrence, expected) => {
    expect(hasTermDrafts(buildCapture([buildEvent({ recurrence })]))).toBe(expected);
  });
});
