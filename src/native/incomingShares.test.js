import { File } from 'expo-file-system';
import * as Linking from 'expo-linking';
import { ShareIntentModule } from 'expo-share-intent';
import { AppState, Platform } from 'react-native';

import { createIncomingShares } from './incomingShares';

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => 'uuid',
}));
jest.mock('expo-linking');
jest.mock('expo-share-intent', () => ({
  getScheme: () => 'dateglean',
  getShareExtensionKey: () => 'dategleanShareKey',
  ShareIntentModule: {
    addListener: jest.fn(),
    clearShareIntent: jest.fn(),
    getShareIntent: jest.fn(),
    hasShareIntent: jest.fn(),
  },
}));

const LAUNCH_URL = 'dateglean://dataUrl=dategleanShareKey?nonce=1#text';
const WARM_URL = 'dateglean://dataUrl=dategleanShareKey?nonce=2#text';
const listener = jest.fn();

async function emitEvent(addListener, eventName, event) {
  for (const [name, handleEvent] of addListener.mock.calls) {
    if (name === eventName) {
      handleEvent(event);
    }
  }
  await jest.runAllTimersAsync();
}

function emitPayload(payload) {
  const value = Platform.select({ ios: JSON.stringify(payload), android: payload });
  return emitEvent(ShareIntentModule.addListener, 'onChange', { value });
}

function emitUrl(url) {
  return emitEvent(Linking.addEventListener, 'url', { url });
}

function getDeliveredTexts() {
  return listener.mock.calls.map(([share]) => share.items[0].text);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

it('marks only the share that launched the app as a cold start', async () => {
  if (Platform.OS === 'ios') {
    Linking.getLinkingURL.mockReturnValueOnce(LAUNCH_URL);
  } else {
    ShareIntentModule.hasShareIntent.mockReturnValueOnce(true);
  }
  createIncomingShares().subscribe(listener);
  expect(ShareIntentModule.getShareIntent).toHaveBeenCalledWith(
    Platform.select({ ios: LAUNCH_URL, android: '' }),
  );
  await emitPayload({ text: 'Math' });
  await emitUrl(WARM_URL);
  await emitPayload({ text: 'Math' });
  expect(listener.mock.calls.map(([share]) => share.isColdStart)).toEqual([true, false]);
});

it('requests nothing after an ordinary launch', async () => {
  createIncomingShares().subscribe(listener);
  await emitUrl('dateglean://expo-development-client');
  await emitEvent(AppState.addEventListener, 'change', 'active');
  expect(ShareIntentModule.getShareIntent).not.toHaveBeenCalled();
});

it('delivers a share once when it arrives between two subscriptions', async () => {
  const incomingShares = createIncomingShares();
  const unsubscribe = incomingShares.subscribe(jest.fn());
  unsubscribe();
  await emitPayload({ text: 'Math' });
  incomingShares.subscribe(listener);
  await emitPayload({ text: 'Art' });
  expect(getDeliveredTexts()).toEqual(['Math', 'Art']);
});

describe('until the listener has finished', () => {
  let finishListener;

  beforeEach(() => {
    listener.mockReturnValueOnce(
      new Promise((resolve) => {
        finishListener = resolve;
      }),
    );
    createIncomingShares().subscribe(listener);
  });

  it('holds the next share', async () => {
    await emitPayload({ text: 'Math' });
    await emitPayload({ text: 'Art' });
    expect(getDeliveredTexts()).toEqual(['Math']);

    finishListener();
    await jest.runAllTimersAsync();
    expect(getDeliveredTexts()).toEqual(['Math', 'Art']);
  });

  it('keeps the files', async () => {
    const original = new File('file:///mock/cache/1.pdf');
    original.write('%PDF-');
    await emitPayload({ files: [{ path: original.uri, mimeType: 'application/pdf' }] });
    const copy = new File(listener.mock.calls[0][0].items[0].uri);
    expect([original.exists, copy.exists]).toEqual([true, true]);

    finishListener();
    await jest.runAllTimersAsync();
    expect([original.exists, copy.exists]).toEqual([false, false]);
  });
});

it('delivers the next share after the listener has rejected', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  listener.mockRejectedValueOnce(new Error('Write failed'));
  createIncomingShares().subscribe(listener);
  await emitPayload({ text: 'Math' });
  await emitPayload({ text: 'Art' });
  expect(getDeliveredTexts()).toEqual(['Math', 'Art']);
});

if (Platform.OS === 'ios') {
  it('requests each share URL once', async () => {
    Linking.getLinkingURL.mockReturnValueOnce(LAUNCH_URL);
    createIncomingShares().subscribe(listener);
    await emitUrl(LAUNCH_URL);
    await emitUrl(WARM_URL);
    expect(ShareIntentModule.getShareIntent.mock.calls).toEqual([[LAUNCH_URL], [WARM_URL]]);
  });

  it('clears the payload in the App Group', async () => {
    createIncomingShares().subscribe(listener);
    await emitPayload({ text: 'Math' });
    expect(ShareIntentModule.clearShareIntent).toHaveBeenCalledWith('dategleanShareKey');
  });
}

if (Platform.OS === 'android') {
  it('requests the launch intent of a new activity', async () => {
    createIncomingShares().subscribe(listener);
    ShareIntentModule.hasShareIntent.mockReturnValueOnce(true);
    await emitEvent(AppState.addEventListener, 'change', 'active');
    expect(ShareIntentModule.getShareIntent.mock.calls).toEqual([['']]);
  });

  it.each([
    ['empty uri for file sharing: android.intent.action.SEND', ['unsupported']],
    ['cannot retreive absoluteFilePath for content://1', []],
  ])('maps the error %j to the item kinds %j', async (value, expectedKinds) => {
    createIncomingShares().subscribe(listener);
    await emitEvent(ShareIntentModule.addListener, 'onError', { value });
    expect(listener.mock.calls.map(([share]) => share.items[0].kind)).toEqual(expectedKinds);
  });
}
