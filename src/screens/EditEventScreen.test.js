import { screen } from '@testing-library/react-native';

import { buildEvent, buildUntimedEvent } from '../testing/domainFixtures';
import {
  isSwitchOn,
  pickDate,
  pickTime,
  queryButton,
  renderEditEvent,
  setSwitch,
} from '../testing/formControls';
import {
  enterText,
  pressButton,
  pressControl,
  renderReview,
  restartApp,
} from '../testing/renderApp';

describe('Edit event', () => {
  it('shows an error when the end is before the start', async () => {
    await renderEditEvent();
    await pickTime('End time', '08:00');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('End must be after start');
  });

  it('saves nothing when the end is before the start', async () => {
    const services = await renderEditEvent();
    await pickTime('End time', '08:00');
    await pressButton('Save');
    await restartApp(services);

    await pressButton(/^Spring timetable/);

    expect(queryButton('Maths, Mon 11 Jan, 09:00–10:00')).toBeOnTheScreen();
  });

  it('exports the edited title, location and notes', async () => {
    const services = await renderEditEvent();

    await enterText('Title', ' Linear\nAlgebra ');
    await enterText('Location', 'Room B2');
    await enterText('Notes', 'Bring\npens');
    await pressButton('Save');
    await pressButton('Export .ics');

    expect(services.sharing.sharedFiles[0].content.split('\r\n')).toEqual(
      expect.arrayContaining([
        'SUMMARY:Linear Algebra',
        'LOCATION:Room B2',
        'DESCRIPTION:Bring\\npens',
      ]),
    );
  });

  it('keeps the duration when the start moves', async () => {
    await renderEditEvent();

    await pickDate('Start date', '2027-01-13');
    await pickTime('Start time', '14:30');
    await pressButton('Save');

    expect(queryButton('Maths, Wed 13 Jan, 14:30–15:30')).toBeOnTheScreen();
  });

  it('saves an all-day event of several days', async () => {
    await renderEditEvent();

    await setSwitch('All day', true);
    await pickDate('End date', '2027-01-13');
    await pressButton('Save');

    expect(queryButton('Maths, 11 Jan – 13 Jan')).toBeOnTheScreen();
  });

  it('keeps typed text and wall-clock times when another zone is chosen', async () => {
    await renderEditEvent();
    await enterText('Title', 'Call');

    await pressButton('Time zone, London');
    await enterText('Search cities', 'new york');
    await pressControl('radio', /^New York/);
    await pressButton('Save');

    expect(queryButton(/^Call, Mon 11 Jan, 09:00–10:00, 14:00–15:00 your time/)).toBeOnTheScreen();
  });

  it.each([
    ['Title', 'Enter a title', ' '],
    ['Title', 'Shorten the title to 200 characters or fewer', 'a'.repeat(201)],
    ['Notes', 'Shorten the notes to 4,000 characters or fewer', 'a'.repeat(4001)],
  ])('rejects %s with "%s"', async (label, expected, text) => {
    await renderEditEvent();

    await enterText(label, text);
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expected);
  });

  it('leaves without asking when nothing changed', async () => {
    await renderEditEvent();

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Review' })).toBeOnTheScreen();
  });

  it('asks before discarding an edit', async () => {
    await renderEditEvent();
    await enterText('Title', 'Art');

    await pressButton('Back');
    await pressButton('Discard');

    expect(queryButton(/^Maths/)).toBeOnTheScreen();
  });

  it('reports a failed save', async () => {
    const services = await renderEditEvent();
    await enterText('Title', 'Art');
    services.storage.failNthWrite(1);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/out of space/);
  });

  it('saves the same values on the attempt after a failed save', async () => {
    const services = await renderEditEvent();
    await enterText('Title', 'Art');
    services.storage.failNthWrite(1);
    await pressButton('Save');

    await pressButton('Save');

    expect(queryButton(/^Art/)).toBeOnTheScreen();
  });
});

describe('Warnings in Edit event', () => {
  const ambiguousEvent = buildEvent({ warnings: ['ambiguous_time'] });

  it('shows a warning in words', async () => {
    await renderEditEvent(ambiguousEvent);

    expect(screen.getByText(/^Check the time/)).toBeOnTheScreen();
  });

  it('hides a warning once its field is edited', async () => {
    await renderEditEvent(ambiguousEvent);

    await pickTime('Start time', '21:00');

    expect(screen.queryByText(/^Check the time/)).toBeNull();
  });

  it('stores a confirmation without Save', async () => {
    await renderEditEvent(ambiguousEvent);

    await pressButton('Looks right');
    await pressButton('Back');

    expect(queryButton('Maths, Mon 11 Jan, 09:00–10:00')).toBeOnTheScreen();
  });
});

describe('An event whose code has no times', () => {
  const codedEvent = buildUntimedEvent({ slotCodes: ['D'] });

  it('is not shown as all-day', async () => {
    await renderEditEvent(codedEvent);

    expect(isSwitchOn('All day')).toBe(false);
  });

  it.each([
    ['Shift D · times not set', () => enterText('Notes', 'Ward 7')],
    ['All day', () => setSwitch('All day', true)],
    ['07:00–08:00', () => pickTime('Start time', '07:00')],
  ])('can be saved as "%s"', async (expected, editForm) => {
    await renderEditEvent(codedEvent);

    await editForm();
    await pressButton('Save');

    expect(queryButton(`Maths, Mon 11 Jan, ${expected}`)).toBeOnTheScreen();
  });
});

describe('A manual event', () => {
  async function renderNewEvent() {
    await renderReview({ events: [] });
    await pressButton('Add manually');
  }

  it('opens without an error for its empty title', async () => {
    await renderNewEvent();

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('starts at the next full hour', async () => {
    await renderNewEvent();

    await enterText('Title', 'Dentist');
    await pressButton('Save');

    expect(queryButton('Dentist, Sat 9 Jan, 11:00–12:00')).toBeOnTheScreen();
  });

  it('is not stored before Save', async () => {
    await renderNewEvent();

    await pressButton('Back');

    expect(screen.getByText('No events found')).toBeOnTheScreen();
  });
});
