import { screen } from '@testing-library/react-native';

import { pressButton } from '../../testing/renderApp';
import {
  editLocation,
  getToast,
  listDeviceValues,
  renderThreeEvents,
  saveSelection,
  suspendNextDeletion,
} from '../../testing/savingActions';

async function renderSavedEvents() {
  const services = await renderThreeEvents();
  await saveSelection();
  return services;
}

async function removeFromCalendar() {
  await pressButton('Remove from calendar');
  await pressButton('Remove');
}

describe('the notice of saved events', () => {
  it('counts the events in the calendar, and those edited since', async () => {
    await renderSavedEvents();

    await editLocation('Art', 'Studio 2');

    expect(screen.getByText('3 events are in your calendar')).toBeOnTheScreen();
    expect(screen.getByText('1 isn’t up to date there yet.')).toBeOnTheScreen();
  });

  it('removes exactly the events that the capture wrote', async () => {
    const services = await renderSavedEvents();
    services.calendar.addEvent('university', services.calendar.getEvents()[0]);

    await removeFromCalendar();

    expect(getToast()).toHaveTextContent('3 events removed');
    expect(listDeviceValues(services, 'deviceEventId')).toEqual(['device-event-4']);
  });

  it('removes nothing on Cancel', async () => {
    const services = await renderSavedEvents();

    await pressButton('Remove from calendar');
    await pressButton('Cancel');

    expect(listDeviceValues(services)).toEqual(['Maths', 'Art', 'Music']);
  });

  it('keeps the record of an event that could not be removed', async () => {
    const services = await renderSavedEvents();
    services.calendar.failNthWrite(2);

    await removeFromCalendar();

    expect(getToast()).toHaveTextContent(/^1 event couldn’t be removed/);
    expect(screen.getByText('1 event is in your calendar')).toBeOnTheScreen();
  });

  it.each([
    ['removal', removeFromCalendar],
    ['Undo', () => pressButton('Undo')],
  ])('keeps every record when permission is revoked before %s', async (_name, runAction) => {
    const services = await renderSavedEvents();
    services.calendar.setPermissionStatus('denied');

    await runAction();

    expect(getToast()).toHaveTextContent(/^Dateglean doesn’t have access to your calendar/);
    expect(screen.getByText('3 events are in your calendar')).toBeOnTheScreen();
  });

  it('starts a removal only after a running Undo has finished', async () => {
    const services = await renderSavedEvents();
    const resumeDeletion = suspendNextDeletion(services);
    await pressButton('Undo');

    await removeFromCalendar();
    await resumeDeletion();

    expect(services.calendar.deleteEvent).toHaveBeenCalledTimes(3);
  });
});
