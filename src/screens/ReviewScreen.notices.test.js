import { screen } from '@testing-library/react-native';

import { buildEvent, buildWeeklyEvent } from '../testing/domainFixtures';
import { enterText, pressButton, renderReview } from '../testing/renderApp';

const EVENTS_WITHOUT_YEAR = [
  buildEvent({ date: '2027-12-20', warnings: ['year_inferred'] }),
  buildEvent({ date: '2028-01-05', warnings: ['year_inferred'] }),
];

describe('Review notices', () => {
  it('words a capture-wide warning once, and marks its rows', async () => {
    await renderReview({ events: EVENTS_WITHOUT_YEAR });

    expect(screen.getByText(/year/)).toHaveTextContent('No year given. Is 2027–2028 right?');
    expect(screen.getAllByRole('button', { name: /Needs checking$/ })).toHaveLength(2);
  });

  it('clears a confirmed warning from the notice and the rows', async () => {
    await renderReview({ events: EVENTS_WITHOUT_YEAR });

    await pressButton('Confirm');

    expect(screen.queryByText(/year/)).toBeNull();
    expect(screen.queryByRole('button', { name: /Needs checking$/ })).toBeNull();
  });

  it.each([
    [{ droppedEventCount: 1 }, '1 more event was left out. A capture holds up to 100.'],
    [{ droppedEventCount: 12 }, '12 more events were left out. A capture holds up to 100.'],
    [{ isTruncated: true }, /^Part of this schedule couldn’t be read/],
  ])('reports %j', async (fields, expectedMessage) => {
    await renderReview({ events: [buildEvent()], ...fields });

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('opens the term to end a weekly series', async () => {
    await renderReview({ events: [buildWeeklyEvent()] });

    await pressButton('Set end');

    expect(screen.getByRole('heading', { name: /^Term/ })).toBeOnTheScreen();
  });

  it('opens the event to end a daily series', async () => {
    await renderReview({ events: [buildEvent({ recurrence: 'FREQ=DAILY' })] });

    await pressButton('Set end');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Maths');
  });
});

describe('Review without events', () => {
  it('says that no events were found', async () => {
    await renderReview({ events: [] });

    expect(screen.getByRole('heading', { name: 'No events found' })).toBeOnTheScreen();
  });

  it('lists the events that Retry finds', async () => {
    const services = await renderReview({ events: [] });
    services.extractor.setResponse({ events: [buildEvent()] });

    await pressButton('Retry');

    expect(screen.getByRole('checkbox', { name: /^Maths/ })).toBeOnTheScreen();
  });

  it('lists an event that is added manually', async () => {
    await renderReview({ events: [] });

    await pressButton('Add manually');
    await enterText('Title', 'Choir');
    await pressButton('Save');

    expect(screen.getByRole('checkbox', { name: /^Choir/ })).toBeOnTheScreen();
  });
});
