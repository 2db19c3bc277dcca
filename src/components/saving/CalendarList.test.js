import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes/services';
import { createStore } from '../../store/store';
import { pressButton } from '../../testing/renderApp';
import {
  leaveAndReturnToApp,
  openCalendarPicker,
  renderThreeEvents,
  saveSelection,
} from '../../testing/savingActions';

async function renderDeniedPicker() {
  const services = await renderThreeEvents();
  services.calendar.setPermissionAnswer('denied');
  await openCalendarPicker();
  return services;
}

describe('calendar access', () => {
  it('is not requested before the first save', async () => {
    const services = await renderThreeEvents();

    await pressButton('Export .ics');

    expect(services.calendar.permissionRequestCount).toBe(0);
  });

  it('is not requested again after the first save', async () => {
    const services = await renderThreeEvents();
    await saveSelection();

    await openCalendarPicker();

    expect(services.calendar.permissionRequestCount).toBe(1);
  });

  it('is explained with Open Settings when denied', async () => {
    const services = await renderDeniedPicker();

    await pressButton('Open Settings');

    expect(screen.getByRole('heading', { name: 'Calendar access is off' })).toBeOnTheScreen();
    expect(services.systemSettings.openCount).toBe(1);
  });

  it('is checked again on return from Settings', async () => {
    const services = await renderDeniedPicker();
    services.calendar.setPermissionStatus('granted');

    await leaveAndReturnToApp();

    expect(screen.getByRole('button', { name: 'Add 3 events' })).toBeEnabled();
  });

  it('is not needed to export an .ics file', async () => {
    const services = await renderDeniedPicker();

    await pressButton('Export .ics');

    expect(services.sharing.sharedFiles).toHaveLength(1);
    expect(screen.queryByText('Calendar access is off')).toBeNull();
  });

  it('is not needed for Google Calendar', async () => {
    const services = await renderDeniedPicker();

    await pressButton('Google Calendar');
    await pressButton('Open in Google Calendar');

    expect(services.browser.openedUrls).toHaveLength(1);
  });

  it('is explained when no calendar is writable', async () => {
    const services = await renderThreeEvents();
    services.calendar.setCalendars([]);

    await openCalendarPicker();

    expect(screen.getByRole('heading', { name: 'No calendar to add to' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add 3 events' })).toBeNull();
  });
});

describe('the preselected calendar', () => {
  const CLUB = { id: 'club', title: 'Club', isSystemDefault: false };
  const FAMILY = { id: 'family', title: 'Family', isSystemDefault: true };
  const WORK = { id: 'work', title: 'Work', isSystemDefault: false };

  it.each([
    ['the default calendar', [CLUB, FAMILY, WORK], 'Work'],
    ["the system's once the default calendar is deleted", [CLUB, FAMILY], 'Family'],
    ['the first one without any default', [CLUB], 'Club'],
  ])('is %s', async (_description, calendars, expectedName) => {
    const services = createFakeServices();
    services.calendar.setCalendars(calendars);
    await createStore(services).settings.updateSettings({ defaultCalendarId: 'work' });
    await renderThreeEvents(services);

    await openCalendarPicker();

    expect(screen.getByRole('radio', { name: expectedName })).toBeChecked();
  });
});
