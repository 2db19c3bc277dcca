/** What the user must answer before the selected drafts can be saved or exported. */

import { getSeriesBlockerCode } from './calendar/planning';
import { groupBy } from './collections';
import { listSelectedDrafts } from './drafts/selection';
import { isUnboundedSeries, listOccurrenceDates } from './schedule/occurrences';

/** True while a roster has been read without finding the user's row. */
export function isParticipantRequired(capture) {
  const { participantName, participantNames, extractedEvents } = capture;
  const isRoster = participantNames.length > 0;
  return isRoster && extractedEvents.length === 0 && !participantNames.includes(participantName);
}

function getExportBlockerCode(draft, capture) {
  if (draft.slotStatus === 'unknown') {
    return 'slot_times_required';
  }
  if (draft.weekNumbers.length > 0 && capture.term === null) {
    return 'term_start_required';
  }
  if (draft.title === '') {
    return 'title_required';
  }
  return listOccurrenceDates(draft).length === 0 ? 'no_occurrences' : null;
}

export function getSaveBlockerCode(draft, capture, calendar) {
  return getExportBlockerCode(draft, capture) ?? getSeriesBlockerCode(draft, calendar);
}

function listBlockers(capture, getCode) {
  return [...groupBy(listSelectedDrafts(capture), getCode)]
    .filter(([code]) => code !== null)
    .map(([code, drafts]) => ({ code, drafts }));
}

/** Returns `[{ code, drafts }]` for an .ics file or Google Calendar. */
export function listExportBlockers(capture) {
  return listBlockers(capture, (draft) => getExportBlockerCode(draft, capture));
}

/** Adds the limits of the `calendar` service to the export blockers. */
export function listSaveBlockers(capture, calendar) {
  return listBlockers(capture, (draft) => getSaveBlockerCode(draft, capture, calendar));
}

/** Lists the selected series that have no last day. They need a notice, but do not block. */
export function listUnboundedDrafts(capture) {
  return listSelectedDrafts(capture).filter(isUnboundedSeries);
}
