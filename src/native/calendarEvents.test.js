import { Platform } from 'react-native';

import { buildEventDetails, canStoreSeries } from './calendarEvents';

const TIMED_EVENT = {
  title: 'Lecture',
  allDay: false,
  start: '2027-02-02T11:00',
  end: '2027-02-02T12:00',
  timeZone: 'America/New_York',
  location: null,
  notes: null,
  reminderMinutes: null,
  recurrence: null,
};
const ALL_DAY_EVENT = { ...TIMED_EVENT, allDay: true, start: '2027-05-10', end: '2027-05-10' };

describe('buildEventDetails', () => {
  it("uses the event's zone, not the device's, and omits null fields", () => {
    expect(buildEventDetails(TIMED_EVENT, 'America/Denver')).toStrictEqual({
      title: 'Lecture',
      allDay: false,
      startDate: new Date('2027-02-02T16:00:00Z'),
      endDate: new Date('2027-02-02T17:00:00Z'),
      timeZone: 'America/New_York',
      ...Platform.select({ android: { endTimeZone: 'America/New_York' } }),
    });
  });

  it("writes an all-day event in the platform's convention", () => {
    expect(buildEventDetails(ALL_DAY_EVENT, 'Asia/Shanghai')).toStrictEqual({
      title: 'Lecture',
      allDay: true,
      ...Platform.select({
        ios: {
          startDate: new Date('2027-05-09T16:00:00Z'),
          endDate: new Date('2027-05-10T15:59:59Z'),
        },
        android: {
          startDate: new Date('2027-05-10T00:00:00Z'),
          endDate: new Date('2027-05-11T00:00:00Z'),
          timeZone: 'UTC',
          endTimeZone: 'UTC',
        },
      }),
    });
  });

  it('includes the last day of a multi-day event across a DST change', () => {
    const event = { ...ALL_DAY_EVENT, start: '2027-03-27', end: '2027-03-29' };
    expect(buildEventDetails(event, 'Europe/London').endDate).toEqual(
      new Date(Platform.select({ ios: '2027-03-29T22:59:59Z', android: '2027-03-30T00:00:00Z' })),
    );
  });

  it('keeps the end after a start that falls in a DST gap', () => {
    const event = { ...TIMED_EVENT, start: '2027-03-14T02:30', end: '2027-03-14T03:00' };
    expect(buildEventDetails(event, 'UTC')).toMatchObject({
      startDate: new Date('2027-03-14T07:30:00Z'),
      endDate: new Date('2027-03-14T08:00:00Z'),
    });
  });

  it('passes the location and notes', () => {
    const event = { ...TIMED_EVENT, location: 'B2', notes: 'Bring ID' };
    expect(buildEventDetails(event, 'UTC')).toMatchObject({ location: 'B2', notes: 'Bring ID' });
  });

  it.each([
    [10, -10],
    [0, 0],
  ])('maps reminderMinutes=%i to relativeOffset=%i', (reminderMinutes, relativeOffset) => {
    expect(buildEventDetails({ ...TIMED_EVENT, reminderMinutes }, 'UTC').alarms).toStrictEqual([
      Platform.select({ ios: { relativeOffset }, android: { relativeOffset, method: 'alert' } }),
    ]);
  });

  it.each([
    [
      { frequency: 'DAILY', interval: 1, untilDate: null },
      { frequency: 'daily', interval: 1 },
    ],
    [
      { frequency: 'WEEKLY', interval: 2, untilDate: '2027-04-29' },
      { frequency: 'weekly', interval: 2, endDate: new Date('2027-04-30T03:59:59Z') },
    ],
  ])('maps recurrence=%j', (recurrence, expectedRule) => {
    const details = buildEventDetails({ ...TIMED_EVENT, recurrence }, 'Asia/Shanghai');
    expect(details.recurrenceRule).toStrictEqual(expectedRule);
  });
});

it.each([
  { allDay: false, isBounded: false, android: true },
  { allDay: false, isBounded: true, android: false },
  { allDay: true, isBounded: false, android: false },
  { allDay: true, isBounded: true, android: false },
])('canStoreSeries for allDay=$allDay and isBounded=$isBounded', ({ android, ...series }) => {
  expect(canStoreSeries(series)).toBe(Platform.select({ ios: true, android }));
});
