import { createCapture } from '../domain/captures';
import { editDraft } from '../domain/drafts/editing';
import { getFormValues } from '../domain/drafts/form';
import { applyExtraction } from '../domain/extraction';

let uuidCount = 0;

export function createUuid() {
  uuidCount += 1;
  return `uuid-${uuidCount}`;
}

/** Builds an extracted event on Monday 11 January 2027. */
export function buildEvent(fields) {
  return { title: 'Maths', date: '2027-01-11', startTime: '09:00', endTime: '10:00', ...fields };
}

/** Builds the event that the server returns for a weekday without a date. */
export function buildWeeklyEvent(fields) {
  return buildEvent({ recurrence: 'FREQ=WEEKLY', warnings: ['date_inferred'], ...fields });
}

export function buildUntimedEvent(fields) {
  return buildEvent({ startTime: null, endTime: null, ...fields });
}

export function buildPendingCapture(fields) {
  return createCapture({
    id: createUuid(),
    createdAt: '2027-01-09T12:00:00.000Z',
    timeZone: 'Europe/London',
    sourceKind: 'text',
    ...fields,
  });
}

export function extractEvents(capture, events, { participantName, ...responseFields } = {}) {
  const response = { events, modelUsed: 'rule_based', ...responseFields };
  return applyExtraction(capture, response, {
    participantName,
    defaultDurationMin: 60,
    createUuid,
  });
}

export function buildCapture(events, captureFields) {
  return extractEvents(buildPendingCapture(captureFields), events);
}

export function buildDraft(eventFields) {
  return buildCapture([buildEvent(eventFields)]).drafts[0];
}

/** Overwrites fields of every draft, bypassing the domain's rules. */
export function overrideDrafts(capture, fields) {
  return { ...capture, drafts: capture.drafts.map((draft) => ({ ...draft, ...fields })) };
}

export function editFirstDraft(capture, changedValues) {
  const [draft] = capture.drafts;
  return editDraft(capture, draft.id, { ...getFormValues(draft), ...changedValues });
}

/** Builds a term of the four weeks from Monday 11 January 2027. */
export function buildTerm(fields) {
  return { startDate: '2027-01-11', endDate: '2027-02-05', breaks: [], ...fields };
}
