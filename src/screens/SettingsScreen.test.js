import { fireEvent, screen } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';

import {
  extractText,
  flushUpdates,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '../testing/renderApp';

const LIGHT_THEME_TEXT_COLOR = '#17191C';
const DARK_THEME_TEXT_COLOR = '#ECEDEF';

async function renderSettings() {
  const services = await renderApp();
  await pressButton('Settings');
  return services;
}

function getHeading(name) {
  return screen.getByRole('heading', { name });
}

describe('appearance with the system in dark mode', () => {
  beforeEach(() => useColorScheme.mockReturnValue('dark'));
  afterEach(() => useColorScheme.mockReturnValue('light'));

  it('uses dark colours by default', async () => {
    await renderApp();

    expect(getHeading('Dateglean')).toHaveStyle({ color: DARK_THEME_TEXT_COLOR });
  });

  it('uses light colours once Light is selected', async () => {
    await renderSettings();

    await pressControl('radio', 'Light');

    expect(getHeading('Settings')).toHaveStyle({ color: LIGHT_THEME_TEXT_COLOR });
  });

  it('applies the selection to native views', async () => {
    const services = await renderSettings();

    await pressControl('radio', 'Light');

    expect(services.appearance.colorScheme).toBe('light');
  });

  it('keeps the selection after a restart', async () => {
    const services = await renderSettings();
    await pressControl('radio', 'Light');

    await restartApp(services);

    expect(getHeading('Dateglean')).toHaveStyle({ color: LIGHT_THEME_TEXT_COLOR });
  });
});

describe('default length', () => {
  it('sets the end of an extracted event that has no end time', async () => {
    const services = await renderSettings();
    services.extractor.setResponse({
      events: [{ title: 'Chem', date: '2027-03-04', startTime: '14:00' }],
    });

    await pressButton('Default length, 60 min');
    await pressControl('radio', '1 hr 30 min');
    await pressButton('Back');
    await extractText();

    expect(screen.getByText(/14:00–15:30/)).toBeOnTheScreen();
  });
});

describe('usage statistics', () => {
  it('sends only an install id, a name and a timestamp', async () => {
    const services = await renderApp();

    expect(services.analytics.sentEvents).toEqual([
      {
        installId: '00000000-0000-4000-8000-000000000001',
        name: 'app_opened',
        ts: expect.stringMatching(/^2027-01-09T10:00:00/),
      },
    ]);
  });

  it('sends nothing once switched off', async () => {
    const services = await renderSettings();

    fireEvent(screen.getByLabelText('Usage statistics'), 'valueChange', false);
    await flushUpdates();
    await pressButton('Back');
    await extractText();

    expect(services.analytics.sentEvents.map(({ name }) => name)).toEqual(['app_opened']);
  });
});

describe('Delete all data', () => {
  async function openConfirmation() {
    const services = await renderApp();
    services.pickers.setNextFile({ name: 'timetable.png' });
    await pressButton(/^Screenshot/);
    await pressButton('Back');
    await pressButton('Settings');
    await pressButton('Delete all data');
    return services;
  }

  it('says that calendar events stay', async () => {
    await openConfirmation();

    expect(screen.getByText(/Events already in your calendar stay there/)).toBeOnTheScreen();
  });

  it('keeps the captures when cancelled', async () => {
    await openConfirmation();

    await pressButton('Cancel');
    await pressButton('Back');

    expect(screen.getByText('Spring timetable')).toBeOnTheScreen();
  });

  it('empties Home', async () => {
    await openConfirmation();

    await pressButton('Delete everything');
    await pressButton('Back');

    expect(getHeading('No captures yet')).toBeOnTheScreen();
  });

  it('leaves only the format version in storage', async () => {
    const services = await openConfirmation();

    await pressButton('Delete everything');

    expect(await services.storage.getAllKeys()).toEqual(['formatVersion']);
  });

  it('deletes source and cache files', async () => {
    const services = await openConfirmation();

    await pressButton('Delete everything');

    expect(services.files.listUris()).toEqual([]);
  });
});
