import { addDays, addMinutes, findWeekdayOnOrAfter, getWeekStartDate, moveToDate } from './dates';

describe('dates', () => {
  it.each([
    ['2027-12-31', 1, '2028-01-01'],
    ['2028-03-01', -1, '2028-02-29'],
    ['2027-09-25T02:30', 1, '2027-09-26T02:30'],
  ])('addDays(%s, %i) returns %s', (value, dayCount, expected) => {
    expect(addDays(value, dayCount)).toBe(expected);
  });

  it('addMinutes ignores the daylight saving gap of the process zone', () => {
    expect(addMinutes('2027-09-26T01:30', 60)).toBe('2027-09-26T02:30');
  });

  it.each(['2027-01-11', '2027-01-17'])('getWeekStartDate(%s) returns its Monday', (date) => {
    expect(getWeekStartDate(date)).toBe('2027-01-11');
  });

  it.each([
    [2, '2027-01-13'],
    [1, '2027-01-19'],
  ])('findWeekdayOnOrAfter finds weekdayIndex=%i from a Wednesday on %s', (index, expected) => {
    expect(findWeekdayOnOrAfter('2027-01-13', index)).toBe(expected);
  });

  it('moveToDate keeps an overnight event overnight', () => {
    const event = { start: '2027-01-11T19:00', end: '2027-01-12T07:00' };

    expect(moveToDate(event, '2027-01-31')).toEqual({
      start: '2027-01-31T19:00',
      end: '2027-02-01T07:00',
    });
  });
});
