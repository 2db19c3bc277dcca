import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/fakes/services';
import {
  buildCapture,
  buildEvent,
  buildPendingCapture,
  overrideDrafts,
} from '../testing/domainFixtures';
import { queryButton } from '../testing/formControls';
import {
  extractText,
  flushUpdates,
  pressButton,
  renderApp,
  restartApp,
} from '../testing/renderApp';
import { listButtonLabels, queryHeading, renderWithCaptures } from '../testing/sourceActions';

const READY_CAPTURE = buildCapture([buildEvent()], { title: 'Rota' });
const DONE_CAPTURE = overrideDrafts(READY_CAPTURE, { state: 'exported' });
const PENDING_CAPTURE = buildPendingCapture({ title: 'Rota', sourceText: 'Early, Monday' });
const FAILED_CAPTURE = { ...PENDING_CAPTURE, status: 'failed', errorCode: 'network_error' };

function buildDailyCaptures(captureCount) {
  return Array.from({ length: captureCount }, (_, index) => {
    const createdAt = new Date(Date.UTC(2027, 0, 9 - index)).toISOString();
    return buildPendingCapture({ title: `Rota ${index + 1}`, createdAt });
  });
}

describe('Home', () => {
  it('shows the empty state and an Inbox count of 0 on a fresh install', async () => {
    await renderApp();

    expect(queryHeading('No captures yet')).toBeOnTheScreen();
    expect(queryButton('Inbox, 0 items')).toBeOnTheScreen();
  });

  it.each([
    ['Settings', 'Settings'],
    ['Guide', 'Guide'],
    ['See how to share', 'Guide'],
    ['Inbox, 0 items', 'Nothing shared yet'],
  ])('leads from the button "%s" to the heading "%s"', async (buttonName, heading) => {
    await renderApp();

    await pressButton(buttonName);

    expect(queryHeading(heading)).toBeOnTheScreen();
  });

  it('shows the banner while offline', async () => {
    const services = createFakeServices();
    services.connectivity.setOnline(false);

    await renderApp(services);

    expect(screen.getByText('Extraction needs a connection')).toBeOnTheScreen();
  });

  it('asks for an update when the storage format is newer', async () => {
    const services = createFakeServices();
    await services.storage.setItem('formatVersion', '99');

    await renderApp(services);

    expect(screen.getByText(/saved by a newer Dateglean/)).toBeOnTheScreen();
  });
});

describe('recent captures', () => {
  it.each([
    ['Rota, Today, 1 event, To review', READY_CAPTURE, 'Review'],
    ['Rota, Today, 1 event, Done', DONE_CAPTURE, 'Review'],
    ['Rota, Today, Waiting', PENDING_CAPTURE, 'Finding your events'],
    ['Rota, Today, Failed', FAILED_CAPTURE, 'Couldn’t read this schedule'],
  ])('opens the row "%s" where its status calls for', async (label, capture, heading) => {
    const services = await renderWithCaptures([capture]);
    services.extractor.setMode('delay');

    await pressButton(label);

    expect(queryHeading(heading)).toBeOnTheScreen();
  });

  it('lists the newest first, with relative dates', async () => {
    await renderWithCaptures(buildDailyCaptures(3).reverse());

    expect(listButtonLabels(/^Rota/)).toEqual([
      'Rota 1, Today, Waiting',
      'Rota 2, Yesterday, Waiting',
      'Rota 3, 7 Jan, Waiting',
    ]);
  });

  it('names an untitled capture by its kind', async () => {
    await renderWithCaptures([buildPendingCapture({ sourceKind: 'image', sourceUri: 'a.jpg' })]);

    expect(queryButton('Image, Today, Waiting')).toBeOnTheScreen();
  });

  it('shows a new capture on return from Review', async () => {
    await renderApp();
    await extractText();

    await pressButton('Back');

    expect(queryButton('Spring timetable, Today, 11 events, To review')).toBeOnTheScreen();
  });

  it('keeps a capture across a restart', async () => {
    const services = await renderApp();
    await extractText();

    await restartApp(services);

    expect(queryButton('Spring timetable, Today, 11 events, To review')).toBeOnTheScreen();
  });

  it('reads only the first page at launch', async () => {
    const services = createFakeServices();
    const getItem = jest.spyOn(services.storage, 'getItem');

    await renderWithCaptures(buildDailyCaptures(100), services);

    expect(getItem.mock.calls.filter(([key]) => key.startsWith('capture/'))).toHaveLength(12);
  });

  it('reads the next page at the end of the list', async () => {
    const services = await renderWithCaptures(buildDailyCaptures(13));
    const getItem = jest.spyOn(services.storage, 'getItem');

    fireEvent(screen.getByText('Rota 1'), 'endReached');
    await flushUpdates();

    expect(getItem.mock.calls).toEqual([[expect.stringMatching(/^capture\/2026-12-28/)]]);
  });

  it('does not read the list while another screen writes', async () => {
    const services = await renderWithCaptures([READY_CAPTURE]);
    services.extractor.setMode('timeout');
    const getItem = jest.spyOn(services.storage, 'getItem');

    await extractText();

    expect(getItem).not.toHaveBeenCalledWith(expect.stringContaining(READY_CAPTURE.id));
  });

  it('reports an unreadable record and lists the others', async () => {
    const services = createFakeServices();
    await services.storage.setItem('capture/2027-01-08T00:00:00.000Z/unreadable', '{');

    await renderWithCaptures([READY_CAPTURE], services);

    expect(screen.getByText('1 capture is damaged and can’t be shown.')).toBeOnTheScreen();
    expect(queryButton(/^Rota/)).toBeOnTheScreen();
  });

  it('is empty after Delete all data', async () => {
    await renderWithCaptures([READY_CAPTURE]);
    await pressButton('Settings');
    await pressButton(/^Delete all data/);
    await pressButton(/^Delete/);

    await pressButton('Back');

    expect(queryHeading('No captures yet')).toBeOnTheScreen();
  });
});
