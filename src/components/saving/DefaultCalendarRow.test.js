import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, renderApp } from '../../testing/renderApp';

async function renderDefaultCalendarSheet() {
  const services = await renderApp();
  await pressButton('Settings');
  await pressButton('Default calendar, Not set');
  return services;
}

describe('Default calendar', () => {
  it('opens without requesting permission', async () => {
    const services = await renderDefaultCalendarSheet();

    expect(services.calendar.permissionRequestCount).toBe(0);
  });

  it('shows the calendar that is chosen after allowing access', async () => {
    await renderDefaultCalendarSheet();

    await pressButton('Allow access');
    await pressControl('radio', 'Work, Google');

    expect(screen.getByRole('button', { name: 'Default calendar, Work' })).toBeOnTheScreen();
  });
});
