import Constants from 'expo-constants';

const DEVELOPMENT_API_PORT = 8000;

export function getDevelopmentApiUrl(hostname) {
  return `http://${hostname}:${DEVELOPMENT_API_PORT}`;
}

export function getApiBaseUrl() {
  if (process.env.EXPO_PUBLIC_API_URL) {
    return process.env.EXPO_PUBLIC_API_URL;
  }
  // `hostUri` is Metro's `host:port`. It is absent in a release.
  const metroHostUri = Constants.expoConfig?.hostUri;
  if (!metroHostUri) {
    throw new Error('EXPO_PUBLIC_API_URL must be set when the bundle is not served by Metro');
  }
  return getDevelopmentApiUrl(new URL(`http://${metroHostUri}`).hostname);
}
