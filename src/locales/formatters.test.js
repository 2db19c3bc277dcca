import { createFormatters } from './formatters';
import { createI18n } from './i18n';

function createTestFormatters(overrides) {
  const locale = { languageTag: 'en-GB', uses24HourClock: true, today: '2027-01-09' };
  return createFormatters({ ...locale, ...overrides }, createI18n('en').t);
}

describe('formatShortDate', () => {
  it.each([
    ['en-GB', '2027-03-04', '4 Mar'],
    ['en-US', '2027-03-04', 'Mar 4'],
    ['zh-CN', '2027-03-04', '3月4日'],
    ['en-GB', '2028-03-04', '4 Mar 2028'],
  ])('formats for %s the date %s as %s', (languageTag, date, expectedText) => {
    expect(createTestFormatters({ languageTag }).formatShortDate(date)).toBe(expectedText);
  });
});

describe('formatTime', () => {
  it('formats the hour after midnight as 00 on a 24-hour clock in a 12-hour locale', () => {
    expect(createTestFormatters({ languageTag: 'en-US' }).formatTime('00:05')).toBe('00:05');
  });

  it('formats noon as 12 on a 12-hour clock in a 24-hour locale', () => {
    const { formatTime } = createTestFormatters({ uses24HourClock: false });

    expect(formatTime('12:30')).toMatch(/^12:30\spm$/);
  });
});

describe('formatDuration', () => {
  it.each([
    [60, '60 min'],
    [90, '1 hr 30 min'],
    [720, '12 hr'],
  ])('formats %i minutes as %s', (minuteCount, expectedText) => {
    expect(createTestFormatters().formatDuration(minuteCount)).toBe(expectedText);
  });
});
