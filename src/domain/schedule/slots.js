/** A slot code is a period number or a shift code whose times the source does not give. */

import { addDays, getDatePart, joinDateAndTime } from '../dates';
import { isInDeviceCalendar, updateDrafts } from '../drafts/updates';

export function isWorking({ slotStatus }) {
  return slotStatus !== 'not_working';
}

function getSlotTiming(draft, slotTimes) {
  const date = getDatePart(draft.start);
  const untimedFields = { allDay: true, start: date, end: date };
  if (!draft.slotCodes.every((code) => Object.hasOwn(slotTimes, code))) {
    return { ...untimedFields, slotStatus: 'unknown' };
  }
  const slots = draft.slotCodes.map((code) => slotTimes[code]).filter((slot) => slot !== null);
  if (slots.length === 0) {
    return { ...untimedFields, slotStatus: 'not_working' };
  }
  const starts = slots.map(({ startTime }) => joinDateAndTime(date, startTime));
  const ends = slots.map(({ startTime, endTime }) =>
    joinDateAndTime(endTime > startTime ? date : addDays(date, 1), endTime),
  );
  return { allDay: false, start: starts.sort()[0], end: ends.sort().at(-1), slotStatus: 'timed' };
}

/** Derives the draft's times. Its selection changes only on entering or leaving `not_working`. */
export function applySlotTimes(draft, slotTimes) {
  if (draft.slotCodes.length === 0) {
    return draft;
  }
  const timing = getSlotTiming(draft, slotTimes);
  const selected = isWorking(draft) === isWorking(timing) ? draft.selected : isWorking(timing);
  return { ...draft, ...timing, selected };
}

/** Merges `confirmedSlotTimes` into the capture's `slotTimes`. */
export function setSlotTimes(capture, confirmedSlotTimes) {
  const slotTimes = { ...capture.slotTimes, ...confirmedSlotTimes };
  return updateDrafts({ ...capture, slotTimes }, (draft) => applySlotTimes(draft, slotTimes));
}

export function listSavedDaysOff(capture) {
  return capture.drafts.filter((draft) => !isWorking(draft) && isInDeviceCalendar(draft));
}

export function isPeriodNumber(slotCode) {
  return /^\d+$/.test(slotCode);
}

export function getSlotKind(slotCodes) {
  return slotCodes.every(isPeriodNumber) ? 'periods' : 'shifts';
}

/** Puts period numbers in numeric order, followed by shift codes in alphabetical order. */
export function sortSlotCodes(slotCodes) {
  const periodNumbers = slotCodes.filter(isPeriodNumber).sort((first, second) => first - second);
  const shiftCodes = slotCodes.filter((code) => !isPeriodNumber(code)).sort();
  return [...periodNumbers, ...shiftCodes];
}

export function listSlotCodes(capture) {
  return sortSlotCodes([...new Set(capture.drafts.flatMap((draft) => draft.slotCodes))]);
}

/** Returns the confirmed or else remembered times of the capture's codes; others are absent. */
export function prefillSlotTimes(capture, rememberedSlotTimes) {
  const slotCodes = listSlotCodes(capture);
  const entries = Object.entries({ ...rememberedSlotTimes, ...capture.slotTimes });
  return Object.fromEntries(entries.filter(([code]) => slotCodes.includes(code)));
}
