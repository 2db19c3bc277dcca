import { renderHook } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/fakes/services';
import { LocaleProvider } from '../context/LocaleContext';
import { ServicesContext } from '../context/ServicesContext';
import { StoreProvider } from '../context/StoreContext';
import { buildDraft } from '../testing/domainFixtures';
import { useEventFormatters } from './useEventFormatters';

const NO_TIMES = { startTime: null, endTime: null };

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-09T10:00:00Z') });
});

function renderFormatters(deviceLocale = {}) {
  const services = createFakeServices();
  services.locale.setDeviceLocale(deviceLocale);

  function Providers({ children }) {
    return (
      <ServicesContext value={services}>
        <StoreProvider>
          <LocaleProvider>{children}</LocaleProvider>
        </StoreProvider>
      </ServicesContext>
    );
  }

  return renderHook(useEventFormatters, { wrapper: Providers }).result.current;
}

describe('formatEventTime', () => {
  it.each([
    ['09:00–10:00', {}],
    ['22:00–06:00 next day', { startTime: '22:00', endTime: '06:00' }],
    ['09:00 – Wed 13 Jan, 10:00', { endDate: '2027-01-13' }],
    ['All day', NO_TIMES],
    ['11 Jan – 13 Jan', { ...NO_TIMES, endDate: '2027-01-13' }],
    ['Period 3 · times not set', { ...NO_TIMES, slotCodes: ['3'] }],
    ['Periods 7, 9–10 · times not set', { ...NO_TIMES, slotCodes: ['10', '9', '7'] }],
    ['Shift N · times not set', { ...NO_TIMES, slotCodes: ['N'] }],
  ])('returns "%s"', (expected, eventFields) => {
    expect(renderFormatters().formatEventTime(buildDraft(eventFields))).toBe(expected);
  });

  it('does not call a day off "All day"', () => {
    const draft = { ...buildDraft({ ...NO_TIMES, slotCodes: ['OFF'] }), slotStatus: 'not_working' };

    expect(renderFormatters().formatEventTime(draft)).toBe('Not working');
  });

  it('follows the language of the device', () => {
    const { formatEventTime } = renderFormatters({ languageTag: 'zh-CN', languageCode: 'zh' });
    const draft = buildDraft({ startTime: '22:00', endTime: '06:00' });

    expect(formatEventTime(draft)).toBe('22:00–次日 06:00');
  });
});

describe('formatEventDateTime', () => {
  it('names the first date that is not excluded', () => {
    const draft = { ...buildDraft({ recurrence: 'FREQ=WEEKLY' }), excludedDates: ['2027-01-11'] };

    expect(renderFormatters().formatEventDateTime(draft)).toBe('Mon 18 Jan, 09:00–10:00');
  });
});

describe('formatDeviceTime', () => {
  it.each([
    ['Europe/Lisbon', null],
    ['America/New_York', '14:00–15:00 your time'],
    ['Australia/Sydney', 'Sun 22:00–23:00 your time'],
  ])('for 09:00 in %s returns %j in London', (timeZone, expected) => {
    expect(renderFormatters().formatDeviceTime(buildDraft({ timeZone }))).toBe(expected);
  });
});

describe('formatRepeat', () => {
  it.each([
    [null, {}],
    ['Daily', { recurrence: 'FREQ=DAILY' }],
    ['Every 3 days', { recurrence: 'FREQ=DAILY;INTERVAL=3' }],
    ['Weekly until 26 Mar', { recurrence: 'FREQ=WEEKLY;UNTIL=20270326' }],
    ['Every 2 weeks', { recurrence: 'FREQ=WEEKLY;INTERVAL=2' }],
    ['Week 5', { weekNumbers: [5] }],
    ['Weeks 1–3, 5, 7–8', { weekNumbers: [1, 2, 3, 5, 7, 8] }],
  ])('returns %j', (expected, eventFields) => {
    expect(renderFormatters().formatRepeat(buildDraft(eventFields))).toBe(expected);
  });
});

describe('formatEventTitle', () => {
  it('names a draft without a title', () => {
    expect(renderFormatters().formatEventTitle(buildDraft({ title: '' }))).toBe('Untitled event');
  });
});
