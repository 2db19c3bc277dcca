import { act, screen } from '@testing-library/react-native';

import { queryButton } from '../testing/formControls';
import { flushUpdates, pressButton } from '../testing/renderApp';
import {
  deleteRow,
  pickFile,
  queryHeading,
  readCaptures,
  readSharedItems,
  renderInbox,
} from '../testing/sourceActions';

const LINK = { kind: 'link', url: 'https://example.org/programme' };

async function importLink(response) {
  const services = await renderInbox([LINK]);
  services.extractor.setLinkResponse(response);
  await pressButton(/^Import/);
  return services;
}

async function importLinkInMode(extractorMode) {
  const services = await renderInbox([LINK]);
  services.extractor.setMode(extractorMode);
  await pressButton(/^Import/);
  services.extractor.setMode('canned');
  return services;
}

describe('importing a link', () => {
  it('extracts the text of the page', async () => {
    const services = await importLink({ title: 'Programme', text: 'Talk 9am', isTruncated: false });

    expect(services.extractor.fetchedUrls).toEqual(['https://example.org/programme']);
    expect(services.extractor.requests).toMatchObject([{ kind: 'link', text: 'Talk 9am' }]);
  });

  it.each([true, false])(
    'keeps isTruncated=%s of the page after extraction',
    async (isTruncated) => {
      const services = await importLink({ title: null, text: 'Talk 9am', isTruncated });

      expect(await readCaptures(services)).toMatchObject([{ status: 'ready', isTruncated }]);
    },
  );

  it.each([
    ['pdf', 'file:///sources/source-1.pdf'],
    ['image', 'file:///sources/source-1.jpg'],
  ])('imports a linked %s as that kind', async (kind, expectedUri) => {
    const services = await importLink({ kind, file: 'ZmlsZQ==' });

    expect(services.extractor.requests).toMatchObject([{ kind, file: 'ZmlsZQ==' }]);
    expect(services.files.listUris()).toEqual([expectedUri]);
  });

  it('does not call the extractor while offline, and leaves the item pending', async () => {
    const services = await renderInbox([LINK]);
    act(() => services.connectivity.setOnline(false));

    await pressButton(/^Import/);

    expect(screen.getByRole('alert')).toHaveTextContent(/^A link needs a connection/);
    expect(services.extractor.fetchedUrls).toEqual([]);
    expect(queryButton(/^Import/)).toBeEnabled();
  });

  it('shows that the link is loading', async () => {
    await importLinkInMode('delay');

    expect(queryButton('example.org/programme, Loading link…')).toBeOnTheScreen();
  });

  it.each([
    ['leaves the Inbox', () => pressButton('Back')],
    ['deletes the item', () => deleteRow(/^example/)],
  ])('is cancelled when the user %s', async (_, interruptImport) => {
    const services = await importLinkInMode('delay');

    await interruptImport();
    services.extractor.endDelay();
    await flushUpdates();

    expect(await readCaptures(services)).toEqual([]);
    expect(queryHeading('Couldn’t load link')).toBeNull();
  });
});

describe('a link that fails to load', () => {
  it('is reported and stays pending', async () => {
    const services = await importLinkInMode('link_unavailable');

    expect(queryHeading('Couldn’t load link')).toBeOnTheScreen();
    expect(await readSharedItems(services)).toMatchObject([{ state: 'pending' }]);
  });

  it('can be retried', async () => {
    await importLinkInMode('link_unavailable');

    await pressButton('Retry');

    expect(queryHeading('Review')).toBeOnTheScreen();
  });

  it('is not offered Retry when the server refuses the address', async () => {
    await importLinkInMode('link_not_allowed');

    expect(screen.getByText(/^Only public web pages/)).toBeOnTheScreen();
    expect(queryButton('Retry')).toBeNull();
  });

  it('can be replaced by a screenshot', async () => {
    const services = await importLinkInMode('link_unavailable');

    await pickFile(services, 'Use a screenshot', { name: 'page.png' });

    expect(queryHeading('Review')).toBeOnTheScreen();
  });
});
