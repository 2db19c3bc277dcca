import { createFakeStorage } from '../../dev/fakes/storage';
import { migrateStorage } from './migrations';

let storage;
let appliedVersions;

function createMigration(targetVersion) {
  return jest.fn(async () => appliedVersions.push(targetVersion));
}

beforeEach(() => {
  storage = createFakeStorage();
  appliedVersions = [];
});

it('marks empty storage as format 1', async () => {
  await migrateStorage(storage);

  expect(await storage.getItem('formatVersion')).toBe('1');
});

it('runs no migration on empty storage', async () => {
  await migrateStorage(storage, [2, 3].map(createMigration));

  expect(appliedVersions).toEqual([]);
});

it.each([
  ['1', [2, 3]],
  ['2', [3]],
  ['3', []],
])('migrates format %s through %j', async (storedVersion, expectedVersions) => {
  await storage.setItem('formatVersion', storedVersion);

  await migrateStorage(storage, [2, 3].map(createMigration));

  expect(appliedVersions).toEqual(expectedVersions);
  expect(await storage.getItem('formatVersion')).toBe('3');
});

it('resumes at the migration that failed', async () => {
  const migrations = [2, 3].map(createMigration);
  migrations[1].mockRejectedValueOnce(new Error('Interrupted'));
  await storage.setItem('formatVersion', '1');
  await expect(migrateStorage(storage, migrations)).rejects.toThrow('Interrupted');

  await migrateStorage(storage, migrations);

  expect(appliedVersions).toEqual([2, 3]);
});

it('rejects a newer format and keeps its version', async () => {
  await storage.setItem('formatVersion', '2');

  await expect(migrateStorage(storage)).rejects.toMatchObject({
    code: 'storage_version_unsupported',
  });
  expect(await storage.getItem('formatVersion')).toBe('2');
});
