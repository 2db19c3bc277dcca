import { createFakeServices } from '../../dev/fakes/services';
import { startExtraction } from '../domain/captures';
import { buildCapture, buildEvent, buildPendingCapture } from '../testing/domainFixtures';
import { createStore } from './store';

let services;
let store;

beforeEach(() => {
  services = createFakeServices();
  store = createStore(services);
});

describe('captures', () => {
  it('keeps a running extraction as extracting', async () => {
    await store.captures.addRecord(startExtraction(buildPendingCapture({ id: 'a' })));

    expect(await store.captures.getRecord('a')).toMatchObject({ status: 'extracting' });
  });

  it.each([
    ['pending', buildPendingCapture({ id: 'a' })],
    ['ready', buildCapture([buildEvent()], { id: 'a' })],
  ])('returns to %s after a restart during extraction', async (status, capture) => {
    await store.captures.addRecord(startExtraction(capture));

    expect(await createStore(services).captures.getRecord('a')).toMatchObject({ status });
  });
});

describe('shared items', () => {
  beforeEach(async () => {
    const receivedAt = '2027-01-09T10:00:00.000Z';
    await store.sharedItems.addRecord({
      id: 'a',
      receivedAt,
      kind: 'text',
      text: 'Choir',
      contentHash: 'hash',
    });
  });

  it('lists an item as pending until a capture has its id', async () => {
    await store.captures.addRecord(buildPendingCapture({ id: 'b' }));

    expect(await store.sharedItems.listItems()).toMatchObject({ items: [{ state: 'pending' }] });
  });

  it('completes an import that stopped after its capture was stored', async () => {
    await store.captures.addRecord(buildPendingCapture({ id: 'a' }));

    await store.sharedItems.listItems();
    await store.captures.deleteRecord('a');

    expect(await store.sharedItems.listItems()).toMatchObject({
      items: [{ state: 'imported', text: null }],
    });
  });

  it('lists an item as imported while storage is full', async () => {
    await store.captures.addRecord(buildPendingCapture({ id: 'a' }));
    services.storage.failNthWrite(1);

    expect(await store.sharedItems.listItems()).toMatchObject({ items: [{ state: 'imported' }] });
  });
});

describe('settings', () => {
  it('keeps both of two concurrent changes', async () => {
    await Promise.all([
      store.settings.updateSettings({ appearance: 'dark' }),
      store.settings.updateSettings({ analyticsOn: false }),
    ]);

    expect(await store.settings.getSettings()).toMatchObject({
      appearance: 'dark',
      analyticsOn: false,
    });
  });

  it('resets only the setting that is unreadable', async () => {
    await store.settings.updateSettings({ analyticsOn: false });
    await services.storage.setItem('setting/appearance', '{');

    expect(await store.settings.getSettings()).toMatchObject({
      appearance: 'system',
      analyticsOn: false,
    });
  });
});

describe('install id', () => {
  it('survives a restart', async () => {
    await store.getInstallId();

    expect(await createStore(services).getInstallId()).toBe('00000000-0000-4000-8000-000000000001');
  });

  it('is replaced after deleteAllRecords', async () => {
    await store.getInstallId();
    await store.deleteAllRecords();

    expect(await store.getInstallId()).toBe('00000000-0000-4000-8000-000000000002');
  });
});

describe('deleteAllRecords', () => {
  it('also deletes a record whose write was still queued', async () => {
    await Promise.all([store.captures.addRecord(buildPendingCapture()), store.deleteAllRecords()]);

    expect(await services.storage.getAllKeys()).toEqual([]);
  });

  it('is not undone by a later update', async () => {
    const capture = await store.captures.addRecord(buildPendingCapture({ id: 'a' }));
    await store.deleteAllRecords();

    expect(await store.captures.updateRecord('a', () => capture)).toBeNull();
    expect(await services.storage.getAllKeys()).toEqual(['formatVersion']);
  });
});

it('writes nothing to storage of a newer format', async () => {
  await services.storage.setItem('formatVersion', '2');

  await expect(store.captures.addRecord(buildPendingCapture())).rejects.toMatchObject({
    code: 'storage_version_unsupported',
  });
  expect(await services.storage.getAllKeys()).toEqual(['formatVersion']);
});
