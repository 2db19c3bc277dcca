import * as Calendar from 'expo-calendar/legacy';
import { getCalendars } from 'expo-localization';
import { Platform } from 'react-native';

import { calendar } from './calendar';

jest.mock('expo-calendar/legacy');
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB' }],
  getCalendars: jest.fn(),
}));

const ALL_DAY_EVENT = {
  title: 'Fair',
  allDay: true,
  start: '2027-05-10',
  end: '2027-05-10',
  timeZone: 'Europe/London',
};
const DATE_RANGE = { startDate: '2027-05-10', endDate: '2027-05-12' };
const ALL_DAY_START = Platform.select({
  ios: '2027-05-09T16:00:00.000Z',
  android: '2027-05-10T00:00:00.000Z',
});

beforeEach(() => {
  jest.resetAllMocks();
  getCalendars.mockReturnValue([{ timeZone: 'Asia/Shanghai' }]);
});

describe('permission', () => {
  it('reads the status without a prompt', async () => {
    Calendar.getCalendarPermissionsAsync.mockResolvedValue({ status: 'undetermined' });
    expect(await calendar.getPermissionStatus()).toBe('undetermined');
    expect(Calendar.requestCalendarPermissionsAsync).not.toHaveBeenCalled();
  });

  it('returns the answer to the prompt', async () => {
    Calendar.requestCalendarPermissionsAsync.mockResolvedValue({ status: 'denied' });
    expect(await calendar.requestPermission()).toBe('denied');
  });
});

describe('listWritableCalendars', () => {
  const fields = { color: '#1560D4', source: { name: 'Google' }, allowsModifications: true };

  it('lists visible, writable event calendars and marks the default', async () => {
    Calendar.getDefaultCalendarAsync.mockResolvedValue({ id: '2' });
    Calendar.getCalendarsAsync.mockResolvedValue([
      { ...fields, id: '1', title: 'Work', isPrimary: true },
      { ...fields, id: '2', title: 'Home' },
      { ...fields, id: '3', title: 'Holidays', allowsModifications: false },
      { ...fields, id: '4', title: 'Hidden', isVisible: false },
    ]);
    const expectedFields = { sourceName: 'Google', color: '#1560D4' };
    expect(await calendar.listWritableCalendars()).toEqual([
      { ...expectedFields, id: '1', title: 'Work', isSystemDefault: Platform.OS === 'android' },
      { ...expectedFields, id: '2', title: 'Home', isSystemDefault: Platform.OS === 'ios' },
    ]);
    expect(Calendar.getCalendarsAsync).toHaveBeenCalledWith('event');
  });

  it('returns an empty list on a device without calendars', async () => {
    Calendar.getDefaultCalendarAsync.mockRejectedValue(new Error('No default calendar'));
    Calendar.getCalendarsAsync.mockResolvedValue([]);
    expect(await calendar.listWritableCalendars()).toEqual([]);
  });
});

describe('listEvents', () => {
  it('pads the range by two days', async () => {
    Calendar.getEventsAsync.mockResolvedValue([]);
    await calendar.listEvents('1', DATE_RANGE);
    expect(Calendar.getEventsAsync).toHaveBeenCalledWith(
      ['1'],
      new Date('2027-05-08T00:00:00Z'),
      new Date('2027-05-14T23:59:59Z'),
    );
  });

  it('gives a date for an all-day event and epoch milliseconds for a timed one', async () => {
    Calendar.getEventsAsync.mockResolvedValue([
      { id: '7', title: 'Fair', allDay: true, startDate: ALL_DAY_START },
      { id: '8', title: null, allDay: false, startDate: '2027-05-10T09:00:00.000+08:00' },
    ]);
    expect(await calendar.listEvents('1', DATE_RANGE)).toEqual([
      { deviceEventId: '7', title: 'Fair', allDay: true, start: '2027-05-10' },
      { deviceEventId: '8', title: '', allDay: false, start: Date.parse('2027-05-10T01:00:00Z') },
    ]);
  });
});

describe('createEvent', () => {
  it("writes with the device's zone and returns the id", async () => {
    Calendar.createEventAsync.mockResolvedValue('7');
    expect(await calendar.createEvent('1', ALL_DAY_EVENT)).toBe('7');
    expect(Calendar.createEventAsync).toHaveBeenCalledWith(
      '1',
      expect.objectContaining({ title: 'Fair', startDate: new Date(ALL_DAY_START) }),
    );
  });

  it('starts a write only after the previous one has finished', async () => {
    const steps = [];
    Calendar.createEventAsync.mockImplementation(async () => {
      steps.push('start');
      await Promise.resolve();
      steps.push('finish');
    });
    await Promise.all([
      calendar.createEvent('1', ALL_DAY_EVENT),
      calendar.createEvent('1', ALL_DAY_EVENT),
    ]);
    expect(steps).toEqual(['start', 'finish', 'start', 'finish']);
  });

  it('rejects with calendar_unavailable and accepts the next write', async () => {
    Calendar.createEventAsync.mockRejectedValueOnce(new Error('Not saved')).mockResolvedValue('8');
    await expect(calendar.createEvent('1', ALL_DAY_EVENT)).rejects.toMatchObject({
      code: 'calendar_unavailable',
    });
    expect(await calendar.createEvent('1', ALL_DAY_EVENT)).toBe('8');
  });
});

describe('deleteEvent', () => {
  it('deletes the whole series', async () => {
    await calendar.deleteEvent('7');
    expect(Calendar.deleteEventAsync).toHaveBeenCalledWith('7', { futureEvents: true });
  });

  it('succeeds when the user has already deleted the event', async () => {
    Calendar.deleteEventAsync.mockRejectedValue({ code: 'E_EVENT_NOT_DELETED' });
    Calendar.getEventAsync.mockRejectedValue({ code: 'E_EVENT_NOT_FOUND' });
    await expect(calendar.deleteEvent('7')).resolves.toBeUndefined();
  });

  it('rejects when the event still exists', async () => {
    Calendar.deleteEventAsync.mockRejectedValue({ code: 'E_EVENT_NOT_DELETED' });
    Calendar.getEventAsync.mockResolvedValue({ id: '7' });
    await expect(calendar.deleteEvent('7')).rejects.toMatchObject({ code: 'calendar_unavailable' });
  });

  it('rejects when the permission was revoked', async () => {
    Calendar.deleteEventAsync.mockRejectedValue({ code: 'E_MISSING_PERMISSIONS' });
    Calendar.getEventAsync.mockRejectedValue({ code: 'E_MISSING_PERMISSIONS' });
    await expect(calendar.deleteEvent('7')).rejects.toMatchObject({ code: 'calendar_unavailable' });
  });
});
