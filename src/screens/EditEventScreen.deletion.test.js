import { screen } from '@testing-library/react-native';

import { buildEvent } from '../testing/domainFixtures';
import { queryButton, renderEditEvent } from '../testing/formControls';
import { enterText, pressButton, renderReview } from '../testing/renderApp';
import { saveSelection } from '../testing/savingActions';

describe('Deleting an event', () => {
  async function renderSavedEvent() {
    const services = await renderReview({ events: [buildEvent()] });
    await saveSelection();
    await pressButton(/^Maths/);
    return services;
  }

  it('removes the draft without asking about unsaved edits', async () => {
    await renderEditEvent();
    await enterText('Title', 'Art');

    await pressButton('Delete event');
    await pressButton('Delete');

    expect(screen.getByText('No events found')).toBeOnTheScreen();
  });

  it('keeps the draft on Cancel', async () => {
    await renderEditEvent();

    await pressButton('Delete event');
    await pressButton('Cancel');
    await pressButton('Back');

    expect(queryButton(/^Maths/)).toBeOnTheScreen();
  });

  it.each([
    ['Delete and remove from calendar', 0],
    ['Delete, but keep in calendar', 1],
  ])('after "%s", leaves %i calendar events', async (label, expectedEventCount) => {
    const services = await renderSavedEvent();

    await pressButton('Delete event');
    await pressButton(label);

    expect(screen.getByText('No events found')).toBeOnTheScreen();
    expect(services.calendar.getEvents()).toHaveLength(expectedEventCount);
  });

  it('keeps the draft when its calendar event cannot be removed', async () => {
    const services = await renderSavedEvent();
    services.calendar.failNthWrite(1);

    await pressButton('Delete event');
    await pressButton('Delete and remove from calendar');
    await pressButton('Back');

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be removed/);
    expect(queryButton(/^Maths/)).toBeOnTheScreen();
  });
});
