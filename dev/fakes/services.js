import { createFakeCalendar } from './calendar';
import { createFakeConnectivity } from './connectivity';
import { createFakeExtractor } from './extractor';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { createFakeFiles } from './files';
import { createFakeIncomingShares } from './incomingShares';
import { createFakePickers } from './pickers';
import { createFakeStorage } from './storage';
import {
  createFakeAnalytics,
  createFakeAppearance,
  createFakeBrowser,
  createFakeClipboard,
  createFakeHaptics,
  createFakeLocale,
  createFakeSharing,
  createFakeSystemSettings,
  createUuidGenerator,
} from './system';

/**
 * In-memory services. Beside its interface, each has setters and records for tests (see
 * docs/services.md). A key of `overrides` replaces the whole service of that name.
 */
export function createFakeServices(overrides = {}) {
  const files = overrides.files ?? createFakeFiles();
  return {
    extractor: createFakeExtractor(),
    analytics: createFakeAnalytics(),
    storage: createFakeStorage(),
    files,
    pickers: createFakePickers(files),
    clipboard: createFakeClipboard(),
    calendar: createFakeCalendar(),
    sharing: createFakeSharing(files),
    browser: createFakeBrowser(),
    incomingShares: createFakeIncomingShares(files),
    connectivity: createFakeConnectivity(),
    locale: createFakeLocale(),
    systemSettings: createFakeSystemSettings(),
    appearance: createFakeAppearance(),
    haptics: createFakeHaptics(),
    createUuid: createUuidGenerator(),
    DateTimePicker: FakeDateTimePicker,
    ...overrides,
  };
}
