/**
 * The values of the slot times form are slot times, without the codes that have no answer yet.
 * A slot is `{ code, status, times }`; `status` is timed, estimated, not_working or unknown.
 */

import {
  addMinutes,
  countMinutesBetween,
  getTimePart,
  joinDateAndTime,
  MINUTES_PER_HOUR,
} from '../dates';
import { normalizeText } from '../text';
import { isPeriodNumber, listSlotCodes, prefillSlotTimes } from './slots';

const NOT_WORKING_CODES = ['off', 'dayoff', 'rest', 'rdo', '休', '休息'];
const DEFAULT_PERIOD_MINUTES = 45;
const DEFAULT_SHIFT_MINUTES = 8 * MINUTES_PER_HOUR;
const DEFAULT_GAP_MINUTES = 10;
// A longer gap between two periods is a recess, which does not repeat.
const MAX_REPEATING_GAP_MINUTES = 15;
const REFERENCE_DATE = '2000-01-01';

function addMinutesToTime(time, minuteCount) {
  return getTimePart(addMinutes(joinDateAndTime(REFERENCE_DATE, time), minuteCount));
}

/** The result is negative if `endTime` is before `startTime`. */
function countMinutesBetweenTimes(startTime, endTime) {
  return countMinutesBetween(
    joinDateAndTime(REFERENCE_DATE, startTime),
    joinDateAndTime(REFERENCE_DATE, endTime),
  );
}

/** Keeps the length of `times`. */
function moveTimes(times, startTime) {
  const minuteCount = countMinutesBetweenTimes(times.startTime, startTime);
  return { startTime, endTime: addMinutesToTime(times.endTime, minuteCount) };
}

/** Adds "not working" for the usual days-off codes to the confirmed or remembered times. */
export function createSlotValues(capture, rememberedSlotTimes) {
  const notWorkingEntries = listSlotCodes(capture)
    .filter((code) => NOT_WORKING_CODES.includes(normalizeText(code)))
    .map((code) => [code, null]);
  return {
    ...Object.fromEntries(notWorkingEntries),
    ...prefillSlotTimes(capture, rememberedSlotTimes),
  };
}

export function usesRememberedTimes(capture, rememberedSlotTimes) {
  return listSlotCodes(capture).some(
    (code) => !Object.hasOwn(capture.slotTimes, code) && Object.hasOwn(rememberedSlotTimes, code),
  );
}

function findPeriodTimes(slots, periodNumber) {
  return slots.find(({ code }) => Number(code) === periodNumber)?.times ?? null;
}

/** Returns the latest short gap between two consecutive periods of `slots`, or the default. */
function getRepeatingGapMinutes(slots) {
  const gaps = slots.flatMap(({ code, times }) => {
    const previous = findPeriodTimes(slots, Number(code) - 1);
    return previous && times ? [countMinutesBetweenTimes(previous.endTime, times.startTime)] : [];
  });
  const shortGaps = gaps.filter((gap) => gap >= 0 && gap <= MAX_REPEATING_GAP_MINUTES);
  return shortGaps.at(-1) ?? DEFAULT_GAP_MINUTES;
}

/** Follows the previous period with the same length. Returns null if that has no times. */
function estimatePeriodTimes(periodNumber, earlierSlots) {
  const previous = findPeriodTimes(earlierSlots, periodNumber - 1);
  if (previous === null) {
    return null;
  }
  const startTime = addMinutesToTime(previous.endTime, getRepeatingGapMinutes(earlierSlots));
  return moveTimes(previous, startTime);
}

function createSlot(code, values, earlierSlots) {
  if (Object.hasOwn(values, code)) {
    return { code, status: values[code] === null ? 'not_working' : 'timed', times: values[code] };
  }
  const times = isPeriodNumber(code) ? estimatePeriodTimes(Number(code), earlierSlots) : null;
  return { code, status: times === null ? 'unknown' : 'estimated', times };
}

/** Requires `codes` in the order of `sortSlotCodes`. */
export function listSlots(codes, values) {
  const slots = [];
  for (const code of codes) {
    slots.push(createSlot(code, values, slots));
  }
  return slots;
}

/** A slot keeps its length. A period without times takes the length of the last timed period. */
export function getTimesFromStart(slot, startTime, slots) {
  const isPeriod = isPeriodNumber(slot.code);
  const timedPeriods = slots.filter(({ code, times }) => isPeriodNumber(code) && times !== null);
  const modelTimes = slot.times ?? (isPeriod ? timedPeriods.at(-1)?.times : null);
  if (modelTimes) {
    return moveTimes(modelTimes, startTime);
  }
  const minuteCount = isPeriod ? DEFAULT_PERIOD_MINUTES : DEFAULT_SHIFT_MINUTES;
  return { startTime, endTime: addMinutesToTime(startTime, minuteCount) };
}

export function clearSlot(values, clearedCode) {
  return Object.fromEntries(Object.entries(values).filter(([code]) => code !== clearedCode));
}

/** Maps the index of each slot without an answer to an error code. */
export function validateSlots(slots) {
  const errors = {};
  slots.forEach(({ status }, index) => {
    if (status === 'unknown') {
      errors[index] = 'times_required';
    }
  });
  return errors;
}

/** Converts valid `slots`, with their estimates, to slot times. */
export function getSlotTimes(slots) {
  return Object.fromEntries(slots.map(({ code, times }) => [code, times]));
}
