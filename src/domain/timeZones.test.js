import { isValidTimeZone, toEpochMs, toWallClock } from './timeZones';

describe('timeZones', () => {
  it.each([
    ['2027-02-02T11:00', 'America/New_York', '2027-02-02T16:00Z'],
    ['2027-03-14T02:30', 'America/New_York', '2027-03-14T07:30Z'],
    ['2027-11-07T01:30', 'America/New_York', '2027-11-07T05:30Z'],
    ['2019-07-01T12:00', 'America/New_York', '2019-07-01T16:00Z'],
    ['2036-07-01T12:00', 'America/New_York', '2036-07-01T16:00Z'],
    ['2027-01-01T00:00', 'Asia/Kathmandu', '2026-12-31T18:15Z'],
  ])('toEpochMs converts %s in %s to %s', (wallClock, timeZone, expected) => {
    expect(toEpochMs(wallClock, timeZone)).toBe(Date.parse(expected));
  });

  it('toWallClock applies daylight saving', () => {
    expect(toWallClock(Date.parse('2027-06-15T22:30Z'), 'Europe/Madrid')).toBe('2027-06-16T00:30');
  });

  it.each([
    ['UTC', true],
    ['Asia/Calcutta', true],
    ['GMT+08:00', false],
    ['constructor', false],
    [null, false],
  ])('isValidTimeZone(%s) returns %s', (timeZone, expected) => {
    expect(isValidTimeZone(timeZone)).toBe(expected);
  });
});
