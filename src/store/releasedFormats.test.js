import { createFakeServices } from '../../dev/fakes/services';
import format1Values from '../testing/storageFormat1.json';
import { createStore } from './store';

async function openStore(valuesByKey) {
  const services = createFakeServices();
  for (const [key, value] of Object.entries(valuesByKey)) {
    await services.storage.setItem(key, JSON.stringify(value));
  }
  return createStore(services);
}

// The fixture is what a released app wrote. When a test here fails, add a migration.
describe('storage format 1', () => {
  it('opens a capture with every field', async () => {
    const store = await openStore(format1Values);

    expect(await store.captures.getRecord('capture-1')).toMatchObject(
      format1Values['capture/2027-01-09T12:00:00.000Z/capture-1'],
    );
  });

  it('opens an Inbox item with every field', async () => {
    const store = await openStore(format1Values);

    expect(await store.sharedItems.listItems()).toMatchObject({
      items: [format1Values['sharedItem/2027-01-08T09:00:00.000Z/item-1']],
    });
  });

  it('opens the settings', async () => {
    const store = await openStore(format1Values);

    expect(await store.settings.getSettings()).toMatchObject({
      appearance: 'dark',
      slotTimes: { N: { startTime: '19:00', endTime: '07:00' }, OFF: null },
    });
  });
});
