import {
  buildCapture,
  buildEvent,
  buildTerm,
  buildUntimedEvent,
  buildWeeklyEvent,
} from '../testing/domainFixtures';
import { buildWeekLayout, listWeekStartDates } from './weekGrid';

const SUNDAY_NIGHT = buildEvent({ date: '2027-01-17', startTime: '19:00', endTime: '07:00' });

function buildLayout(events, weekStartDate = '2027-01-11') {
  return buildWeekLayout(buildCapture(events), weekStartDate);
}

function buildTimedEvent(timeRange) {
  const [startTime, endTime] = timeRange.split('-');
  return buildEvent({ startTime, endTime });
}

describe('listWeekStartDates', () => {
  it('omits a week without occurrences', () => {
    const term = buildTerm({ breaks: [{ startDate: '2027-01-18', endDate: '2027-01-22' }] });

    expect(listWeekStartDates(buildCapture([buildWeeklyEvent()], { term }))).toEqual([
      '2027-01-11',
      '2027-01-25',
      '2027-02-01',
    ]);
  });

  it('returns the week of the capture date when nothing occurs', () => {
    expect(listWeekStartDates(buildCapture([]))).toEqual(['2027-01-04']);
  });

  it.each([
    ['07:00', ['2027-01-11', '2027-01-18']],
    ['00:00', ['2027-01-11']],
  ])('given a Sunday night that ends at %s, returns %j', (endTime, expected) => {
    expect(listWeekStartDates(buildCapture([{ ...SUNDAY_NIGHT, endTime }]))).toEqual(expected);
  });
});

describe('buildWeekLayout', () => {
  it.each([
    [
      ['09:00-10:00', '10:00-11:00'],
      ['0/1', '0/1'],
    ],
    [
      ['09:00-12:00', '09:30-10:00', '10:00-11:00', '12:00-13:00'],
      ['0/2', '1/2', '1/2', '0/1'],
    ],
  ])('assigns %j the columns %j', (timeRanges, expected) => {
    const { blocks } = buildLayout(timeRanges.map(buildTimedEvent)).days[0];

    expect(blocks.map((block) => `${block.columnIndex}/${block.columnCount}`)).toEqual(expected);
  });

  it.each([
    ['2027-01-11', 6, { startMinute: 1140, endMinute: 1440 }],
    ['2027-01-18', 0, { startMinute: 0, endMinute: 420, occurrenceDate: '2027-01-17' }],
  ])('splits an overnight event in the week of %s', (weekStartDate, dayIndex, expected) => {
    expect(buildLayout([SUNDAY_NIGHT], weekStartDate).days[dayIndex].blocks).toMatchObject([
      expected,
    ]);
  });

  it.each([
    ['09:00-09:05', { startMinute: 540, endMinute: 555 }],
    ['23:55-23:59', { startMinute: 1425, endMinute: 1440 }],
  ])('extends the block of %s to 15 minutes', (timeRange, expected) => {
    expect(buildLayout([buildTimedEvent(timeRange)]).days[0].blocks).toMatchObject([expected]);
  });

  it('lists an all-day event on each of its days, and omits an empty weekend', () => {
    const { days } = buildLayout([
      buildUntimedEvent({ date: '2027-01-01', endDate: '2027-01-12' }),
    ]);

    expect(days.map((day) => day.allDayBlocks.length)).toEqual([1, 1, 0, 0, 0]);
  });

  it('converts an event with its own zone to the zone of the capture', () => {
    const events = ['Europe/London', 'Europe/Paris'].map((timeZone) => buildEvent({ timeZone }));

    expect(buildLayout(events).days[0].blocks.map((block) => block.startMinute)).toEqual([
      480, 540,
    ]);
  });

  it.each([
    ['08:30-17:10', { startHour: 8, endHour: 18 }],
    ['22:00-23:00', { startHour: 18, endHour: 24 }],
  ])('given %s, spans %j', (timeRange, expected) => {
    expect(buildLayout([buildTimedEvent(timeRange)])).toMatchObject(expected);
  });
});
