import AsyncStorage from '@react-native-async-storage/async-storage';
import { v4 as createUuid } from 'uuid';

import { createAnalytics } from '../../src/api/analytics';
import { getDevelopmentApiUrl } from '../../src/api/baseUrl';
import { createApiClient } from '../../src/api/client';
import { createExtractor } from '../../src/api/extractor';
import { createFakeCalendar } from '../fakes/calendar';
import { createFakeExtractor } from '../fakes/extractor';
import { createFakePickers } from '../fakes/pickers';
import { createFakeServices } from '../fakes/services';
import { seedSampleData } from '../sampleData';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { deliverDropsAsShares } from './dropShares';
import { loadBrowserFiles } from './files';
import { createBrowserPickers } from './pickers';
import {
  appearance,
  browser,
  clipboard,
  createBrowserConnectivity,
  createBrowserSharing,
  createBrowserSystemSettings,
  locale,
} from './system';

function createApiServices(urlParameters) {
  const fakeExtractorMode = urlParameters.get('extractor');
  if (fakeExtractorMode) {
    const extractor = createFakeExtractor();
    extractor.setMode(fakeExtractorMode);
    return { extractor };
  }
  const apiUrl = urlParameters.get('apiUrl') ?? getDevelopmentApiUrl(window.location.hostname);
  const apiClient = createApiClient(apiUrl);
  return { extractor: createExtractor(apiClient), analytics: createAnalytics(apiClient) };
}

function createCalendar(scenario) {
  const calendar = createFakeCalendar();
  if (scenario === 'denied') {
    calendar.setPermissionStatus('denied');
  }
  if (scenario === 'none') {
    calendar.setCalendars([]);
  }
  return calendar;
}

function createPickers(files, cameraScenario) {
  const pickers = createBrowserPickers(files);
  if (cameraScenario !== 'denied') {
    return pickers;
  }
  const { denyCameraPermission, takePhoto } = createFakePickers(files);
  denyCameraPermission();
  return { ...pickers, takePhoto };
}

/** docs/services.md lists the URL parameters. */
export async function createPreviewServices(urlParameters) {
  const files = await loadBrowserFiles();
  const calendar = createCalendar(urlParameters.get('calendar'));
  const services = createFakeServices({
    ...createApiServices(urlParameters),
    storage: AsyncStorage,
    files,
    pickers: createPickers(files, urlParameters.get('camera')),
    clipboard,
    calendar,
    sharing: createBrowserSharing(files),
    browser,
    connectivity: createBrowserConnectivity({ startsOffline: urlParameters.has('offline') }),
    locale,
    systemSettings: createBrowserSystemSettings(calendar),
    appearance,
    createUuid,
    DateTimePicker: BrowserDateTimePicker,
  });
  deliverDropsAsShares(services.incomingShares);
  if (urlParameters.has('sample')) {
    await seedSampleData(services);
  }
  return services;
}
