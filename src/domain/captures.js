import { markContentChanged, updateDrafts } from './drafts/updates';
import { captureSchema } from './records';
import { toLocalDate } from './timeZones';

/** Requires `id`, `createdAt`, `timeZone` and `sourceKind`. */
export function createCapture(fields) {
  const localDate = toLocalDate(Date.parse(fields.createdAt), fields.timeZone);
  return captureSchema.parse({ ...fields, captureDate: fields.captureDate ?? localDate });
}

function isDelivered(draft) {
  return draft.state !== 'draft' && !draft.isChangedSinceSave;
}

/** Recomputes `ready` or `done`; any other status is kept. */
export function refreshCaptureStatus(capture) {
  if (capture.status !== 'ready' && capture.status !== 'done') {
    return capture;
  }
  const isDone =
    capture.drafts.some(isDelivered) &&
    capture.drafts.every((draft) => !draft.selected || isDelivered(draft));
  const status = isDone ? 'done' : 'ready';
  return status === capture.status ? capture : { ...capture, status };
}

export function startExtraction(capture) {
  return { ...capture, status: 'extracting', errorCode: null };
}

function endExtraction(capture, statusWithoutResult) {
  const hasResult = capture.extractedEvents !== null || capture.drafts.length > 0;
  return refreshCaptureStatus({ ...capture, status: hasResult ? 'ready' : statusWithoutResult });
}

/** Returns a first extraction to `pending`, and a later one to its previous result. */
export function cancelExtraction(capture) {
  return capture.status === 'extracting' ? endExtraction(capture, 'pending') : capture;
}

/** A capture with a previous result returns to it unchanged, and does not become `failed`. */
export function failExtraction(capture, errorCode) {
  const endedCapture = endExtraction(capture, 'failed');
  return endedCapture.status === 'failed' ? { ...endedCapture, errorCode } : endedCapture;
}

/** Keeps wall-clock times, and leaves drafts that have a zone of their own. */
export function setCaptureTimeZone(capture, timeZone) {
  return updateDrafts({ ...capture, timeZone }, (draft) =>
    draft.hasOwnTimeZone ? draft : { ...draft, timeZone },
  );
}

/** `reminderMinutes` counts back from the start; null means no reminder. */
export function setReminder(capture, reminderMinutes) {
  if (reminderMinutes === capture.reminderMinutes) {
    return capture;
  }
  return { ...capture, reminderMinutes, drafts: capture.drafts.map(markContentChanged) };
}
