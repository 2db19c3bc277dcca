import { getEnclosingDateRange } from '../dates';
import { getTitleKey } from '../drafts/matching';
import { isInDeviceCalendar } from '../drafts/updates';
import { getLookaheadDateRange } from '../schedule/occurrences';
import { normalizeText } from '../text';

const MIN_SHARED_TITLE_RATIO = 0.5;

function getCaptureDateRange(capture) {
  const ranges = [capture.coveredDateRange, ...capture.drafts.map(getLookaheadDateRange)];
  return getEnclosingDateRange(
    ranges.filter(Boolean).flatMap((range) => [range.startDate, range.endDate]),
  );
}

function hasOverlappingDates(first, second) {
  const [firstRange, secondRange] = [first, second].map(getCaptureDateRange);
  return firstRange.startDate <= secondRange.endDate && secondRange.startDate <= firstRange.endDate;
}

// `participantName` is sent with every extraction, so it identifies a row only in a roster.
function getRosterParticipant({ participantName, participantNames }) {
  return participantName !== null && participantNames.length > 0
    ? normalizeText(participantName)
    : null;
}

function collectTitleKeys(capture) {
  return new Set(capture.extractedEvents.map(getTitleKey));
}

function hasSameSubject(first, second) {
  const [firstParticipant, secondParticipant] = [first, second].map(getRosterParticipant);
  if (firstParticipant !== null && secondParticipant !== null) {
    return firstParticipant === secondParticipant;
  }
  const [firstTitles, secondTitles] = [first, second].map(collectTitleKeys);
  const sharedCount = [...firstTitles].filter((title) => title && secondTitles.has(title)).length;
  return sharedCount >= Math.min(firstTitles.size, secondTitles.size) * MIN_SHARED_TITLE_RATIO;
}

function hasExtractedDrafts(capture) {
  return capture.extractedEvents?.length > 0 && capture.drafts.length > 0;
}

export function canReviseEarlierCapture(capture) {
  return hasExtractedDrafts(capture) && !capture.drafts.some(isInDeviceCalendar);
}

/**
 * Returns the latest saved or exported one of `captures` that `capture` may be a new version of.
 * Returns null if there is none, or if `capture` itself is already in the device calendar.
 */
export function findEarlierCapture(capture, captures) {
  if (!canReviseEarlierCapture(capture)) {
    return null;
  }
  const candidates = captures
    .filter((other) => other.id !== capture.id && other.createdAt <= capture.createdAt)
    .filter(
      (other) => hasExtractedDrafts(other) && other.drafts.some(({ state }) => state !== 'draft'),
    )
    .filter((other) => hasSameSubject(capture, other) && hasOverlappingDates(capture, other))
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
  return candidates[0] ?? null;
}
