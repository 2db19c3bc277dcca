import { z } from 'zod';

import { createFakeStorage } from '../../dev/fakes/storage';
import { createCollection } from './collection';
import { createDatabase } from './database';

const schema = z.object({ id: z.string(), createdAt: z.string(), count: z.int().default(0) });
const FIRST_KEY = 'counter/2027-01-01/1';

let storage;
let collection;

beforeEach(() => {
  storage = createFakeStorage();
  collection = createCollection({
    database: createDatabase(storage),
    name: 'counter',
    schema,
    timestampField: 'createdAt',
    onChange: jest.fn(),
  });
});

/** Record `n` has the id `n` and is created on `n` January. */
async function addRecords(recordCount) {
  for (let day = 1; day <= recordCount; day += 1) {
    const id = String(day);
    await collection.addRecord({ id, createdAt: `2027-01-${id.padStart(2, '0')}` });
  }
}

function incrementCount() {
  return collection.updateRecord('1', (record) => ({ ...record, count: record.count + 1 }));
}

function listPageIds(page) {
  return page.records.map((record) => record.id);
}

describe('writes', () => {
  beforeEach(() => addRecords(1));

  it('stores one key a record', async () => {
    await incrementCount();

    expect(await storage.getAllKeys()).toEqual(['formatVersion', 'counter/2027-01-01/1']);
  });

  it('loses none of 50 concurrent updates', async () => {
    await Promise.all(Array.from({ length: 50 }, incrementCount));

    expect(await collection.getRecord('1')).toMatchObject({ count: 50 });
  });

  it('continues with the next update after one fails', async () => {
    storage.failNthWrite(1);

    const results = await Promise.allSettled([incrementCount(), incrementCount()]);

    expect(results).toMatchObject([{ reason: { code: 'storage_full' } }, { value: { count: 1 } }]);
  });

  it('keeps the stored record when an update violates the schema', async () => {
    const update = collection.updateRecord('1', (record) => ({ ...record, count: 'many' }));

    await expect(update).rejects.toThrow();
    expect(await collection.getRecord('1')).toMatchObject({ count: 0 });
  });

  it('reads a deleted record as null', async () => {
    await collection.deleteRecord('1');

    expect(await collection.getRecord('1')).toBeNull();
  });
});

describe('an unreadable record', () => {
  beforeEach(() => addRecords(2));

  it.each(['{', 'null', '{"id":1}'])('with the value %s hides no other', async (json) => {
    await storage.setItem(FIRST_KEY, json);

    expect(await collection.listRecords()).toMatchObject({
      records: [{ id: '2' }],
      unreadableCount: 1,
    });
  });

  it('hides no other when its read rejects', async () => {
    jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('Row too big'));

    expect(await collection.listRecords()).toMatchObject({
      records: [{ id: '1' }],
      unreadableCount: 1,
    });
  });

  it('is not overwritten by an update', async () => {
    await storage.setItem(FIRST_KEY, '{');

    await expect(incrementCount()).rejects.toMatchObject({ code: 'record_unreadable' });
    expect(await storage.getItem(FIRST_KEY)).toBe('{');
  });
});

describe('paging', () => {
  it('lists the newest first', async () => {
    await addRecords(3);

    expect(listPageIds(await collection.listRecords())).toEqual(['3', '2', '1']);
  });

  it('has no next cursor when the last page is exactly full', async () => {
    await addRecords(12);

    expect(await collection.listRecords({ minCount: 12 })).toMatchObject({ nextCursor: null });
  });

  it('continues from the cursor although records were added and deleted', async () => {
    await addRecords(14);
    const { nextCursor } = await collection.listRecords({ minCount: 12 });
    await collection.deleteRecord('3');
    await collection.addRecord({ id: '31', createdAt: '2027-01-31' });

    expect(listPageIds(await collection.listRecords({ cursor: nextCursor }))).toEqual(['2', '1']);
  });

  it('reads a further batch when a record of the page is unreadable', async () => {
    await addRecords(13);
    await storage.setItem('counter/2027-01-13/13', '{');

    expect(listPageIds(await collection.listRecords({ minCount: 12 }))).toHaveLength(12);
  });
});
