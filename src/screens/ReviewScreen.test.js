import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { ScrollView, SectionList } from 'react-native';

import { buildEvent, buildUntimedEvent } from '../testing/domainFixtures';
import {
  extractText,
  pressButton,
  pressControl,
  renderApp,
  renderReview,
  restartApp,
} from '../testing/renderApp';

// A virtualised list mounts ten cells every 50 ms.
const RENDER_BATCH_COUNT = 10;
const RENDER_BATCH_INTERVAL_MS = 50;
const TWO_EVENTS = [buildEvent(), buildEvent({ title: 'Art', date: '2027-01-12' })];

function getRow(title) {
  return screen.getByRole('button', { name: new RegExp(`^${title},`) });
}

describe('Review list', () => {
  it('lists pasted events, and ends one without an end time after the default length', async () => {
    const services = await renderApp();
    services.extractor.setResponse({
      events: [
        buildEvent({ title: 'Math', date: '2027-03-03', endTime: '10:30', location: 'Room B2' }),
        { title: 'Chem', date: '2027-03-04', startTime: '14:00', location: 'Lab 1' },
      ],
    });

    await extractText('Math Mon 3 Mar 9:00–10:30 Room B2; Chem Tue 4 Mar 14:00 Lab 1');

    expect(screen.getAllByRole('checkbox')).toHaveLength(2);
    expect(getRow('Math')).toHaveAccessibleName('Math, Wed 3 Mar, 09:00–10:30, Room B2');
    expect(getRow('Chem')).toHaveAccessibleName('Chem, Thu 4 Mar, 14:00–15:00, Lab 1');
  });

  it('orders the days, and names a year other than the current one', async () => {
    await renderReview({ events: [buildEvent({ date: '2028-02-01' }), buildEvent()] });

    const [firstHeading, secondHeading] = screen.getAllByRole('heading', { name: /day / });

    expect(firstHeading).toHaveTextContent('Monday 11 January');
    expect(secondHeading).toHaveTextContent('Tuesday 1 February 2028');
  });

  it.each([
    ['09:00–10:00', buildEvent()],
    ['Room B2', buildEvent({ location: 'Room B2' })],
    ['Weeks 1–3', buildEvent({ weekNumbers: [1, 2, 3] })],
    ['Shift N · times not set', buildUntimedEvent({ slotCodes: ['N'] })],
    ['14:00–15:00 your time', buildEvent({ timeZone: 'America/New_York' })],
    ['Check the date: its weekday differs', buildEvent({ warnings: ['weekday_mismatch'] })],
  ])('shows "%s" in the row', async (expectedText, event) => {
    await renderReview({ events: [event] });

    expect(within(getRow('Maths')).getByText(expectedText)).toBeOnTheScreen();
  });

  it('marks an exported event', async () => {
    await renderReview({ events: [buildEvent()] });

    await pressButton('Export .ics');

    expect(within(getRow('Maths')).getByText('Exported')).toBeOnTheScreen();
  });

  it('opens the editor on the tapped event', async () => {
    await renderReview({ events: TWO_EVENTS });

    await pressButton(/^Art/);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Art');
  });

  it('opens a blank editor for a manual event', async () => {
    await renderReview({ events: TWO_EVENTS });

    await pressButton('Add event manually');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  });
});

describe('Review selection', () => {
  it('keeps an event deselected after a restart', async () => {
    const services = await renderReview({ events: TWO_EVENTS });

    await pressControl('checkbox', /^Maths/);
    await restartApp(services);
    await pressButton(/^Spring timetable/);

    expect(screen.getByRole('checkbox', { checked: false })).toHaveAccessibleName(
      'Maths, Mon 11 Jan, 09:00–10:00',
    );
  });

  it('deselects every event with Select none', async () => {
    await renderReview({ events: TWO_EVENTS });

    await pressButton('Select none');

    expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(2);
  });

  it('completes a partial selection with Select all', async () => {
    await renderReview({ events: TWO_EVENTS });
    await pressControl('checkbox', /^Maths/);

    await pressButton('Select all');

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
  });

  it('keeps the selection and shows an error when storage is full', async () => {
    const services = await renderReview({ events: [buildEvent()] });
    services.storage.failNthWrite(1);

    await pressControl('checkbox', /^Maths/);

    expect(screen.getByRole('alert')).toHaveTextContent(/out of space/);
    expect(screen.getByRole('checkbox')).toBeChecked();
  });
});

describe('Review with 100 events', () => {
  const events = Array.from({ length: 100 }, (_, index) => buildEvent({ title: `Talk ${index}` }));

  // A host element gets a new props object exactly when the component above it renders.
  function listCheckboxProps() {
    return screen
      .getAllByRole('checkbox', { includeHiddenElements: true })
      .map((checkbox) => checkbox.props);
  }

  /** Reports a viewport as tall as the content, so that the list mounts every row in batches. */
  async function mountAllRows() {
    const list = screen.UNSAFE_getByType(SectionList).findByType(ScrollView);
    fireEvent(list, 'layout', { nativeEvent: { layout: { width: 390, height: 10_000 } } });
    fireEvent(list, 'contentSizeChange', 390, 10_000);
    for (let batchIndex = 0; batchIndex < RENDER_BATCH_COUNT; batchIndex += 1) {
      await act(() => jest.advanceTimersByTimeAsync(RENDER_BATCH_INTERVAL_MS));
    }
  }

  it('mounts only the first rows', async () => {
    await renderReview({ events });

    expect(screen.getAllByRole('checkbox')).toHaveLength(29);
  });

  it('re-renders one row and the totals on a checkbox tap', async () => {
    await renderReview({ events });
    await mountAllRows();
    const previousProps = listCheckboxProps();

    await pressControl('checkbox', /^Talk 50,/);

    const renderedProps = listCheckboxProps().filter((props) => !previousProps.includes(props));
    expect(previousProps).toHaveLength(100);
    expect(renderedProps.map((props) => props.accessibilityLabel)).toEqual([
      'Talk 50, Mon 11 Jan, 09:00–10:00',
    ]);
    expect(screen.getByText('Add 99 to Calendar')).toBeOnTheScreen();
  });

  it('names the limit in place of Add event manually', async () => {
    await renderReview({ events });

    expect(screen.getByText('A capture holds up to 100 events.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add event manually' })).toBeNull();
  });
});
