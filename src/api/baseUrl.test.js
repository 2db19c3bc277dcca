import Constants from 'expo-constants';

import { getApiBaseUrl } from './baseUrl';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

afterEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
  delete Constants.expoConfig.hostUri;
});

it.each([
  ['192.168.1.20:8081', 'http://192.168.1.20:8000'],
  ['laptop.local', 'http://laptop.local:8000'],
])('derives the URL from hostUri=%s', (hostUri, expectedUrl) => {
  Constants.expoConfig.hostUri = hostUri;
  expect(getApiBaseUrl()).toBe(expectedUrl);
});

it('prefers EXPO_PUBLIC_API_URL to hostUri', () => {
  Constants.expoConfig.hostUri = '192.168.1.20:8081';
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com';
  expect(getApiBaseUrl()).toBe('https://api.example.com');
});

it('names the missing setting in a release', () => {
  expect(getApiBaseUrl).toThrow('EXPO_PUBLIC_API_URL');
});
