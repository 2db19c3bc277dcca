import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/fakes/services';
import { buildEvent, buildPendingCapture } from '../testing/domainFixtures';
import { queryButton } from '../testing/formControls';
import {
  extractText,
  flushUpdates,
  pressButton,
  renderApp,
  renderReview,
} from '../testing/renderApp';
import {
  queryHeading,
  readCaptures,
  renderWithCaptures,
  shareItems,
} from '../testing/sourceActions';

async function startDelayedExtraction(services = createFakeServices()) {
  services.extractor.setMode('delay');
  await renderApp(services);
  await extractText();
  return services;
}

async function finishDelayedExtraction(services) {
  services.extractor.endDelay();
  await flushUpdates();
}

describe('Extracting', () => {
  it('sends the text with the date, zone and locale of the device', async () => {
    const services = await renderApp();

    await extractText('Yoga Monday 8am');

    expect(services.extractor.requests).toEqual([
      {
        kind: 'text',
        text: 'Yoga Monday 8am',
        captureDate: '2027-01-09',
        timeZone: 'Europe/London',
        locale: 'en-GB',
        participantName: null,
      },
    ]);
  });

  it('shows the steps that are complete while it waits', async () => {
    await startDelayedExtraction();

    expect(screen.getByText('Text prepared')).toBeOnTheScreen();
    expect(screen.getByText('Uploaded')).toBeOnTheScreen();
  });

  it('returns the capture to pending on Cancel', async () => {
    const services = await startDelayedExtraction();

    await pressButton('Cancel');

    expect(queryButton('Spring timetable, Today, Waiting')).toBeOnTheScreen();
    expect(await readCaptures(services)).toMatchObject([{ status: 'pending', errorCode: null }]);
  });

  it('discards a response that arrives after Cancel', async () => {
    const services = createFakeServices();
    const { extract } = services.extractor;
    // Without the signal, the fake answers despite the cancellation.
    services.extractor.extract = (request) => extract(request);
    await startDelayedExtraction(services);
    await pressButton('Cancel');

    await finishDelayedExtraction(services);

    expect(queryButton('Spring timetable, Today, Waiting')).toBeOnTheScreen();
  });

  it('can be started again after the app was killed part-way', async () => {
    await renderWithCaptures([buildPendingCapture({ sourceText: 'Rota', status: 'extracting' })]);

    await pressButton('Rota, Today, Waiting');

    expect(queryHeading('Review')).toBeOnTheScreen();
  });

  it('stays on an Inbox that a share opened when the extraction finishes', async () => {
    const services = await startDelayedExtraction();
    await shareItems(services, [{ kind: 'text', text: 'Choir' }]);

    await finishDelayedExtraction(services);

    expect(queryHeading('Inbox')).toBeOnTheScreen();
  });

  it('opens Review after the user leaves an Inbox that a share opened', async () => {
    const services = await startDelayedExtraction();
    await shareItems(services, [{ kind: 'text', text: 'Choir' }]);
    await finishDelayedExtraction(services);

    await pressButton('Back');

    expect(queryHeading('Review')).toBeOnTheScreen();
  });

  it('leaves the Review of another capture in the stack', async () => {
    const services = await renderReview({ events: [buildEvent({ title: 'Maths' })] });
    services.extractor.setResponse({ events: [buildEvent({ title: 'Choir' })] });
    await shareItems(services, [{ kind: 'text', text: 'Choir' }]);
    await pressButton('Import Choir');

    await pressButton('Back');

    expect(queryButton(/^Maths/)).toBeOnTheScreen();
  });
});

describe('Extracting while offline', () => {
  async function extractOffline() {
    const services = createFakeServices();
    services.connectivity.setOnline(false);
    await renderApp(services);
    await extractText();
    return services;
  }

  it('shows the banner and queues the capture as pending', async () => {
    const services = await extractOffline();

    expect(screen.getByText('Extraction needs a connection')).toBeOnTheScreen();
    expect(await readCaptures(services)).toMatchObject([{ status: 'pending' }]);
  });

  it('does not call the extractor, even on Retry', async () => {
    const services = await extractOffline();

    await pressButton('Retry');

    expect(services.extractor.requests).toEqual([]);
  });

  it('reaches Review with Retry once online', async () => {
    const services = await extractOffline();
    act(() => services.connectivity.setOnline(true));

    await pressButton('Retry');

    expect(queryHeading('Review')).toBeOnTheScreen();
  });
});
