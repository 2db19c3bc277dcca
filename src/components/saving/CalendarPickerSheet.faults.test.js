import { screen } from '@testing-library/react-native';

import { AppError } from '../../domain/errors';
import { pressButton, restartApp } from '../../testing/renderApp';
import {
  getToast,
  listDeviceValues,
  openCalendarPicker,
  renderThreeEvents,
  saveSelection,
} from '../../testing/savingActions';

/** Confirms the save after `injectFault(services)` has run with the picker open. */
async function saveWithFault(injectFault) {
  const services = await renderThreeEvents();
  await openCalendarPicker();
  injectFault(services);
  await pressButton('Add 3 events');
  return services;
}

/** Awaits `callback()` between the calendar's next write and the return of its event id. */
function interceptNextWrite(calendar, callback) {
  jest.spyOn(calendar, 'createEvent').mockImplementationOnce(async (calendarId, event) => {
    const deviceEventId = calendar.addEvent(calendarId, event);
    await callback();
    return deviceEventId;
  });
}

function suspendNextWrite({ calendar }) {
  interceptNextWrite(calendar, () => new Promise(() => {}));
}

describe('a calendar write that fails part-way', () => {
  function saveWithFailedSecondWrite() {
    return saveWithFault(({ calendar }) => calendar.failNthWrite(2));
  }

  it('says how many events were and were not saved', async () => {
    await saveWithFailedSecondWrite();

    expect(screen.getByText('1 event wasn’t saved')).toBeOnTheScreen();
    expect(screen.getByText(/The other 2 are in your calendar/)).toBeOnTheScreen();
  });

  it('adds only the missing event on Retry', async () => {
    const services = await saveWithFailedSecondWrite();

    await pressButton('Retry');

    expect(getToast()).toHaveTextContent('3 events added');
    expect(listDeviceValues(services)).toEqual(['Maths', 'Music', 'Art']);
  });

  it('reverts both attempts on Undo', async () => {
    const services = await saveWithFailedSecondWrite();
    await pressButton('Retry');

    await pressButton('Undo');

    expect(listDeviceValues(services)).toEqual([]);
  });
});

describe('a calendar that is slow to write', () => {
  it('shows the progress on the disabled button', async () => {
    await saveWithFault(suspendNextWrite);

    expect(screen.getByRole('button', { name: 'Saving 1 of 3…' })).toBeDisabled();
  });
});

describe('storage that fills up directly after a calendar write', () => {
  function saveWithFullStorage() {
    return saveWithFault(({ calendar, storage }) =>
      interceptNextWrite(calendar, () => storage.failNthWrite(1)),
    );
  }

  it('names the cause', async () => {
    await saveWithFullStorage();

    expect(screen.getByText(/^Your phone is out of space/)).toBeOnTheScreen();
  });

  it('does not double the unrecorded event on Retry', async () => {
    const services = await saveWithFullStorage();

    await pressButton('Retry');

    expect(getToast()).toHaveTextContent('3 events added');
    expect(listDeviceValues(services)).toEqual(['Maths', 'Music', 'Art']);
  });
});

describe('the app killed during a calendar write', () => {
  async function saveAfterRestart() {
    const services = await saveWithFault(suspendNextWrite);
    await restartApp(services);
    await pressButton(/^Spring timetable/);
    await saveSelection();
    return services;
  }

  it('doubles no event on the next save', async () => {
    const services = await saveAfterRestart();

    expect(listDeviceValues(services)).toEqual(['Maths', 'Art', 'Music']);
  });

  it('can still remove the event of the interrupted write', async () => {
    const services = await saveAfterRestart();

    await pressButton('Remove from calendar');
    await pressButton('Remove');

    expect(listDeviceValues(services)).toEqual([]);
  });
});

describe('a change outside the app while the picker is open', () => {
  it('shows the denied state when permission was revoked', async () => {
    await saveWithFault(({ calendar }) => calendar.setPermissionStatus('denied'));

    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });

  it('retries in a remaining calendar when the chosen one was deleted', async () => {
    const services = await saveWithFault(({ calendar }) =>
      calendar.setCalendars([{ id: 'home', title: 'Home' }]),
    );

    await pressButton('Retry');

    expect(listDeviceValues(services, 'calendarId')).toEqual(['home', 'home', 'home']);
  });
});

describe('a duplicate check that fails', () => {
  it('offers to save only once Retry has completed the check', async () => {
    const services = await renderThreeEvents();
    const error = new AppError('calendar_unavailable', 'Injected calendar read failure');
    jest.spyOn(services.calendar, 'listEvents').mockRejectedValueOnce(error);
    await openCalendarPicker();
    expect(screen.getByText('The calendar didn’t respond. Try again.')).toBeOnTheScreen();

    await pressButton('Retry');

    expect(listDeviceValues(services)).toEqual([]);
    expect(screen.getByRole('button', { name: 'Add 3 events' })).toBeEnabled();
  });
});
