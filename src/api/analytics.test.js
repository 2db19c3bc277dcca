import axios, { AxiosError } from 'axios';

import { createAnalytics } from './analytics';
import { createApiClient } from './client';

const USAGE_EVENT = { installId: 'install-1', name: 'app_opened', ts: '2027-01-09T10:00:00.000Z' };
const analytics = createAnalytics(createApiClient('https://api.example.com'));

it('posts only the install id, the name and the time', async () => {
  axios.defaults.adapter = jest.fn(async () => ({ status: 204, data: '' }));
  await analytics.sendEvent({ ...USAGE_EVENT, title: 'Private' });
  expect(axios.defaults.adapter.mock.lastCall[0]).toMatchObject({
    url: '/events',
    data: '{"installId":"install-1","name":"app_opened","ts":"2027-01-09T10:00:00.000Z"}',
  });
});

it('resolves when the request fails', async () => {
  axios.defaults.adapter = jest.fn().mockRejectedValue(new AxiosError('Network Error'));
  await expect(analytics.sendEvent(USAGE_EVENT)).resolves.toBeUndefined();
});
