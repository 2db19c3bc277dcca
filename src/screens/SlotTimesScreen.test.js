import { screen } from '@testing-library/react-native';

import { buildUntimedEvent } from '../testing/domainFixtures';
import { pickTime, queryButton } from '../testing/formControls';
import { extractText, pressButton, renderApp, renderReview } from '../testing/renderApp';
import { listDeviceValues, saveSelection } from '../testing/savingActions';

const ROSTER_EVENTS = [
  buildUntimedEvent({ title: 'Night', slotCodes: ['N'] }),
  buildUntimedEvent({ title: 'Leave', date: '2027-01-13', slotCodes: ['AL'] }),
];

async function renderConfirmedRoster() {
  const services = await renderReview({ events: ROSTER_EVENTS });
  await pressButton('Set shift times');
  await pickTime('Start of Shift N', '19:00');
  await pickTime('End of Shift N', '07:00');
  await pressButton('Shift AL, Not working');
  await pressButton('Confirm times');
  return services;
}

async function markNightAsNotWorking() {
  await pressButton('Shift times, 2 codes');
  await pressButton('Options for Shift N');
  await pressButton('Not working');
  await pressButton('Confirm times');
}

async function openRememberedSlots() {
  await pressButton('Settings');
  await pressButton(/^Periods and shifts/);
}

describe('Slot times of a capture', () => {
  it('end a night shift the next morning', async () => {
    await renderConfirmedRoster();

    expect(queryButton('Night, Mon 11 Jan, 19:00–07:00 next day')).toBeOnTheScreen();
  });

  it('deselect a code that is not working', async () => {
    await renderConfirmedRoster();

    expect(screen.getByRole('checkbox', { name: /^Leave/ })).not.toBeChecked();
  });

  it('change a timed code to not working', async () => {
    await renderConfirmedRoster();

    await markNightAsNotWorking();

    expect(screen.getByRole('checkbox', { name: /^Night/ })).not.toBeChecked();
  });

  it.each([
    ['Remove from calendar', []],
    ['Keep in calendar', ['Night']],
  ])('ask about a saved shift that is now off, and on "%s" leave %j', async (answer, expected) => {
    const services = await renderConfirmedRoster();
    await saveSelection();
    await markNightAsNotWorking();

    await pressButton(answer);

    expect(listDeviceValues(services)).toEqual(expected);
  });

  it('require an answer for each code', async () => {
    await renderReview({ events: ROSTER_EVENTS });
    await pressButton('Set shift times');

    await pressButton('Confirm times');

    expect(screen.getAllByRole('alert', { name: 'This one still needs an answer' })).toHaveLength(
      2,
    );
  });

  it('estimate the periods that follow the first', async () => {
    await renderReview({ events: [buildUntimedEvent({ slotCodes: ['1', '2'] })] });
    await pressButton('Set period times');

    await pickTime('Start of Period 1', '08:00');
    await pressButton('Confirm times');

    expect(queryButton('Maths, Mon 11 Jan, 08:00–09:40')).toBeOnTheScreen();
  });

  it('are marked as prefilled in the next capture', async () => {
    await renderConfirmedRoster();
    await pressButton('Back');
    await extractText('February roster');

    await pressButton('Set shift times');

    expect(screen.getByText(/^Filled in from last time/)).toBeOnTheScreen();
  });

  it('apply to the next capture once it confirms them', async () => {
    await renderConfirmedRoster();
    await pressButton('Back');
    await extractText('February roster');
    await pressButton('Set shift times');

    await pressButton('Confirm times');

    expect(queryButton('Night, Mon 11 Jan, 19:00–07:00 next day')).toBeOnTheScreen();
  });
});

describe('Remembered slot times', () => {
  async function renderRememberedRoster() {
    await renderConfirmedRoster();
    await pressButton('Back');
    await openRememberedSlots();
  }

  it('start empty', async () => {
    await renderApp();

    await openRememberedSlots();

    expect(screen.getByText('No periods or shifts yet')).toBeOnTheScreen();
  });

  it('can be edited', async () => {
    await renderRememberedRoster();

    await pickTime('End of Shift N', '07:30');
    await pressButton('Save');
    await pressButton(/^Periods and shifts/);

    expect(queryButton('End of Shift N, 07:30')).toBeOnTheScreen();
  });

  it('can be deleted', async () => {
    await renderRememberedRoster();

    await pressButton('Options for Shift N');
    await pressButton('Delete');
    await pressButton('Save');

    expect(queryButton('Periods and shifts, 1')).toBeOnTheScreen();
  });
});
