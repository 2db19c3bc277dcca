import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { buildEvent, buildUntimedEvent } from '../testing/domainFixtures';
import { flushUpdates, pressButton, pressControl, renderReview } from '../testing/renderApp';
import { MAX_CONTENT_WIDTH } from '../theme/metrics';

const THREE_WEEK_RULE = 'FREQ=WEEKLY;UNTIL=20270125';

async function renderTimetable(events) {
  await renderReview({ events });
  await pressControl('radio', 'Timetable');
}

function getBlock(title) {
  return screen.getByRole('button', { name: new RegExp(`^${title},`) });
}

async function swipeToPage(pageIndex, pageCount) {
  // The test window is wider than the content.
  const width = MAX_CONTENT_WIDTH;
  fireEvent.scroll(getBlock('Maths'), {
    nativeEvent: {
      contentOffset: { x: pageIndex * width },
      contentSize: { width: pageCount * width },
      layoutMeasurement: { width },
    },
  });
  await flushUpdates();
}

describe('Timetable pager', () => {
  it('starts on the first week', async () => {
    await renderTimetable([buildEvent({ recurrence: THREE_WEEK_RULE })]);

    expect(screen.getByRole('heading', { name: '11 Jan – 15 Jan · 1 of 3' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Previous week' })).toBeDisabled();
  });

  it('shows the next occurrence on Next week', async () => {
    await renderTimetable([buildEvent({ recurrence: THREE_WEEK_RULE })]);

    await pressButton('Next week');

    expect(getBlock('Maths')).toHaveAccessibleName(
      'Maths, Mon 18 Jan, 09:00–10:00, Weekly until 25 Jan',
    );
  });

  it('follows a swipe to the last week', async () => {
    await renderTimetable([buildEvent({ recurrence: THREE_WEEK_RULE })]);

    await swipeToPage(2, 3);

    expect(screen.getByRole('heading', { name: '25 Jan – 29 Jan · 3 of 3' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled();
  });

  it('has no buttons for a single week', async () => {
    await renderTimetable([buildEvent()]);

    expect(screen.queryByRole('button', { name: 'Next week' })).toBeNull();
  });

  it('names a zone that differs from that of the device', async () => {
    await renderTimetable([buildEvent({ timeZone: 'America/New_York' })]);

    expect(screen.getByText('11 Jan – 15 Jan · New York time')).toBeOnTheScreen();
  });
});

describe('Timetable blocks', () => {
  it('puts overlapping events side by side', async () => {
    await renderTimetable([buildEvent(), buildEvent({ title: 'Art', startTime: '09:30' })]);

    expect(getBlock('Maths')).toHaveStyle({ left: '0%', width: '50%' });
    expect(getBlock('Art')).toHaveStyle({ left: '50%', width: '50%' });
  });

  it('makes a 20-minute event at least 44 points tall', async () => {
    await renderTimetable([buildEvent({ endTime: '09:20' })]);

    expect(StyleSheet.flatten(getBlock('Maths').props.style).height).toBeGreaterThanOrEqual(44);
  });

  it('shows an all-day event on each of its days', async () => {
    await renderTimetable([buildUntimedEvent({ title: 'Fair', endDate: '2027-01-13' })]);

    expect(screen.getAllByRole('button', { name: 'Fair, 11 Jan – 13 Jan' })).toHaveLength(3);
  });

  it('dashes an unselected event, and says so in its label', async () => {
    await renderTimetable([buildEvent()]);

    await pressButton('Select none');

    expect(getBlock('Maths')).toHaveAccessibleName(/, Not selected$/);
    expect(getBlock('Maths').children[0].findByType('View')).toHaveStyle({ borderStyle: 'dashed' });
  });

  it.each([
    ['a timed', buildEvent],
    ['an all-day', buildUntimedEvent],
  ])('opens the editor on the tapped occurrence of %s series', async (_, buildSeries) => {
    await renderTimetable([buildSeries({ recurrence: THREE_WEEK_RULE })]);
    await pressButton('Next week');

    await pressButton(/^Maths/);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Maths');
    expect(screen.getByRole('button', { name: 'Skip 18 Jan' })).toBeOnTheScreen();
  });
});
