/** The names of a roster, from which the user chooses their own. */

import { normalizeText, searchItems } from './text';

/** Returns the roster's spelling of `name`, or null if `name` is null or not listed. */
export function findParticipantName({ participantNames }, name) {
  if (name === null) {
    return null;
  }
  return participantNames.find((listed) => normalizeText(listed) === normalizeText(name)) ?? null;
}

/** Lists the names that contain each word of `query`, with `pinnedName` before the others. */
export function searchParticipantNames({ participantNames }, query, pinnedName) {
  const names = searchItems(participantNames, query, normalizeText);
  const otherNames = names.filter((name) => name !== pinnedName);
  return names.includes(pinnedName) ? [pinnedName, ...otherNames] : otherNames;
}
