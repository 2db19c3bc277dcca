import { buildDraft, buildPendingCapture, buildTerm } from '../../testing/domainFixtures';
import {
  createFormValues,
  getFormValues,
  setFormAllDay,
  setFormDateSkipped,
  setFormRepeat,
  setFormStart,
  validateForm,
} from './form';

const VALUES = getFormValues(buildDraft());

describe('validateForm', () => {
  it.each([
    ['a blank title', { title: ' ' }, { title: 'title_required' }],
    ['200 code points', { title: '📚'.repeat(200) }, {}],
    ['a long title', { title: 'a'.repeat(201) }, { title: 'title_too_long' }],
    ['end = start', { endTime: '09:00' }, { end: 'end_not_after_start' }],
    ['a one-day all-day event', { allDay: true, endTime: '08:00' }, {}],
    [
      'an all-day end < start',
      { allDay: true, endDate: '2027-01-10' },
      { end: 'end_before_start' },
    ],
    [
      'a start in a daylight saving gap',
      { startDate: '2027-03-28', startTime: '01:30', endDate: '2027-03-28', endTime: '02:15' },
      { end: 'end_not_after_start' },
    ],
    ['an unknown zone', { timeZone: 'Mars/Olympus' }, { timeZone: 'time_zone_invalid' }],
    [
      'untilDate < startDate',
      { repeat: 'daily', untilDate: '2027-01-10' },
      { untilDate: 'until_before_start' },
    ],
    [
      'an untilDate over 10 years away',
      { repeat: 'daily', untilDate: '2207-01-10' },
      { untilDate: 'range_too_long' },
    ],
    ['an unused untilDate', { untilDate: '2027-01-10' }, {}],
    ['long notes', { notes: 'a'.repeat(4001) }, { notes: 'notes_too_long' }],
  ])('validates %s', (_, changedValues, expected) => {
    expect(validateForm({ ...VALUES, ...changedValues })).toEqual(expected);
  });
});

describe('form values', () => {
  it.each([
    [{}, 'none'],
    [{ recurrence: 'FREQ=DAILY;INTERVAL=1;UNTIL=20270201' }, 'daily'],
    [{ recurrence: 'FREQ=WEEKLY;INTERVAL=2' }, 'biweekly'],
    [{ recurrence: 'FREQ=WEEKLY;INTERVAL=3' }, 'custom'],
    [{ weekNumbers: [1, 3] }, 'week_numbers'],
  ])('getFormValues maps %j to repeat=%s', (eventFields, expected) => {
    expect(getFormValues(buildDraft(eventFields)).repeat).toBe(expected);
  });

  it('createFormValues starts at the next full hour', () => {
    const options = { nowMs: Date.parse('2027-01-09T23:20Z'), defaultDurationMin: 45 };

    expect(createFormValues(buildPendingCapture(), options)).toMatchObject({
      startDate: '2027-01-10',
      startTime: '00:00',
      endTime: '00:45',
    });
  });

  it.each([
    [{ startTime: '23:30' }, { endDate: '2027-01-12', endTime: '00:30' }],
    [{ startDate: '2027-02-01' }, { endDate: '2027-02-01', endTime: '10:00' }],
  ])('setFormStart keeps the duration for %j', (startValues, expected) => {
    expect(setFormStart(VALUES, startValues)).toMatchObject(expected);
  });

  it('setFormAllDay drops the day that starts at a midnight end', () => {
    const values = getFormValues(buildDraft({ endTime: '00:00' }));

    expect(setFormAllDay(values, true).endDate).toBe('2027-01-11');
  });

  it.each(['10:00', '00:00', '07:00'])('setFormAllDay is reversible for endTime=%s', (endTime) => {
    const values = getFormValues(buildDraft({ endTime }));

    expect(setFormAllDay(setFormAllDay(values, true), false)).toEqual(values);
  });

  it.each([
    [true, ['2027-01-18', '2027-01-25']],
    [false, ['2027-01-25']],
  ])('setFormDateSkipped with isSkipped=%s yields %j', (isSkipped, expected) => {
    const values = { ...VALUES, skippedDates: ['2027-01-18', '2027-01-25'] };

    expect(setFormDateSkipped(values, '2027-01-18', isSkipped).skippedDates).toEqual(expected);
  });
});

describe('setFormRepeat', () => {
  it.each([
    [{}, 'weekly', '2027-02-05'],
    [{}, 'daily', null],
    [{ startDate: '2027-03-01' }, 'weekly', null],
    [{ repeat: 'weekly' }, 'biweekly', null],
    [{ untilDate: '2027-01-25' }, 'weekly', '2027-01-25'],
  ])('given %j and repeat=%s, sets untilDate=%s', (changedValues, repeat, expected) => {
    const values = setFormRepeat({ ...VALUES, ...changedValues }, repeat, buildTerm());

    expect(values.untilDate).toBe(expected);
  });
});
