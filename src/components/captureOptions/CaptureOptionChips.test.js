import { screen } from '@testing-library/react-native';

import { buildEvent, buildUntimedEvent, buildWeeklyEvent } from '../../testing/domainFixtures';
import { queryButton } from '../../testing/formControls';
import {
  enterText,
  pressButton,
  pressControl,
  renderReview,
  restartApp,
} from '../../testing/renderApp';

const PROMPT_PATTERN = /^Set (term|week|period|shift)/;

function listLabels(role, name) {
  return screen.queryAllByRole(role, { name }).map(({ props }) => props.accessibilityLabel);
}

describe('Capture option chips', () => {
  it.each([
    [[], buildEvent()],
    [['Set term dates'], buildWeeklyEvent()],
    [['Set shift times'], buildUntimedEvent({ slotCodes: ['N'] })],
    [['Set week 1', 'Set period times'], buildUntimedEvent({ slotCodes: ['1'], weekNumbers: [1] })],
  ])('prompt with %j', async (expected, event) => {
    await renderReview({ events: [event] });

    expect(listLabels('button', PROMPT_PATTERN)).toEqual(expected);
  });

  it('write the chosen reminder to the .ics file', async () => {
    const services = await renderReview({ events: [buildEvent()] });

    await pressButton('Reminder, No reminder');
    await pressControl('radio', '10 min before');
    await pressButton('Export .ics');

    expect(queryButton('Reminder, 10 min')).toBeOnTheScreen();
    expect(services.sharing.sharedFiles[0].content).toContain('TRIGGER:-PT10M');
  });
});

describe('The time zone of a capture', () => {
  async function renderZoneList() {
    const services = await renderReview({ events: [buildEvent({ timeZone: 'Asia/Tokyo' })] });
    await pressButton('Time zone, Tokyo');
    return services;
  }

  it('is listed first, before the device zone', async () => {
    await renderZoneList();

    expect(listLabels('radio').slice(0, 2)).toEqual([
      'Tokyo, UTC+09:00 · 19:00 now',
      'London, UTC+00:00 · Your time zone',
    ]);
  });

  it('keeps wall-clock times when it changes', async () => {
    await renderZoneList();

    await enterText('Search cities', 'munich');
    await pressControl('radio', /^Berlin \(Munich\)/);

    expect(queryButton('Maths, Mon 11 Jan, 09:00–10:00, 08:00–09:00 your time')).toBeOnTheScreen();
  });

  it('explains a search without matches', async () => {
    await renderZoneList();

    await enterText('Search cities', 'Atlantis');

    expect(screen.getByText('No time zone found')).toBeOnTheScreen();
  });

  it('is found and named in Chinese', async () => {
    const services = await renderReview({ events: [buildEvent()] });
    services.locale.setDeviceLocale({ languageTag: 'zh-CN', languageCode: 'zh' });
    await restartApp(services);
    await pressButton(/^Spring timetable/);

    await pressButton('时区，伦敦');
    await enterText('搜索城市', '北京');
    await pressControl('radio', /^北京/);

    expect(queryButton('时区，北京')).toBeOnTheScreen();
  });
});
