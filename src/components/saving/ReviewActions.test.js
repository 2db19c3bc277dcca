import { act, screen } from '@testing-library/react-native';

import { buildEvent, buildUntimedEvent } from '../../testing/domainFixtures';
import { readIcsOccurrences } from '../../testing/icsReader';
import { pressButton, renderReview } from '../../testing/renderApp';
import { getToast, listUsageEventNames, renderThreeEvents } from '../../testing/savingActions';

describe("Review's footer", () => {
  it('disables every action while nothing is selected', async () => {
    await renderThreeEvents();

    await pressButton('Select none');

    expect(screen.getByRole('button', { name: 'Add to Calendar' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Export .ics' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Google Calendar' })).toBeDisabled();
  });

  it.each([
    ['Add 1 to Calendar', 'Set the times', 'Shift times', buildUntimedEvent({ slotCodes: ['N'] })],
    ['Export .ics', 'Set term dates', 'Term', buildEvent({ weekNumbers: [1, 2] })],
    ['Google Calendar', 'Edit the event', 'Edit event', buildEvent({ title: '' })],
  ])('leads from a blocked %s through %s to %s', async (action, answer, expectedHeading, event) => {
    await renderReview({ events: [event] });

    await pressButton(action);
    await pressButton(answer);

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  it.each([
    ['FREQ=DAILY', /^Maths is an all-day event that repeats with no end/],
    ['FREQ=DAILY;UNTIL=20290101', /^Maths repeats more than 400 times/],
  ])('explains that a calendar without series cannot take %s', async (recurrence, expectedText) => {
    const services = await renderReview({ events: [buildUntimedEvent({ recurrence })] });
    jest.spyOn(services.calendar, 'canStoreSeries').mockReturnValue(false);

    await pressButton('Add 1 to Calendar');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(services.calendar.permissionRequestCount).toBe(0);
  });
});

describe('Export .ics', () => {
  it('shares a file that a parser reads as one timed and one all-day event', async () => {
    const events = [buildEvent(), buildUntimedEvent({ title: 'Open day', date: '2027-01-16' })];
    const services = await renderReview({ events });

    await pressButton('Export .ics');

    const [file] = services.sharing.sharedFiles;
    expect(file).toMatchObject({ name: 'events-20270109.ics', mimeType: 'text/calendar' });
    expect(file.content).toContain('DTSTART;VALUE=DATE:20270116');
    expect(readIcsOccurrences(file.content)).toEqual([
      { title: 'Maths', start: Date.parse('2027-01-11T09:00Z') },
      { title: 'Open day', start: '2027-01-16' },
    ]);
  });

  it('marks the events as exported', async () => {
    await renderThreeEvents();

    await pressButton('Export .ics');

    expect(screen.getAllByText('Exported')).toHaveLength(3);
  });

  it('sends a usage event', async () => {
    const services = await renderThreeEvents();

    await pressButton('Export .ics');

    expect(listUsageEventNames(services).at(-1)).toBe('ics_exported');
  });

  it('works offline', async () => {
    const services = await renderThreeEvents();
    act(() => services.connectivity.setOnline(false));

    await pressButton('Export .ics');

    expect(services.sharing.sharedFiles).toHaveLength(1);
  });

  it('reports full storage and marks nothing as exported', async () => {
    const services = await renderThreeEvents();
    services.files.failNthWrite(1);

    await pressButton('Export .ics');

    expect(getToast()).toHaveTextContent(/^Your phone is out of space/);
    expect(screen.queryByText('Exported')).toBeNull();
  });
});
