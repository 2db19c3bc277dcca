import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildEvent, buildWeeklyEvent } from '../../testing/domainFixtures';
import { flushUpdates, pressButton, pressControl, renderReview } from '../../testing/renderApp';
import {
  editLocation,
  getToast,
  listDeviceValues,
  listUsageEventNames,
  openCalendarPicker,
  renderThreeEvents,
  saveSelection,
} from '../../testing/savingActions';

describe('saving to the device calendar', () => {
  it('adds 3 selected events after permission is allowed', async () => {
    const services = await renderThreeEvents();

    await pressButton('Add 3 to Calendar');
    await pressButton('Add 3 events');

    expect(getToast()).toHaveTextContent('3 events added');
    expect(services.calendar.getEvents()).toMatchObject([
      { title: 'Maths', start: '2027-01-11T09:00', calendarId: 'university' },
      { title: 'Art', start: '2027-01-12T09:00', calendarId: 'university' },
      { title: 'Music', start: '2027-01-13T09:00', calendarId: 'university' },
    ]);
  });

  it('writes only the selected events, to the chosen calendar', async () => {
    const services = await renderThreeEvents();

    await pressControl('checkbox', /^Art/);
    await pressButton('Add 2 to Calendar');
    await pressControl('radio', 'Work, Google');
    await pressButton('Add 2 events');

    expect(services.calendar.getEvents()).toMatchObject([
      { title: 'Maths', calendarId: 'work' },
      { title: 'Music', calendarId: 'work' },
    ]);
  });

  it('marks a save with a haptic and a usage event', async () => {
    const services = await renderThreeEvents();

    await saveSelection();

    expect(services.haptics.playedEffects).toEqual(['success']);
    expect(listUsageEventNames(services).at(-1)).toBe('events_saved');
  });

  it('saves while offline', async () => {
    const services = await renderThreeEvents();
    act(() => services.connectivity.setOnline(false));

    await saveSelection();

    expect(listDeviceValues(services)).toEqual(['Maths', 'Art', 'Music']);
  });

  it('writes once on a double tap', async () => {
    const services = await renderThreeEvents();
    const createEvent = jest.spyOn(services.calendar, 'createEvent');
    await openCalendarPicker();
    const button = screen.getByRole('button', { name: 'Add 3 events' });

    fireEvent.press(button);
    fireEvent.press(button);
    await flushUpdates();

    expect(createEvent).toHaveBeenCalledTimes(3);
  });

  it('reverts only the last save on Undo', async () => {
    const services = await renderThreeEvents();
    await pressControl('checkbox', /^Art/);
    await saveSelection();
    await pressControl('checkbox', /^Art/);
    await saveSelection();

    await pressButton('Undo');

    expect(listDeviceValues(services)).toEqual(['Maths', 'Music']);
    expect(screen.getByRole('button', { name: 'Add 1 to Calendar' })).toBeEnabled();
  });

  it('reverts a save on Undo after Review has closed', async () => {
    const services = await renderThreeEvents();
    await saveSelection();
    await pressButton('Back');

    await pressButton('Undo');

    expect(listDeviceValues(services)).toEqual([]);
  });

  it.each([
    ['a weekly class', buildWeeklyEvent(), 'Term'],
    ['a daily event', buildEvent({ recurrence: 'FREQ=DAILY' }), 'Edit event'],
  ])('offers to set an end for %s', async (_description, event, expectedHeading) => {
    await renderReview({ events: [event] });
    await openCalendarPicker();

    await pressButton('Set end');

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
    expect(screen.queryByText('Choose a calendar', { includeHiddenElements: true })).toBeNull();
  });
});

describe('saving a possible duplicate', () => {
  async function renderDuplicate() {
    const services = await renderThreeEvents();
    services.calendar.addEvent('university', {
      title: 'Art',
      start: '2027-01-12T09:00',
      end: '2027-01-12T10:00',
      timeZone: 'Europe/London',
    });
    await openCalendarPicker();
    return services;
  }

  it('names the event and the calendar', async () => {
    await renderDuplicate();

    expect(screen.getByText('Possible duplicate')).toBeOnTheScreen();
    expect(
      screen.getByText('Art on Tue 12 Jan at 09:00 is already in University.'),
    ).toBeOnTheScreen();
  });

  it('skips and deselects it by default', async () => {
    const services = await renderDuplicate();

    await pressButton('Add 2 events');

    expect(listDeviceValues(services)).toEqual(['Art', 'Maths', 'Music']);
    expect(screen.getByRole('checkbox', { name: /^Art/ })).not.toBeChecked();
  });

  it('adds it on Add anyway', async () => {
    const services = await renderDuplicate();

    await pressControl('radio', 'Add anyway');
    await pressButton('Add 3 events');

    expect(listDeviceValues(services)).toEqual(['Art', 'Maths', 'Art', 'Music']);
  });

  it('checks again when another calendar is chosen', async () => {
    await renderDuplicate();

    await pressControl('radio', 'Work, Google');

    expect(screen.queryByText('Possible duplicate')).toBeNull();
  });
});

describe('saving again', () => {
  async function renderSavedToWork() {
    const services = await renderThreeEvents();
    await openCalendarPicker();
    await pressControl('radio', 'Work, Google');
    await pressButton('Add 3 events');
    return services;
  }

  async function addAgainToPersonal() {
    await pressButton('Add to Calendar again');
    await pressControl('radio', 'Personal, iCloud');
    await pressControl('radio', 'Add again');
    await pressButton('Add 3 events');
  }

  it('adds no saved event without confirmation', async () => {
    const services = await renderSavedToWork();

    await pressButton('Add to Calendar again');
    await pressControl('radio', 'Personal, iCloud');
    await pressButton('Done');

    expect(getToast()).toHaveTextContent('Nothing new to add');
    expect(listDeviceValues(services, 'calendarId')).toEqual(['work', 'work', 'work']);
  });

  it('adds saved events to a second calendar on Add again', async () => {
    const services = await renderSavedToWork();

    await addAgainToPersonal();

    expect(listDeviceValues(services)).toEqual(['Maths', 'Art', 'Music', 'Maths', 'Art', 'Music']);
  });

  it('replaces an edited event in its own calendar', async () => {
    const services = await renderSavedToWork();
    await editLocation('Art', 'Studio 2');

    await pressButton('Update 1 in Calendar');
    await pressButton('Update 1 event');

    expect(getToast()).toHaveTextContent('1 event updated');
    expect(services.calendar.getEvents()).toMatchObject([
      { title: 'Maths' },
      { title: 'Music' },
      { title: 'Art', location: 'Studio 2', calendarId: 'work' },
    ]);
  });

  it('moves an edited event to another chosen calendar', async () => {
    const services = await renderSavedToWork();
    await editLocation('Art', 'Studio 2');

    await openCalendarPicker();
    await pressControl('radio', 'Personal, iCloud');
    await pressButton('Update 1 event');

    expect(listDeviceValues(services, 'calendarId')).toEqual(['work', 'work', 'personal']);
  });

  it('updates an edited event in both calendars that hold it', async () => {
    const services = await renderSavedToWork();
    await addAgainToPersonal();
    await editLocation('Art', 'Studio 2');

    await saveSelection();

    expect(services.calendar.getEvents().filter(({ title }) => title === 'Art')).toMatchObject([
      { calendarId: 'work', location: 'Studio 2' },
      { calendarId: 'personal', location: 'Studio 2' },
    ]);
  });

  it('restores the previous version of an updated event on Undo', async () => {
    const services = await renderSavedToWork();
    await editLocation('Art', 'Studio 2');
    await saveSelection();

    await pressButton('Undo');

    expect(listDeviceValues(services, 'location')).toEqual([null, null, null]);
  });
});
