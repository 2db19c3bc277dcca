import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/fakes/services';
import { queryButton } from '../testing/formControls';
import { enterText, pressButton, renderApp, restartApp } from '../testing/renderApp';
import {
  deleteRow,
  listButtonLabels,
  readSharedItems,
  renderInbox,
  shareItems,
} from '../testing/sourceActions';

const IMAGE = { kind: 'image', name: 'Flyer.png' };
const TEXT = { kind: 'text', text: 'Choir on Friday\nSee https://example.org/choir' };
const LINK = { kind: 'link', url: 'https://www.example.org/programme' };

async function launchWithShare(items, services = createFakeServices()) {
  await services.incomingShares.deliver(items);
  return renderApp(services);
}

async function relaunchWithShare(items, services) {
  screen.unmount();
  await launchWithShare(items, services);
}

describe('an incoming share', () => {
  it.each([
    ['cold', launchWithShare],
    ['warm', renderInbox],
  ])('waits in the Inbox after a %s start', async (_, deliverShare) => {
    const services = await deliverShare([IMAGE, TEXT, LINK]);

    expect(listButtonLabels(/Just now$/)).toEqual([
      'example.org/programme, Link, Just now',
      'Choir on Friday, Text, Just now',
      'Flyer.png, Image, Just now',
    ]);
    expect(services.extractor.requests).toEqual([]);
  });

  it('is counted on Home after a restart', async () => {
    const services = await renderInbox([IMAGE, TEXT]);

    await restartApp(services);

    expect(queryButton('Inbox, 2 items')).toBeOnTheScreen();
  });

  it('is not added twice while it is pending', async () => {
    const services = await renderInbox([IMAGE]);

    await shareItems(services, [IMAGE]);

    expect(listButtonLabels(/^Import/)).toEqual(['Import Flyer.png']);
    expect(screen.getByRole('alert')).toHaveTextContent('That’s already in your Inbox.');
  });

  it('can be deleted and shared again', async () => {
    const services = await launchWithShare([IMAGE]);
    await deleteRow(/^Flyer/);

    await shareItems(services, [IMAGE]);

    expect(queryButton('Import Flyer.png')).toBeOnTheScreen();
  });

  it('keeps the text that the user was typing', async () => {
    const services = await renderApp();
    await pressButton(/^Paste text/);
    await enterText('Schedule text', 'Yoga Monday 8am');

    await shareItems(services, [IMAGE]);
    await pressButton('Back');

    expect(screen.getByLabelText('Schedule text')).toHaveDisplayValue('Yoga Monday 8am');
  });

  it.each([
    [{ kind: 'unsupported', name: 'Rota.xlsx' }, /^Rota.xlsx This file can’t be opened/],
    [{ kind: 'image', name: 'Scan.png', byteCount: 12_582_912 }, /^Scan.png This image is 12 MB/],
  ])('names the refused file %j and keeps the others', async (refusedItem, expectedMessage) => {
    await renderInbox([refusedItem, IMAGE]);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(listButtonLabels(/^Import/)).toEqual(['Import Flyer.png']);
  });

  it('reports full storage and leaves no source file', async () => {
    const services = await renderApp();
    services.storage.failNthWrite(1);

    await shareItems(services, [IMAGE]);

    expect(screen.getByText(/^Flyer.png Your phone is out of space/)).toBeOnTheScreen();
    expect(services.files.listUris()).not.toContain('file:///sources/source-1.jpg');
  });
});

describe('a cold-start share that Android redelivers', () => {
  it('adds only the items that were not stored before the process was killed', async () => {
    const services = await launchWithShare([IMAGE]);

    await relaunchWithShare([IMAGE, TEXT], services);

    expect(listButtonLabels(/^Import/)).toEqual(['Import Choir on Friday', 'Import Flyer.png']);
  });

  it.each([
    ['Add again', 'Import Flyer.png'],
    ['Don’t add', 'Inbox, 0 items'],
  ])('asks about an imported item, and follows "%s"', async (answer, expectedButtonName) => {
    const services = await launchWithShare([IMAGE]);
    await pressButton('Import Flyer.png');
    await relaunchWithShare([IMAGE], services);

    await pressButton(answer);

    expect(queryButton(expectedButtonName)).toBeOnTheScreen();
  });

  it('is forgotten once another share has launched the app', async () => {
    const services = await launchWithShare([IMAGE]);
    await deleteRow(/^Flyer/);

    await relaunchWithShare([TEXT], services);

    expect(await readSharedItems(services)).toMatchObject([{ kind: 'text' }]);
  });
});
