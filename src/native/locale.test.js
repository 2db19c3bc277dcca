import { getCalendars, getLocales } from 'expo-localization';

import { locale } from './locale';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-09T10:00:00Z') });
  getLocales.mockReturnValue([{ languageTag: 'zh-Hans-CN', languageCode: 'zh' }]);
  getCalendars.mockReturnValue([{ timeZone: 'Asia/Shanghai', uses24hourClock: false }]);
});

it('reads the first locale and calendar', () => {
  expect(locale.getDeviceLocale()).toEqual({
    languageTag: 'zh-Hans-CN',
    languageCode: 'zh',
    timeZone: 'Asia/Shanghai',
    uses24HourClock: false,
  });
});

it('derives a null languageCode from the tag', () => {
  getLocales.mockReturnValue([{ languageTag: 'zh-Hans-CN', languageCode: null }]);
  expect(locale.getDeviceLocale().languageCode).toBe('zh');
});

it.each([null, 'GMT+13:00'])('replaces timeZone=%s with the process offset', (timeZone) => {
  getCalendars.mockReturnValue([{ timeZone }]);
  expect(locale.getDeviceLocale().timeZone).toBe('Etc/GMT-13');
});
