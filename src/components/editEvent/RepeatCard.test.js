import { screen } from '@testing-library/react-native';

import { buildEvent } from '../../testing/domainFixtures';
import { pickDate, queryButton } from '../../testing/formControls';
import { pressButton, pressControl, renderReview } from '../../testing/renderApp';

const SERIES_RESPONSE = { events: [buildEvent({ recurrence: 'FREQ=WEEKLY;UNTIL=20270201' })] };

async function renderSeries(response = SERIES_RESPONSE) {
  const services = await renderReview(response);
  await pressButton(/^Maths/);
  return services;
}

async function exportLines(services) {
  await pressButton('Export .ics');
  return services.sharing.sharedFiles[0].content.split('\r\n');
}

describe('Editing a series', () => {
  it('repeats every 2 weeks until a date', async () => {
    await renderSeries();

    await pressButton('Repeat, Weekly');
    await pressControl('radio', 'Every 2 weeks');
    await pickDate('Until', '2027-03-26');
    await pressButton('Save');

    expect(queryButton(/Every 2 weeks until 26 Mar$/)).toBeOnTheScreen();
  });

  it('clears the last day', async () => {
    await renderSeries();

    await pressButton('Remove the last day');
    await pressButton('Save');

    expect(queryButton(/^Maths.*Weekly$/)).toBeOnTheScreen();
  });

  it('rejects a last day before the start', async () => {
    await renderSeries();

    await pickDate('Until', '2027-01-10');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('The last day can’t be before the start');
  });

  it.each([
    [{ recurrence: 'FREQ=DAILY;INTERVAL=3' }, 'Repeat, Every 3 days'],
    [{ weekNumbers: [1, 2, 3, 5] }, 'Repeat, Weeks 1–3, 5'],
  ])('names the rule of %j', async (fields, expected) => {
    await renderSeries({ events: [buildEvent(fields)] });

    expect(queryButton(expected)).toBeOnTheScreen();
  });

  it('excludes a skipped date, and not a restored one', async () => {
    const services = await renderSeries();

    await pressButton('Skipped dates, None');
    await pressButton('Skip, Mon 18 Jan');
    await pressButton('Skip, Mon 25 Jan');
    await pressButton('Restore, Mon 18 Jan');
    await pressButton('Done');
    await pressButton('Save');

    const lines = await exportLines(services);
    expect(lines.filter((line) => line.startsWith('EXDATE'))).toEqual([
      'EXDATE;TZID=Europe/London:20270125T090000',
    ]);
  });
});

describe('Skipping an occurrence of the timetable', () => {
  async function skipSecondOccurrence() {
    const services = await renderReview(SERIES_RESPONSE);
    await pressControl('radio', 'Timetable');
    await pressButton('Next week');
    await pressButton(/^Maths, Mon 18 Jan/);
    await pressButton('Skip 18 Jan');
    return services;
  }

  it('is stored by one tap', async () => {
    const services = await skipSecondOccurrence();

    expect(await exportLines(services)).toContain('EXDATE;TZID=Europe/London:20270118T090000');
  });

  it('can be undone', async () => {
    await skipSecondOccurrence();

    await pressButton('Undo');
    await pressControl('radio', 'List');
    await pressButton(/^Maths/);

    expect(queryButton('Skipped dates, None')).toBeOnTheScreen();
  });
});
