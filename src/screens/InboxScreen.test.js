import { act, fireEvent, screen } from '@testing-library/react-native';

import { drawTextPdf } from '../../dev/sampleFiles';
import { queryButton } from '../testing/formControls';
import { flushUpdates, pressButton, restartApp } from '../testing/renderApp';
import {
  deleteRow,
  queryHeading,
  readCaptures,
  readSharedItems,
  renderInbox,
} from '../testing/sourceActions';

const IMAGE = { kind: 'image', name: 'Flyer.png' };
const TEXT = { kind: 'text', text: 'Dentist tomorrow' };
const LONG_TEXT = { kind: 'text', text: 'Yoga 6pm\n'.repeat(2_500) };
const NO_CONTENT = { fileUri: null, fileName: null, text: null, url: null };

describe('Inbox', () => {
  it.each([
    [2, '2 min ago'],
    [61, '1 hour ago'],
    [24 * 60, 'Yesterday'],
  ])('shows an age of %i minutes as "%s"', async (minuteCount, expectedAge) => {
    await renderInbox([IMAGE]);

    jest.setSystemTime(Date.now() + (minuteCount - 1) * 60_000);
    await act(() => jest.advanceTimersByTimeAsync(60_000));
    await flushUpdates();

    expect(queryButton(`Flyer.png, Image, ${expectedAge}`)).toBeOnTheScreen();
  });

  it('reports an unreadable item beside the others', async () => {
    const services = await renderInbox([TEXT]);
    await services.storage.setItem('sharedItem/2027-01-08T10:00:00.000Z/damaged', '{');
    await restartApp(services);

    await pressButton(/^Inbox/);

    expect(screen.getByText(/^1 shared item is damaged/)).toBeOnTheScreen();
    expect(queryButton(/^Dentist/)).toBeOnTheScreen();
  });

  it('deletes an item from its details', async () => {
    await renderInbox([TEXT]);

    await pressButton(/^Dentist/);
    await pressButton('Delete');

    expect(queryHeading('Nothing shared yet')).toBeOnTheScreen();
  });

  it.each([IMAGE, TEXT])('keeps no content of a deleted $kind item', async (item) => {
    const services = await renderInbox([item]);

    await deleteRow(/Just now$/);

    expect(await readSharedItems(services)).toMatchObject([{ ...NO_CONTENT, state: 'deleted' }]);
    expect(services.files.listUris()).not.toContain('file:///sources/source-1.jpg');
  });
});

describe('importing an item', () => {
  it('lists a shared PDF with its page count', async () => {
    await renderInbox([{ kind: 'pdf', name: 'Exams.pdf', base64: await drawTextPdf(['a', 'b']) }]);

    expect(queryButton('Exams.pdf, 2 pages, Just now')).toBeOnTheScreen();
  });

  it('leads from Import to Review', async () => {
    await renderInbox([{ kind: 'pdf', name: 'Exams.pdf', base64: await drawTextPdf(['a', 'b']) }]);

    await pressButton('Import Exams.pdf');

    expect(queryHeading('Review')).toBeOnTheScreen();
  });

  it.each([IMAGE, TEXT])('keeps no content in an imported $kind item', async (item) => {
    const services = await renderInbox([item]);

    await pressButton(/^Import/);

    expect(await readSharedItems(services)).toMatchObject([{ ...NO_CONTENT, state: 'imported' }]);
  });

  it('sends the day on which the item was received as captureDate', async () => {
    const services = await renderInbox([TEXT]);
    jest.setSystemTime(new Date('2027-01-15T10:00:00Z'));

    await pressButton(/^Import/);

    expect(services.extractor.requests).toMatchObject([{ captureDate: '2027-01-09' }]);
  });

  it.each([
    ['Dateglean', [IMAGE]],
    ['Inbox', [IMAGE, TEXT]],
  ])('goes back from Review to "%s"', async (expectedHeading, items) => {
    await renderInbox(items);
    await pressButton('Import Flyer.png');

    await pressButton('Back');

    expect(queryHeading(expectedHeading)).toBeOnTheScreen();
  });

  it('creates one capture for a double tap', async () => {
    const services = await renderInbox([IMAGE]);

    fireEvent.press(queryButton('Import Flyer.png'));
    fireEvent.press(queryButton('Import Flyer.png'));
    await flushUpdates();

    expect(await readCaptures(services)).toHaveLength(1);
    expect(services.extractor.requests).toHaveLength(1);
  });

  it('queues the capture while offline', async () => {
    const services = await renderInbox([IMAGE]);
    act(() => services.connectivity.setOnline(false));

    await pressButton('Import Flyer.png');

    expect(await readCaptures(services)).toMatchObject([{ status: 'pending' }]);
    expect(services.extractor.requests).toEqual([]);
  });

  it('reports that storage is full', async () => {
    const services = await renderInbox([IMAGE]);
    services.storage.failNthWrite(1);

    await pressButton('Import Flyer.png');

    expect(screen.getByRole('alert')).toHaveTextContent(/out of space/);
  });

  it('can be repeated after storage was full', async () => {
    const services = await renderInbox([IMAGE]);
    services.storage.failNthWrite(1);
    await pressButton('Import Flyer.png');

    await pressButton('Import Flyer.png');

    expect(queryHeading('Review')).toBeOnTheScreen();
  });

  it('is complete after an interruption between its two writes', async () => {
    const services = await renderInbox([IMAGE]);
    services.storage.failNthWrite(2);
    await pressButton('Import Flyer.png');

    await restartApp(services);

    expect(queryButton('Inbox, 0 items')).toBeOnTheScreen();
    expect(await readCaptures(services)).toHaveLength(1);
  });
});

describe('importing text over the limit', () => {
  it('names the length and the limit', async () => {
    await renderInbox([LONG_TEXT]);

    await pressButton(/^Import/);

    expect(screen.getByText(/^It has 22,500 characters.* up to 20,000/)).toBeOnTheScreen();
  });

  it('marks the capture as truncated once confirmed', async () => {
    const services = await renderInbox([LONG_TEXT]);
    await pressButton(/^Import/);

    await pressButton('Import the first part');

    expect(await readCaptures(services)).toMatchObject([{ status: 'ready', isTruncated: true }]);
  });

  it('leaves the item pending when cancelled', async () => {
    const services = await renderInbox([LONG_TEXT]);
    await pressButton(/^Import/);

    await pressButton('Cancel');

    expect(await readSharedItems(services)).toMatchObject([{ state: 'pending' }]);
  });
});
