/** A kill between copying a source file and storing its record leaves an orphan file. */

import { z } from 'zod';

import { parseRecord } from './parseRecord';

// Lists the files whose record has been found, so that a launch searches only for new files.
const REFERENCED_NAMES_KEY = 'referencedSourceNames';

async function readReferencedNames(storage) {
  return new Set(parseRecord(z.array(z.string()), await storage.getItem(REFERENCED_NAMES_KEY)));
}

/** Resolves to the names that no readable record holds, and the count of the unreadable ones. */
async function searchRecords(fileNames, { sharedItems, captures }) {
  const unreferencedNames = new Set(fileNames);
  let unreadableCount = 0;
  // A file moves only to a record that is read later: from an item to a capture, or to an older one.
  for (const repository of [sharedItems, captures]) {
    let cursor;
    while (unreferencedNames.size > 0 && cursor !== null) {
      const page = await repository.listRecords({ cursor, minCount: 1 });
      page.records.forEach((record) =>
        unreferencedNames.delete(record.fileUri ?? record.sourceUri),
      );
      unreadableCount += page.unreadableCount;
      cursor = page.nextCursor;
    }
  }
  return { unreferencedNames, unreadableCount };
}

/** Resolves to the orphans among `fileNames`: none if a record is unreadable, as it may hold any. */
export async function findOrphanFiles(fileNames, { database, ...repositories }) {
  const knownNames = await database.runOperation(readReferencedNames);
  const newNames = fileNames.filter((name) => !knownNames.has(name));
  if (newNames.length === 0) {
    return [];
  }
  const { unreferencedNames, unreadableCount } = await searchRecords(newNames, repositories);
  const json = JSON.stringify(fileNames.filter((name) => !unreferencedNames.has(name)));
  // A full disk must not keep the orphans that fill it.
  await Promise.allSettled([
    database.runOperation((storage) => storage.setItem(REFERENCED_NAMES_KEY, json)),
  ]);
  return unreadableCount === 0 ? [...unreferencedNames] : [];
}
