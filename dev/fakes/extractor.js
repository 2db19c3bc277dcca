import { AppError } from '../../src/domain/errors';
import { SPRING_TIMETABLE } from './springTimetable';

const DELAY_MS = 10_000;
const ERROR_CODE_BY_MODE = {
  timeout: 'request_timeout',
  refusal: 'model_refusal',
  invalid_json: 'invalid_response',
};
const RESPONSE_DEFAULTS = {
  modelUsed: 'fake',
  title: null,
  droppedEventCount: 0,
  isTruncated: false,
  participantNames: [],
  termStartDate: null,
  termEndDate: null,
  coveredDateRange: null,
};
const EVENT_DEFAULTS = {
  startTime: null,
  endTime: null,
  location: null,
  notes: null,
  recurrence: null,
  endDate: null,
  timeZone: null,
  weekNumbers: [],
  slotCodes: [],
  warnings: [],
};
const CANNED_LINK_RESPONSE = {
  title: 'Spring timetable',
  text: 'Linear Algebra, Mondays 09:00–10:30, Room B2',
  isTruncated: false,
};

function applyResponseDefaults({ events = [], ...fields }) {
  return {
    ...RESPONSE_DEFAULTS,
    ...fields,
    events: events.map((event) => ({ ...EVENT_DEFAULTS, ...event })),
  };
}

/** Modes: `canned`, `delay`, `timeout`, `refusal`, `invalid_json`, or any error code. */
export function createFakeExtractor() {
  const requests = [];
  const fetchedUrls = [];
  let mode = 'canned';
  let response = SPRING_TIMETABLE;
  let linkResponse = CANNED_LINK_RESPONSE;
  let endDelay = null;

  function waitForDelay(signal) {
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, DELAY_MS);
      endDelay = () => {
        clearTimeout(timer);
        resolve();
      };
      signal?.addEventListener('abort', endDelay);
    });
  }

  async function simulateRequest(signal) {
    const requestMode = mode;
    if (requestMode === 'delay' && !signal?.aborted) {
      await waitForDelay(signal);
    }
    if (signal?.aborted) {
      throw new AppError('request_cancelled', 'The request signal was aborted');
    }
    if (requestMode !== 'canned' && requestMode !== 'delay') {
      const code = ERROR_CODE_BY_MODE[requestMode] ?? requestMode;
      throw new AppError(code, `Fake extractor mode=${requestMode}`);
    }
  }

  return {
    requests,
    fetchedUrls,
    setMode(value) {
      mode = value;
    },
    /** Takes a response, or a function from the request to one. Omitted fields get defaults. */
    setResponse(value) {
      response = value;
    },
    setLinkResponse(value) {
      linkResponse = value;
    },
    endDelay: () => endDelay(),

    async extract(request, { signal, onUploadComplete } = {}) {
      requests.push(request);
      onUploadComplete?.();
      await simulateRequest(signal);
      return applyResponseDefaults(typeof response === 'function' ? response(request) : response);
    },
    async fetchLink(url, { signal } = {}) {
      fetchedUrls.push(url);
      await simulateRequest(signal);
      return linkResponse;
    },
  };
}
