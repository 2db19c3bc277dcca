import {
  buildCapture,
  buildEvent,
  buildPendingCapture,
  buildUntimedEvent,
  overrideDrafts,
} from '../testing/domainFixtures';
import {
  cancelExtraction,
  failExtraction,
  refreshCaptureStatus,
  setCaptureTimeZone,
  setReminder,
  startExtraction,
} from './captures';

function buildCaptureWithDraft(draftFields) {
  return overrideDrafts(buildCapture([buildEvent()]), draftFields);
}

describe('createCapture', () => {
  it('defaults captureDate to the local date of createdAt', () => {
    expect(buildPendingCapture({ timeZone: 'Pacific/Kiritimati' }).captureDate).toBe('2027-01-10');
  });
});

describe('extraction states', () => {
  it.each([
    ['pending', buildPendingCapture()],
    ['ready', buildCapture([])],
    ['done', buildCaptureWithDraft({ state: 'saved' })],
  ])('cancelExtraction returns to %s', (expected, capture) => {
    expect(cancelExtraction(startExtraction(capture)).status).toBe(expected);
  });

  it.each([
    ['failed', 'network_error', buildPendingCapture()],
    ['ready', null, buildCapture([buildEvent()])],
  ])('failExtraction sets status=%s and errorCode=%s', (status, errorCode, capture) => {
    const failedCapture = failExtraction(startExtraction(capture), 'network_error');

    expect(failedCapture).toEqual({ ...capture, status, errorCode });
  });
});

describe('refreshCaptureStatus', () => {
  it.each([
    [{}, 'ready'],
    [{ selected: false }, 'ready'],
    [{ state: 'exported' }, 'done'],
    [{ state: 'saved' }, 'done'],
    [{ state: 'saved', isChangedSinceSave: true }, 'ready'],
  ])('given a draft with %j, sets %s', (draftFields, expected) => {
    expect(refreshCaptureStatus(buildCaptureWithDraft(draftFields)).status).toBe(expected);
  });
});

describe('setCaptureTimeZone', () => {
  it.each([
    [{}, { timeZone: 'Asia/Tokyo', start: '2027-01-11T09:00', sequence: 1 }],
    [{ hasOwnTimeZone: true }, { timeZone: 'Europe/London', sequence: 0 }],
    [{ state: 'saved' }, { isChangedSinceSave: true }],
    [{ state: 'exported' }, { state: 'draft' }],
  ])('changes a draft with %j to %j', (draftFields, expected) => {
    const capture = setCaptureTimeZone(buildCaptureWithDraft(draftFields), 'Asia/Tokyo');

    expect(capture.drafts[0]).toMatchObject(expected);
  });

  it('does not mark a saved all-day draft as changed', () => {
    const capture = overrideDrafts(buildCapture([buildUntimedEvent()]), { state: 'saved' });

    expect(setCaptureTimeZone(capture, 'Asia/Tokyo').drafts[0].isChangedSinceSave).toBe(false);
  });
});

describe('setReminder', () => {
  it.each([
    [10, true],
    [null, false],
  ])('given reminderMinutes=%s, sets isChangedSinceSave=%s', (reminderMinutes, expected) => {
    const capture = setReminder(buildCaptureWithDraft({ state: 'saved' }), reminderMinutes);

    expect(capture.drafts[0].isChangedSinceSave).toBe(expected);
  });
});
