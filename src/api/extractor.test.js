import axios, { AxiosError, CanceledError } from 'axios';

import { createApiClient } from './client';
import { createExtractor } from './extractor';

const REQUEST = { kind: 'text', text: 'Math 9:00', captureDate: '2027-01-09', timeZone: 'UTC' };
const RESPONSE = {
  events: [],
  modelUsed: 'rule_based',
  title: null,
  droppedEventCount: 0,
  isTruncated: false,
  participantNames: [],
  termStartDate: null,
  termEndDate: null,
  coveredDateRange: null,
};
const extractor = createExtractor(createApiClient('https://api.example.com'));
const adapter = jest.fn();

function setResponse(status, body) {
  const response = { status, data: typeof body === 'string' ? body : JSON.stringify(body) };
  adapter.mockImplementation(async (config) => {
    if (!config.validateStatus(status)) {
      throw new AxiosError('Request failed', 'ERR_BAD_RESPONSE', config, null, response);
    }
    return response;
  });
}

function waitForAbort({ signal }) {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new CanceledError()));
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  axios.defaults.adapter = adapter.mockReset();
});

describe('extract', () => {
  it('posts the request and returns the response', async () => {
    setResponse(200, RESPONSE);
    expect(await extractor.extract(REQUEST)).toEqual(RESPONSE);
    expect(adapter.mock.lastCall[0]).toMatchObject({
      method: 'post',
      baseURL: 'https://api.example.com',
      url: '/extract',
      data: JSON.stringify(REQUEST),
    });
  });

  it('clears its timer after a response', async () => {
    setResponse(200, RESPONSE);
    await extractor.extract(REQUEST);
    expect(jest.getTimerCount()).toBe(0);
  });

  it.each([
    [99, 0],
    [100, 1],
  ])('after %i of 100 bytes calls onUploadComplete %i times', async (loaded, expectedCount) => {
    const onUploadComplete = jest.fn();
    setResponse(200, RESPONSE);
    await extractor.extract(REQUEST, { onUploadComplete });
    adapter.mock.lastCall[0].onUploadProgress({ loaded, total: 100 });
    expect(onUploadComplete).toHaveBeenCalledTimes(expectedCount);
  });

  it.each([
    [422, { code: 'model_refusal', message: 'Refused' }, 'model_refusal'],
    [504, { code: 'extraction_timeout', message: 'Timeout' }, 'extraction_timeout'],
    [422, { code: 'code_of_a_newer_server', message: '' }, 'invalid_response'],
    [200, '<html>Sign in to this Wi-Fi network</html>', 'invalid_response'],
    [200, '{"events": [', 'invalid_response'],
    [200, { events: [{ title: 'Math', date: '3 March' }] }, 'invalid_response'],
    [404, '<html></html>', 'invalid_response'],
    [413, '<html></html>', 'file_too_large'],
    [429, '<html></html>', 'rate_limited'],
    [500, '<html></html>', 'internal_error'],
    [502, '<html></html>', 'model_unavailable'],
    [504, '<html></html>', 'request_timeout'],
  ])('maps status %i with body %j to %s', async (status, body, code) => {
    setResponse(status, body);
    await expect(extractor.extract(REQUEST)).rejects.toMatchObject({ name: 'AppError', code });
  });

  it('rejects with network_error when no response arrives', async () => {
    adapter.mockRejectedValue(new AxiosError('Network Error', 'ERR_NETWORK'));
    await expect(extractor.extract(REQUEST)).rejects.toMatchObject({ code: 'network_error' });
  });

  it('aborts with request_timeout after 60 s', async () => {
    const onError = jest.fn();
    adapter.mockImplementation(waitForAbort);
    extractor.extract(REQUEST).catch(onError);
    await jest.advanceTimersByTimeAsync(59_999);
    expect(onError).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onError.mock.lastCall[0].code).toBe('request_timeout');
  });

  it('rejects with request_cancelled when the signal aborts', async () => {
    const controller = new AbortController();
    adapter.mockImplementation(waitForAbort);
    const extraction = extractor.extract(REQUEST, { signal: controller.signal });
    controller.abort();
    await expect(extraction).rejects.toMatchObject({ code: 'request_cancelled' });
  });

  it('sends nothing when the signal is already aborted', async () => {
    const controller = new AbortController();
    controller.abort();
    const extraction = extractor.extract(REQUEST, { signal: controller.signal });
    await expect(extraction).rejects.toMatchObject({ code: 'request_cancelled' });
    expect(adapter).not.toHaveBeenCalled();
  });
});

describe('fetchLink', () => {
  it.each([
    { text: 'Keynote 9:00', isTruncated: false, title: 'Agenda' },
    { kind: 'pdf', file: 'JVBERi0=' },
  ])('returns %j', async (body) => {
    setResponse(200, body);
    expect(await extractor.fetchLink('https://example.org/agenda')).toEqual(body);
    expect(adapter.mock.lastCall[0]).toMatchObject({
      url: '/fetch-link',
      data: '{"url":"https://example.org/agenda"}',
    });
  });
});
