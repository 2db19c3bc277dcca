import { screen } from '@testing-library/react-native';

import { buildEvent } from '../../testing/domainFixtures';
import { pressButton, renderReview } from '../../testing/renderApp';
import { openCalendarPicker, THREE_EVENTS } from '../../testing/savingActions';

const EVENTS = [...THREE_EVENTS, buildEvent({ title: 'Drama', date: '2027-01-14' })];

async function renderFourDuplicates() {
  const { calendar } = await renderReview({ events: EVENTS });
  for (const { title, date } of EVENTS) {
    calendar.addEvent('university', {
      title,
      start: `${date}T09:00`,
      end: `${date}T10:00`,
      timeZone: 'Europe/London',
    });
  }
  await openCalendarPicker();
}

function listStartLabels() {
  return screen.getAllByText(/ at 09:00$/).map(({ props }) => props.children);
}

describe('several possible duplicates', () => {
  it('are listed up to the third', async () => {
    await renderFourDuplicates();

    expect(listStartLabels()).toEqual([
      'Mon 11 Jan at 09:00',
      'Tue 12 Jan at 09:00',
      'Wed 13 Jan at 09:00',
    ]);
  });

  it('are all listed after Show all', async () => {
    await renderFourDuplicates();

    await pressButton('Show all 4');

    expect(listStartLabels()).toContain('Thu 14 Jan at 09:00');
  });
});
