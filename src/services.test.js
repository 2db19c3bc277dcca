import { createFakeServices } from '../dev/fakes/services';
import { zExtractionResponse, zFetchLinkResponse } from './api/generated/schemas';
import { createNativeServices } from './services';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-constants', () => ({ expoConfig: { hostUri: '192.168.1.20:8081' } }));

function listMemberNames(services) {
  return Object.entries(services).flatMap(([serviceName, service]) => [
    serviceName,
    ...Object.keys(service).map((methodName) => `${serviceName}.${methodName}`),
  ]);
}

it('has a fake for every native service and method', () => {
  expect(listMemberNames(createFakeServices())).toEqual(
    expect.arrayContaining(listMemberNames(createNativeServices())),
  );
});

it("has canned responses that match the server's schemas", async () => {
  const { extractor } = createFakeServices();
  const response = await extractor.extract({});
  const linkResponse = await extractor.fetchLink('https://example.org');
  expect(zExtractionResponse.parse(response)).toEqual(response);
  expect(zFetchLinkResponse.parse(linkResponse)).toEqual(linkResponse);
});
