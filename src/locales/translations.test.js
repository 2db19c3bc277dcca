import fs from 'node:fs';
import path from 'node:path';

import { en } from './en';
import { zh } from './zh';

const SOURCE_DIRECTORY = path.join(__dirname, '..');
const PLURAL_SUFFIX_PATTERN = /_(zero|one|other)$/;
const PLACEHOLDER_PATTERN = /{{(\w+)/g;
const LITERAL_KEY_PATTERN = /\bt\(\s*'([\w.]+)'/g;

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listMatches(text, pattern) {
  return [...text.matchAll(pattern)].map(([, group]) => group);
}

/** Maps each key, with its plural forms merged, to the names of its placeholders. */
function getPlaceholdersByKey(messages) {
  const placeholdersByKey = {};
  for (const [fullKey, message] of flattenMessages(messages)) {
    const key = fullKey.replace(PLURAL_SUFFIX_PATTERN, '');
    const previousNames = placeholdersByKey[key] ?? [];
    placeholdersByKey[key] = new Set([
      ...previousNames,
      ...listMatches(message, PLACEHOLDER_PATTERN),
    ]);
  }
  return placeholdersByKey;
}

function listKeysInSource() {
  return fs
    .readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((fileName) => fileName.endsWith('.js') && !fileName.endsWith('.test.js'))
    .map((fileName) => fs.readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'))
    .flatMap((source) => listMatches(source, LITERAL_KEY_PATTERN));
}

describe('translations', () => {
  it('has the same keys and placeholders in English and Chinese', () => {
    expect(getPlaceholdersByKey(zh)).toEqual(getPlaceholdersByKey(en));
  });

  it('defines every key that the source names', () => {
    const definedKeys = getPlaceholdersByKey(en);

    expect(listKeysInSource().filter((key) => !(key in definedKeys))).toEqual([]);
  });

  it('has an English singular for every plural', () => {
    const keys = flattenMessages(en).map(([key]) => key);
    const singularKeys = keys
      .filter((key) => key.endsWith('_other'))
      .map((key) => key.replace(PLURAL_SUFFIX_PATTERN, '_one'));

    expect(singularKeys.filter((key) => !keys.includes(key))).toEqual([]);
  });
});
