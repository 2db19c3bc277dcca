import { settingsSchema } from '../domain/records';
import { parseRecord } from './parseRecord';

export const DEFAULT_SETTINGS = settingsSchema.parse({});

const SETTING_NAMES = Object.keys(DEFAULT_SETTINGS);

function buildKey(name) {
  return `setting/${name}`;
}

async function readSettings(storage) {
  const jsonByKey = new Map(await storage.multiGet(SETTING_NAMES.map(buildKey)));
  const entries = SETTING_NAMES.map((name) => {
    const value = parseRecord(settingsSchema.shape[name], jsonByKey.get(buildKey(name)));
    return [name, value ?? DEFAULT_SETTINGS[name]];
  });
  return Object.fromEntries(entries);
}

/** Stores one key a setting, so that an unreadable value resets no other. */
export function createSettingsRepository(database, onChange) {
  function getSettings() {
    return database.runOperation(readSettings);
  }

  function updateSettings(changes) {
    return database.runOperation(async (storage) => {
      for (const [name, value] of Object.entries(changes)) {
        const validValue = settingsSchema.shape[name].parse(value);
        await storage.setItem(buildKey(name), JSON.stringify(validValue));
      }
      onChange(await readSettings(storage));
    });
  }

  return { getSettings, updateSettings };
}
