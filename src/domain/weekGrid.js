/** Layout of the timetable view. Weeks start on Monday, and times are in the capture's zone. */

import {
  addDays,
  addMinutes,
  countDaysBetween,
  countMinutesBetween,
  DAYS_PER_WEEK,
  getDatePart,
  getWeekStartDate,
  HOURS_PER_DAY,
  isWeekend,
  joinDateAndTime,
  listDatesInRange,
  MIDNIGHT,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  moveToDate,
} from './dates';
import { listOccurrenceDates } from './schedule/occurrences';
import { convertWallClock, MAX_ZONE_DAY_DIFFERENCE } from './timeZones';

const DEFAULT_START_HOUR = 9;
const MIN_HOUR_COUNT = 6;
const MIN_BLOCK_MINUTES = 15;

function createOccurrence(draft, occurrenceDate, timeZone) {
  const { start, end } = moveToDate(draft, occurrenceDate);
  if (draft.allDay || draft.timeZone === timeZone) {
    return { draft, occurrenceDate, start, end };
  }
  return {
    draft,
    occurrenceDate,
    start: convertWallClock(start, draft.timeZone, timeZone),
    end: convertWallClock(end, draft.timeZone, timeZone),
  };
}

function listOccurrenceWeeks({ draft, start, end }) {
  const endDate = draft.allDay ? end : getDatePart(addMinutes(end, -1));
  const startDate = getWeekStartDate(getDatePart(start));
  return listDatesInRange({ startDate, endDate }, DAYS_PER_WEEK);
}

/**
 * Lists the Monday of each week with an occurrence, or else that of the capture date. An unbounded
 * series adds its first weeks.
 */
export function listWeekStartDates(capture) {
  const occurrences = capture.drafts.flatMap((draft) =>
    listOccurrenceDates(draft).map((date) => createOccurrence(draft, date, capture.timeZone)),
  );
  if (occurrences.length === 0) {
    return [getWeekStartDate(capture.captureDate)];
  }
  return [...new Set(occurrences.flatMap(listOccurrenceWeeks))].sort();
}

// Includes the occurrences that start before the week, or outside it in their own zone.
function listOccurrencesNearWeek(draft, weekStartDate, timeZone) {
  const leadDayCount = countDaysBetween(draft.start, draft.end) + MAX_ZONE_DAY_DIFFERENCE;
  const dates = listOccurrenceDates(draft, {
    startDate: addDays(weekStartDate, -leadDayCount),
    endDate: addDays(weekStartDate, DAYS_PER_WEEK + MAX_ZONE_DAY_DIFFERENCE),
  });
  return dates.map((date) => createOccurrence(draft, date, timeZone));
}

function clipToDay({ draft, occurrenceDate, start, end }, date) {
  const midnight = joinDateAndTime(date, MIDNIGHT);
  return {
    draft,
    occurrenceDate,
    startMinute: Math.max(0, countMinutesBetween(midnight, start)),
    endMinute: Math.min(MINUTES_PER_DAY, countMinutesBetween(midnight, end)),
  };
}

// A block needs the height of one line of text. It grows upwards only at the end of the day.
function extendShortBlock(block) {
  const startMinute = Math.min(block.startMinute, MINUTES_PER_DAY - MIN_BLOCK_MINUTES);
  const endMinute = Math.max(block.endMinute, startMinute + MIN_BLOCK_MINUTES);
  return { ...block, startMinute, endMinute };
}

// A block that starts when another ends does not overlap it.
function groupOverlappingBlocks(sortedBlocks) {
  const groups = [];
  let groupEndMinute = 0;
  for (const block of sortedBlocks) {
    if (block.startMinute >= groupEndMinute) {
      groups.push([]);
    }
    groups.at(-1).push(block);
    groupEndMinute = Math.max(groupEndMinute, block.endMinute);
  }
  return groups;
}

function assignColumns(overlappingBlocks) {
  const columnEndMinutes = [];
  const blocks = [];
  for (const block of overlappingBlocks) {
    const freeIndex = columnEndMinutes.findIndex((endMinute) => endMinute <= block.startMinute);
    const columnIndex = freeIndex === -1 ? columnEndMinutes.length : freeIndex;
    columnEndMinutes[columnIndex] = block.endMinute;
    blocks.push({ ...block, columnIndex });
  }
  return blocks.map((block) => ({ ...block, columnCount: columnEndMinutes.length }));
}

function buildDayLayout(occurrences, date) {
  const allDayBlocks = occurrences
    .filter(({ draft, start, end }) => draft.allDay && start <= date && date <= end)
    .map(({ draft, occurrenceDate }) => ({ draft, occurrenceDate }));
  const sortedBlocks = occurrences
    .filter((occurrence) => !occurrence.draft.allDay)
    .map((occurrence) => clipToDay(occurrence, date))
    .filter((block) => block.startMinute < block.endMinute)
    .map(extendShortBlock)
    .sort((first, second) => first.startMinute - second.startMinute);
  return {
    date,
    allDayBlocks,
    blocks: groupOverlappingBlocks(sortedBlocks).flatMap(assignColumns),
  };
}

function getHourRange(blocks) {
  const startHours = blocks.map((block) => Math.floor(block.startMinute / MINUTES_PER_HOUR));
  const endHours = blocks.map((block) => Math.ceil(block.endMinute / MINUTES_PER_HOUR));
  const firstHour = blocks.length === 0 ? DEFAULT_START_HOUR : Math.min(...startHours);
  const startHour = Math.min(firstHour, HOURS_PER_DAY - MIN_HOUR_COUNT);
  return { startHour, endHour: Math.max(startHour + MIN_HOUR_COUNT, ...endHours) };
}

/** Returns `{ days, startHour, endHour }`. `days` omits the weekend if it has no events. */
export function buildWeekLayout(capture, weekStartDate) {
  const occurrences = capture.drafts.flatMap((draft) =>
    listOccurrencesNearWeek(draft, weekStartDate, capture.timeZone),
  );
  const days = Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
    buildDayLayout(occurrences, addDays(weekStartDate, index)),
  );
  const hasWeekendEvents = days.some(
    (day) => isWeekend(day.date) && day.allDayBlocks.length + day.blocks.length > 0,
  );
  return {
    days: hasWeekendEvents ? days : days.filter((day) => !isWeekend(day.date)),
    ...getHourRange(days.flatMap((day) => day.blocks)),
  };
}
