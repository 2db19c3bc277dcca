import { randomUUID } from 'expo-crypto';

import { createAnalytics } from './api/analytics';
import { getApiBaseUrl } from './api/baseUrl';
import { createApiClient } from './api/client';
import { createExtractor } from './api/extractor';
import { createAppearance } from './native/appearance';
import { browser } from './native/browser';
import { calendar } from './native/calendar';
import { clipboard } from './native/clipboard';
import { createConnectivity } from './native/connectivity';
import { DateTimePicker } from './native/dateTimePicker/DateTimePicker';
import { files } from './native/files';
import { haptics } from './native/haptics';
import { createIncomingShares } from './native/incomingShares';
import { locale } from './native/locale';
import { pickers } from './native/pickers';
import { sharing } from './native/sharing';
import { storage } from './native/storage';
import { systemSettings } from './native/systemSettings';

/** The phone's implementation of docs/services.md. */
export function createNativeServices() {
  const apiClient = createApiClient(getApiBaseUrl());
  return {
    extractor: createExtractor(apiClient),
    analytics: createAnalytics(apiClient),
    storage,
    files,
    pickers,
    clipboard,
    calendar,
    sharing,
    browser,
    incomingShares: createIncomingShares(),
    connectivity: createConnectivity(),
    locale,
    systemSettings,
    appearance: createAppearance(),
    haptics,
    createUuid: randomUUID,
    DateTimePicker,
  };
}
