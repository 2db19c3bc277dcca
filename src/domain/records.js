/** Schemas of the stored records. A change to a released schema needs a storage migration. */

import { z } from 'zod';

import { MAX_DEFAULT_DURATION_MINUTES, MIN_DEFAULT_DURATION_MINUTES } from './limits';

const dateSchema = z.iso.date();
const timeSchema = z.iso.time({ precision: -1 });
const wallClockSchema = z.iso.datetime({ local: true, precision: -1 });
const eventTimeSchema = z.union([wallClockSchema, dateSchema]);
const optionalTextSchema = z.string().nullable().default(null);
const sourceKindSchema = z.enum(['image', 'pdf', 'text', 'link']);
const dateRangeSchema = z.object({ startDate: dateSchema, endDate: dateSchema });

const termSchema = z.object({
  startDate: dateSchema,
  endDate: dateSchema.nullable(),
  breaks: z.array(dateRangeSchema),
});

// Maps a period number or shift code to its times; null means "not working".
const slotTimesSchema = z.record(
  z.string(),
  z.object({ startTime: timeSchema, endTime: timeSchema }).nullable(),
);

// An event of the server's ExtractionResponse.
export const extractedEventSchema = z.object({
  title: z.string(),
  date: dateSchema,
  startTime: timeSchema.nullable().default(null),
  endTime: timeSchema.nullable().default(null),
  location: optionalTextSchema,
  notes: optionalTextSchema,
  recurrence: optionalTextSchema,
  endDate: dateSchema.nullable().default(null),
  timeZone: optionalTextSchema,
  weekNumbers: z.array(z.int()).default([]),
  slotCodes: z.array(z.string()).default([]),
  warnings: z.array(z.string()).default([]),
});

const eventContentShape = {
  title: z.string(),
  allDay: z.boolean(),
  // Wall-clock times in `timeZone`; for an all-day event, dates with an inclusive `end`.
  start: eventTimeSchema,
  end: eventTimeSchema,
  timeZone: z.string(),
  location: optionalTextSchema,
  notes: optionalTextSchema,
};

// An argument of the calendar service's createEvent.
const writtenEventSchema = z.object({
  ...eventContentShape,
  reminderMinutes: z.int().nullable(),
  recurrence: z
    .object({
      frequency: z.enum(['DAILY', 'WEEKLY']),
      interval: z.int(),
      untilDate: dateSchema.nullable(),
    })
    .nullable(),
});

const deviceEventSchema = z.object({
  calendarId: z.string(),
  // Null while the result of the createEvent call is unknown; the draft then has a `pendingStep`.
  deviceEventId: z.string().nullable(),
  // Set where a series was written as one device event an occurrence.
  occurrenceDate: dateSchema.nullable(),
  // Index into the draft's `writtenEvents`; the occurrences of a series share one entry.
  writtenEventIndex: z.int().default(0),
});

// Calendar calls that were started and may not all have taken effect. It outlives a killed process.
const pendingStepSchema = z.object({
  deletedEventIds: z.array(z.string()),
  // Events with the title and start of a created one that the calendar held before the calls.
  preexistingEventIds: z.array(z.string()),
});

export const draftSchema = z.object({
  id: z.string(),
  captureId: z.string(),
  uid: z.string(),
  sequence: z.int().default(0),
  ...eventContentShape,
  repeatRule: optionalTextSchema,
  // Sorted rule dates without an occurrence: `skippedDates`, term breaks and omitted weeks.
  excludedDates: z.array(dateSchema).default([]),
  skippedDates: z.array(dateSchema).default([]),
  followsTermStart: z.boolean().default(false),
  followsTermEnd: z.boolean().default(false),
  followsTermBreaks: z.boolean().default(false),
  hasOwnTimeZone: z.boolean().default(false),
  weekNumbers: z.array(z.int()).default([]),
  slotCodes: z.array(z.string()).default([]),
  // Null without `slotCodes`. While it is `unknown`, `allDay` is only a placeholder.
  slotStatus: z.enum(['unknown', 'timed', 'not_working']).nullable().default(null),
  warnings: z.array(z.string()).default([]),
  confidence: z.enum(['high', 'low']).default('high'),
  selected: z.boolean().default(true),
  state: z.enum(['draft', 'saved', 'exported']).default('draft'),
  deviceEvents: z.array(deviceEventSchema).default([]),
  writtenEvents: z.array(writtenEventSchema).default([]),
  pendingStep: pendingStepSchema.nullable().default(null),
  isChangedSinceSave: z.boolean().default(false),
  isManual: z.boolean().default(false),
  editedFields: z
    .array(z.enum(['title', 'date', 'time', 'timeZone', 'repeat', 'location', 'notes']))
    .default([]),
  // The event that the draft was built from; null for a manual draft.
  extractedEvent: extractedEventSchema.nullable().default(null),
});

export const captureSchema = z.object({
  id: z.string(),
  createdAt: z.iso.datetime(),
  captureDate: dateSchema,
  title: optionalTextSchema,
  sourceKind: sourceKindSchema,
  // File name relative to the sources directory for an image or a PDF; the URL for a link.
  sourceUri: optionalTextSchema,
  sourceText: optionalTextSchema,
  // True if `sourceText` is only the start of a longer page or text.
  isSourceTruncated: z.boolean().default(false),
  pageCount: z.int().nullable().default(null),
  sharedItemId: optionalTextSchema,
  status: z.enum(['pending', 'extracting', 'ready', 'failed', 'done']).default('pending'),
  errorCode: optionalTextSchema,
  modelUsed: optionalTextSchema,
  timeZone: z.string(),
  term: termSchema.nullable().default(null),
  slotTimes: slotTimesSchema.default({}),
  reminderMinutes: z.int().nullable().default(null),
  participantName: optionalTextSchema,
  participantNames: z.array(z.string()).default([]),
  coveredDateRange: dateRangeSchema.nullable().default(null),
  droppedEventCount: z.int().default(0),
  isTruncated: z.boolean().default(false),
  // Events of the last applied response; null before the first successful extraction.
  extractedEvents: z.array(extractedEventSchema).nullable().default(null),
  drafts: z.array(draftSchema).default([]),
});

export const sharedItemSchema = z.object({
  id: z.string(),
  receivedAt: z.iso.datetime(),
  kind: sourceKindSchema,
  // File name relative to the sources directory. `fileName` is the name shown to the user.
  fileUri: optionalTextSchema,
  fileName: optionalTextSchema,
  pageCount: z.int().nullable().default(null),
  text: optionalTextSchema,
  url: optionalTextSchema,
  sourceApp: optionalTextSchema,
  contentHash: z.string(),
  state: z.enum(['pending', 'imported', 'deleted']).default('pending'),
});

export const settingsSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']).default('system'),
  defaultCalendarId: optionalTextSchema,
  defaultDurationMin: z
    .int()
    .min(MIN_DEFAULT_DURATION_MINUTES)
    .max(MAX_DEFAULT_DURATION_MINUTES)
    .default(60),
  // Null follows the device language.
  guideLanguage: z.enum(['en', 'zh']).nullable().default(null),
  analyticsOn: z.boolean().default(true),
  // The last values that the user confirmed. They only prefill a new capture.
  term: termSchema.nullable().default(null),
  slotTimes: slotTimesSchema.default({}),
  participantName: optionalTextSchema,
});
