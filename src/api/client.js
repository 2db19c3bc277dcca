import axios from 'axios';

import { AppError } from '../domain/errors';
import { zErrorResponse } from './generated/schemas';

const REQUEST_TIMEOUT_MS = 60_000;
const MIN_SERVER_ERROR_STATUS = 500;

// For responses without the API's error body, such as a proxy's HTML page.
const ERROR_CODE_BY_STATUS = {
  408: 'request_timeout',
  413: 'file_too_large',
  429: 'rate_limited',
  502: 'model_unavailable',
  503: 'model_unavailable',
  504: 'request_timeout',
};

function createResponseError({ status, data }) {
  const { success, data: body } = zErrorResponse.safeParse(data);
  if (success) {
    return new AppError(body.code, body.message);
  }
  const defaultCode = status >= MIN_SERVER_ERROR_STATUS ? 'internal_error' : 'invalid_response';
  const code = ERROR_CODE_BY_STATUS[status] ?? defaultCode;
  return new AppError(code, `Response with status=${status} has no API error body`);
}

function parseResponseBody(path, body, responseSchema) {
  const { success, data, error } = responseSchema.safeParse(body);
  if (!success) {
    throw new AppError('invalid_response', `Response of ${path} does not match its schema`, {
      cause: error,
    });
  }
  return data;
}

/** Returns a client whose `post` resolves with the validated body or rejects with an AppError. */
export function createApiClient(baseURL) {
  async function sendRequest(path, body, { signal, onUploadProgress }) {
    // On Android, axios reports its own `timeout` option as a network error.
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    signal?.addEventListener('abort', abortRequest);
    if (signal?.aborted) {
      abortRequest();
    }

    try {
      return await axios.post(path, body, { baseURL, signal: controller.signal, onUploadProgress });
    } catch (error) {
      // The axios error is not attached as `cause`: it holds the request body.
      if (signal?.aborted) {
        throw new AppError('request_cancelled', `POST ${path} was aborted by its signal`);
      }
      if (controller.signal.aborted) {
        throw new AppError(
          'request_timeout',
          `POST ${path} exceeded REQUEST_TIMEOUT_MS=${REQUEST_TIMEOUT_MS}`,
        );
      }
      if (error.response) {
        throw createResponseError(error.response);
      }
      throw new AppError('network_error', `POST ${path} failed: ${error.message}`);
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
    }
  }

  return {
    async post(path, body, responseSchema, options = {}) {
      const response = await sendRequest(path, body, options);
      return parseResponseBody(path, response.data, responseSchema);
    },
  };
}
