import { screen } from '@testing-library/react-native';

import { buildEvent } from '../../testing/domainFixtures';
import { pressButton, renderReview } from '../../testing/renderApp';
import { listUsageEventNames, renderThreeEvents } from '../../testing/savingActions';

function listOpenedValues(services, parameterName) {
  return services.browser.openedUrls.map((url) => new URL(url).searchParams.get(parameterName));
}

async function renderSecondStep() {
  const services = await renderThreeEvents();
  await pressButton('Google Calendar');
  await pressButton('Open in Google Calendar');
  return services;
}

describe('Google Calendar with one event', () => {
  it('opens a prefilled form at once', async () => {
    const services = await renderReview({ events: [buildEvent({ location: 'Room B2' })] });

    await pressButton('Google Calendar');

    expect(services.browser.openedUrls).toEqual([
      'https://calendar.google.com/calendar/render?action=TEMPLATE&text=Maths' +
        '&dates=20270111T090000Z/20270111T100000Z&ctz=Europe%2FLondon&location=Room%20B2',
    ]);
  });

  it('sends a usage event', async () => {
    const services = await renderReview({ events: [buildEvent()] });

    await pressButton('Google Calendar');

    expect(listUsageEventNames(services).at(-1)).toBe('google_calendar_opened');
  });

  it('words the repeat rule in the details', async () => {
    const event = buildEvent({ recurrence: 'FREQ=WEEKLY;UNTIL=20270326' });
    const services = await renderReview({ events: [event] });

    await pressButton('Google Calendar');

    expect(listOpenedValues(services, 'details')).toEqual(['Weekly until 26 Mar']);
  });

  it('names the skipped dates that Google will show, before opening', async () => {
    const events = [buildEvent({ weekNumbers: [1, 2, 4] })];
    const services = await renderReview({ termStartDate: '2027-01-11', events });

    await pressButton('Google Calendar');

    expect(screen.getByText(/^This event will also appear on 25 Jan\./)).toBeOnTheScreen();
    expect(services.browser.openedUrls).toEqual([]);
  });
});

describe('Google Calendar with several events', () => {
  it('opens one event and waits at the next', async () => {
    const services = await renderSecondStep();

    expect(listOpenedValues(services, 'text')).toEqual(['Maths']);
    expect(screen.getByText('2 of 3')).toBeOnTheScreen();
  });

  it('neither opens nor marks a skipped event', async () => {
    const services = await renderSecondStep();

    await pressButton('Skip');
    await pressButton('Next');

    expect(listOpenedValues(services, 'text')).toEqual(['Maths', 'Music']);
    expect(screen.getAllByText('Exported')).toHaveLength(2);
  });

  it('closes after the last event', async () => {
    await renderSecondStep();

    await pressButton('Next');
    await pressButton('Next');

    expect(screen.queryByRole('heading', { name: 'Google Calendar' })).toBeNull();
  });

  it('stays at an event that the browser could not open', async () => {
    const services = await renderSecondStep();
    jest.spyOn(services.browser, 'openUrl').mockRejectedValue(new Error('No browser activity'));

    await pressButton('Next');

    expect(screen.getByRole('alert')).toHaveTextContent(/^That didn’t work/);
    expect(screen.getByText('2 of 3')).toBeOnTheScreen();
  });
});
