/** Which zone, term and slot times apply to the drafts of a new version. */

import { getWeekStartDate } from '../dates';
import { listDraftEvents } from '../drafts/matching';
import { getUntilDate } from '../schedule/recurrence';
import { applySlotTimes } from '../schedule/slots';
import { applyTerm } from '../schedule/term';

// Each setting determines a `field` of the drafts that follow it, and a source can also state it.
const FOLLOWED_SETTINGS = [
  {
    field: 'timeZone',
    isFollowedBy: (draft) => !draft.hasOwnTimeZone,
    detachedFields: { hasOwnTimeZone: true },
    getStatedValue: (event) => event.timeZone,
  },
  {
    field: 'start',
    isFollowedBy: (draft) => draft.followsTermStart,
    detachedFields: { followsTermStart: false },
    getStatedValue: ({ date, warnings }) =>
      warnings.includes('date_inferred') ? null : getWeekStartDate(date),
  },
  {
    field: 'repeatRule',
    isFollowedBy: (draft) => draft.followsTermEnd,
    detachedFields: { followsTermEnd: false },
    getStatedValue: (event) => getUntilDate(event.recurrence),
  },
];

/** Returns `earlier` with the term and slot times that only `revised` has. */
export function mergeCaptureSettings(earlier, revised) {
  return {
    ...earlier,
    term: earlier.term ?? revised.term,
    slotTimes: { ...revised.slotTimes, ...earlier.slotTimes },
  };
}

function applyZoneAndTerm(draft, { timeZone, term }) {
  return applyTerm(draft.hasOwnTimeZone ? draft : { ...draft, timeZone }, term);
}

function isNewlyStated({ isFollowedBy, getStatedValue }, { extractedEvent }, capture) {
  const value = extractedEvent && getStatedValue(extractedEvent);
  const earlierValues = listDraftEvents(capture.drafts.filter(isFollowedBy)).map(getStatedValue);
  return value !== null && !earlierValues.includes(value);
}

/**
 * Returns `draft` under the settings of `capture`, which hold the user's corrections, except where
 * its source states a zone, a first week or a last day that the earlier version did not.
 */
export function moveDraftToCapture(draft, capture) {
  const timedDraft = applySlotTimes({ ...draft, captureId: capture.id }, capture.slotTimes);
  const followingDraft = applyZoneAndTerm(timedDraft, capture);
  const detachedFields = FOLLOWED_SETTINGS.filter(
    ({ field }) => timedDraft[field] !== followingDraft[field],
  )
    .filter((setting) => isNewlyStated(setting, draft, capture))
    .map((setting) => setting.detachedFields);
  return applyZoneAndTerm(Object.assign({}, timedDraft, ...detachedFields), capture);
}
