import { createFakeServices } from '../../dev/fakes/services';
import { buildPendingCapture } from '../testing/domainFixtures';
import { createStore } from './store';

let storage;
let store;

beforeEach(async () => {
  const services = createFakeServices();
  storage = services.storage;
  store = createStore(services);
  await store.captures.addRecord(buildPendingCapture({ sourceKind: 'image', sourceUri: 'a.jpg' }));
});

describe('findOrphanFiles', () => {
  it('returns the files that no record holds', async () => {
    expect(await store.findOrphanFiles(['a.jpg', 'orphan.pdf'])).toEqual(['orphan.pdf']);
  });

  it('keeps the file of a shared item', async () => {
    const item = { id: 'b', receivedAt: '2027-01-09T10:00:00.000Z', contentHash: 'hash' };
    await store.sharedItems.addRecord({ ...item, kind: 'pdf', fileUri: 'b.pdf' });

    expect(await store.findOrphanFiles(['b.pdf'])).toEqual([]);
  });

  it('keeps the file of a capture that is older than 30 others', async () => {
    for (let index = 0; index < 30; index += 1) {
      await store.captures.addRecord(buildPendingCapture({ createdAt: '2027-02-01T00:00:00Z' }));
    }

    expect(await store.findOrphanFiles(['a.jpg'])).toEqual([]);
  });

  it.each(['capture', 'sharedItem'])('keeps every file while a %s is unreadable', async (name) => {
    await storage.setItem(`${name}/2027-01-01T00:00:00.000Z/damaged`, '{');

    expect(await store.findOrphanFiles(['a.jpg', 'unknown.pdf'])).toEqual([]);
  });

  it('reads no record for a file whose record it has found before', async () => {
    await store.findOrphanFiles(['a.jpg']);
    const getItem = jest.spyOn(storage, 'getItem');

    await store.findOrphanFiles(['a.jpg']);

    expect(getItem.mock.calls).toEqual([['referencedSourceNames']]);
  });

  it('returns an orphan while storage is full', async () => {
    storage.failNthWrite(1);

    expect(await store.findOrphanFiles(['orphan.pdf'])).toEqual(['orphan.pdf']);
  });
});
