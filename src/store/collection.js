import { AppError } from '../domain/errors';
import { parseRecord } from './parseRecord';

const READ_BATCH_SIZE = 12;

/**
 * Stores one record a key, as `<name>/<timestamp>/<id>`, so that sorting the keys orders the
 * records and a page is read without parsing the others.
 *
 * `afterRead` and `beforeWrite` transform each record; `onChange(id, record)` follows each write,
 * with a null `record` after a deletion.
 */
export function createCollection({
  database,
  name,
  schema,
  timestampField,
  onChange,
  afterRead = (record) => record,
  beforeWrite = (record) => record,
}) {
  async function listKeysNewestFirst(storage) {
    const keys = await storage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(`${name}/`))
      .sort()
      .reverse();
  }

  async function findKey(storage, id) {
    const keys = await storage.getAllKeys();
    return keys.find((key) => key.startsWith(`${name}/`) && key.endsWith(`/${id}`));
  }

  async function readRecord(storage, id) {
    const key = await findKey(storage, id);
    if (!key) {
      return null;
    }
    const record = parseRecord(schema, await storage.getItem(key));
    if (!record) {
      throw new AppError('record_unreadable', `key=${key} does not match its schema`);
    }
    return afterRead(record);
  }

  // On Android, one value over about 2 MB would make a multiGet of the whole batch fail.
  async function readValidRecords(storage, keys) {
    const results = await Promise.allSettled(keys.map((key) => storage.getItem(key)));
    return results.map((result) => parseRecord(schema, result.value)).filter(Boolean);
  }

  async function writeRecord(storage, value) {
    // Validating first ensures that a write never replaces a readable record by an unreadable one.
    const record = schema.parse(beforeWrite(value));
    await storage.setItem(`${name}/${record[timestampField]}/${record.id}`, JSON.stringify(record));
    onChange(record.id, record);
    return record;
  }

  function addRecord(record) {
    return database.runOperation((storage) => writeRecord(storage, record));
  }

  /** Resolves to the record, or to null if `id` does not exist. */
  function getRecord(id) {
    return database.runOperation((storage) => readRecord(storage, id));
  }

  /** Stores `applyUpdate(record)`. Resolves to the result, or to null if `id` was deleted. */
  function updateRecord(id, applyUpdate) {
    return database.runOperation(async (storage) => {
      const record = await readRecord(storage, id);
      return record ? writeRecord(storage, applyUpdate(record)) : null;
    });
  }

  function deleteRecord(id) {
    return database.runOperation(async (storage) => {
      const key = await findKey(storage, id);
      if (key) {
        await storage.removeItem(key);
        onChange(id, null);
      }
    });
  }

  /**
   * Reads records older than `cursor`, newest first, until it has at least `minCount`.
   * An unreadable record is counted and left in storage. `nextCursor` is null on the last page.
   */
  function listRecords({ cursor = null, minCount = Infinity } = {}) {
    return database.runOperation(async (storage) => {
      const allKeys = await listKeysNewestFirst(storage);
      const unreadKeys = allKeys.filter((key) => cursor === null || key < cursor);
      const page = { records: [], unreadableCount: 0, nextCursor: null };

      while (unreadKeys.length > 0 && page.records.length < minCount) {
        const batchKeys = unreadKeys.splice(0, READ_BATCH_SIZE);
        const records = await readValidRecords(storage, batchKeys);
        page.records.push(...records.map(afterRead));
        page.unreadableCount += batchKeys.length - records.length;
        page.nextCursor = unreadKeys.length > 0 ? batchKeys.at(-1) : null;
      }
      return page;
    });
  }

  function listIds() {
    return database.runOperation(async (storage) => {
      const keys = await listKeysNewestFirst(storage);
      return keys.map((key) => key.split('/').at(-1));
    });
  }

  return { addRecord, getRecord, updateRecord, deleteRecord, listRecords, listIds };
}
