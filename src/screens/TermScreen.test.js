import { screen } from '@testing-library/react-native';

import { buildEvent, buildWeeklyEvent } from '../testing/domainFixtures';
import { pickDate, queryButton } from '../testing/formControls';
import { extractText, pressButton, renderReview } from '../testing/renderApp';

const MWF_EVENTS = ['2027-01-11', '2027-01-13', '2027-01-15'].map((date) =>
  buildWeeklyEvent({ date }),
);

async function renderFilledTerm() {
  const services = await renderReview({ events: MWF_EVENTS });
  await pressButton('Set term dates');
  await pickDate('Last day', '2027-04-30');
  await pickDate('Add a break', '2027-03-08');
  await pickDate('End of break 1', '2027-03-12');
  return services;
}

describe('Term', () => {
  it('counts the classes outside the breaks', async () => {
    await renderFilledTerm();

    expect(screen.getByText('45 classes')).toBeOnTheScreen();
    expect(screen.getByText('11 Jan – 30 Apr · 3 more are skipped for breaks')).toBeOnTheScreen();
  });

  it('counts every class once the break is removed', async () => {
    await renderFilledTerm();

    await pressButton('Remove break 1');

    expect(screen.getByText('48 classes')).toBeOnTheScreen();
  });

  it('keeps the length of a break whose start moves', async () => {
    await renderFilledTerm();

    await pickDate('Start of break 1', '2027-03-15');

    expect(queryButton('End of break 1, Fri 19 Mar')).toBeOnTheScreen();
  });

  it('bounds each weekly series on Save', async () => {
    await renderFilledTerm();

    await pickDate('First day', '2027-01-13');
    await pressButton('Save');

    expect(queryButton('Term, 13 Jan – 30 Apr')).toBeOnTheScreen();
    expect(queryButton(/^Maths, Mon 18 Jan, 09:00–10:00, Weekly until 30 Apr/)).toBeOnTheScreen();
  });

  it('rejects a break outside the term', async () => {
    await renderFilledTerm();

    await pickDate('Last day', '2027-02-26');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('This break is outside the term');
  });

  it('is offered for the next capture', async () => {
    await renderFilledTerm();
    await pressButton('Save');
    await pressButton('Back');

    await extractText('Second timetable');
    await pressButton('Set term dates');

    expect(screen.getByText('Filled in from your last term')).toBeOnTheScreen();
    expect(screen.getByText('45 classes')).toBeOnTheScreen();
  });

  it('can be removed', async () => {
    await renderFilledTerm();
    await pressButton('Save');

    await pressButton(/^Term,/);
    await pressButton('Remove term');
    await pressButton('Remove');

    expect(queryButton('Maths, Mon 11 Jan, 09:00–10:00, Weekly')).toBeOnTheScreen();
  });

  it.each([1, 2])('keeps its values when write %i of a save fails', async (writeNumber) => {
    const services = await renderFilledTerm();
    services.storage.failNthWrite(writeNumber);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/out of space/);
    expect(screen.getByText('45 classes')).toBeOnTheScreen();
  });
});

describe('Term for week numbers', () => {
  async function renderWeekNumberTerm() {
    await renderReview({ events: [buildEvent({ weekNumbers: [3, 5, 7] })] });
    await pressButton('Set week 1');
  }

  it('requires the start of week 1', async () => {
    await renderWeekNumberTerm();

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose a date');
  });

  it('counts weeks from the chosen date', async () => {
    await renderWeekNumberTerm();

    await pickDate('Week 1 starts', '2027-03-01');
    await pressButton('Save');

    expect(queryButton(/^Maths, Mon 15 Mar/)).toBeOnTheScreen();
  });
});
