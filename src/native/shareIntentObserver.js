/**
 * Reads the native module of expo-share-intent directly, because its hook drops Android's
 * `contentUri` and keeps only the latest share.
 */

import * as Linking from 'expo-linking';
import { getScheme, getShareExtensionKey, ShareIntentModule } from 'expo-share-intent';
import { AppState, Platform } from 'react-native';

// The module's other errors are followed by an `onChange` event for the same share.
const MISSING_STREAM_ERROR_PREFIX = 'empty uri';

/** The share extension stores the payload in the App Group, then opens a URL with a nonce. */
function observeIosShares(onPayload) {
  const launchUrl = Linking.getLinkingURL();
  let lastShareUrl = null;

  function requestPayload(url) {
    if (url !== lastShareUrl && url?.startsWith(`${getScheme()}://dataUrl=`)) {
      lastShareUrl = url;
      ShareIntentModule.getShareIntent(url);
    }
  }

  ShareIntentModule.addListener('onChange', ({ value }) => {
    ShareIntentModule.clearShareIntent(getShareExtensionKey());
    onPayload(JSON.parse(value), { isColdStart: lastShareUrl === launchUrl });
  });
  Linking.addEventListener('url', ({ url }) => requestPayload(url));
  requestPayload(launchUrl);
}

/** The module emits a new intent at once, but holds an activity's launch intent until asked. */
function observeAndroidShares(onPayload) {
  let isLaunchIntentRequested = false;

  function requestLaunchIntent() {
    if (ShareIntentModule.hasShareIntent('')) {
      isLaunchIntentRequested = true;
      ShareIntentModule.getShareIntent('');
    }
  }

  function emitPayload(payload) {
    onPayload(payload, { isColdStart: isLaunchIntentRequested });
    isLaunchIntentRequested = false;
  }

  ShareIntentModule.addListener('onChange', ({ value }) => emitPayload(value));
  ShareIntentModule.addListener('onError', ({ value }) => {
    if (value.startsWith(MISSING_STREAM_ERROR_PREFIX)) {
      emitPayload({});
    }
  });
  // A share can create a new activity while the JavaScript runtime lives on.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') {
      requestLaunchIntent();
    }
  });
  requestLaunchIntent();
}

/** Calls `onPayload(payload, { isColdStart })` once a share, for the life of the process. */
export const observeShareIntents = Platform.select({
  ios: observeIosShares,
  android: observeAndroidShares,
});
