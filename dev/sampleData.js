import { createCapture } from '../src/domain/captures';
import { addDays, MINUTES_PER_DAY, MS_PER_MINUTE } from '../src/domain/dates';
import { applyExtraction } from '../src/domain/extraction';
import { createStore } from '../src/store/store';
import { SPRING_TIMETABLE } from './fakes/springTimetable';
import { drawTextPdf, drawTimetableImage } from './sampleFiles';

const SEEDED_KEY = 'isSampleDataSeeded';

const CHOIR_TEXT = `Choir rehearsals start on Tuesday 12 January.

Every Tuesday 19:00–21:00, St Anne's Hall
Spring concert: Saturday 20 March, 7.30pm`;

const WARD_SHIFTS = Array.from({ length: 16 }, (_, index) => ({
  date: addDays('2027-01-01', index * 2),
  location: 'Ward 7',
  ...(index % 2 === 0
    ? { title: 'Early shift', startTime: '07:00', endTime: '15:00' }
    : { title: 'Late shift', startTime: '14:00', endTime: '22:00' }),
}));

const DESIGN_WEEK_SESSIONS = ['Type', 'Colour', 'Motion', 'Sound', 'Print', 'Space'].flatMap(
  (topic, dayIndex) =>
    [
      { title: `${topic} keynote`, startTime: '09:30', endTime: '10:30', location: 'Main hall' },
      { title: `${topic} workshop`, startTime: '11:00', endTime: '13:00', location: 'Studio 2' },
      { title: `${topic} panel`, startTime: '14:00', endTime: '15:00', location: 'Main hall' },
      { title: 'Open studios', startTime: '16:00', endTime: '18:00', location: 'East wing' },
    ].map((session) => ({ ...session, date: addDays('2027-02-08', dayIndex) })),
);

const EXAM_PAGES = [
  'Linear Algebra exam, Monday 10 May 2027, 09:00-12:00, Sports Hall',
  'Statistics exam, Wednesday 12 May 2027, 14:00-16:00, Hall A',
  'Physics exam, Monday 17 May 2027, 09:00-11:30, Sports Hall',
];

function getPastTimestamp(ageInMinutes) {
  return new Date(Date.now() - ageInMinutes * MS_PER_MINUTE).toISOString();
}

function formatEventLines(events) {
  return events
    .map((event) => `${event.title}, ${event.date}, ${event.startTime}-${event.endTime}`)
    .join('\n');
}

async function storeTimetableImage(files) {
  const base64 = await drawTimetableImage(SPRING_TIMETABLE.events);
  return files.importImage(await files.writeCacheFile('sample.png', base64, 'base64'));
}

async function storePdf(files, pageTexts) {
  const base64 = await drawTextPdf(pageTexts);
  return files.importPdf(await files.writeCacheFile('sample.pdf', base64, 'base64'));
}

async function createCaptureSamples(files) {
  return [
    {
      createdAt: getPastTimestamp(5),
      sourceKind: 'image',
      sourceUri: await storeTimetableImage(files),
      response: SPRING_TIMETABLE,
      draftState: 'draft',
    },
    {
      createdAt: getPastTimestamp(MINUTES_PER_DAY),
      title: 'Ward 7 January.pdf',
      sourceKind: 'pdf',
      sourceUri: await storePdf(files, [formatEventLines(WARD_SHIFTS)]),
      pageCount: 1,
      response: { events: WARD_SHIFTS },
      draftState: 'exported',
    },
    {
      createdAt: getPastTimestamp(4 * MINUTES_PER_DAY),
      sourceKind: 'text',
      sourceText: CHOIR_TEXT,
    },
    {
      createdAt: getPastTimestamp(12 * MINUTES_PER_DAY),
      title: 'Design Week agenda',
      sourceKind: 'link',
      sourceUri: 'https://example.org/design-week',
      sourceText: formatEventLines(DESIGN_WEEK_SESSIONS),
      response: { events: DESIGN_WEEK_SESSIONS },
      draftState: 'exported',
    },
  ];
}

async function createSharedItemSamples(files) {
  return [
    {
      receivedAt: getPastTimestamp(2),
      kind: 'pdf',
      fileName: 'Exam dates.pdf',
      fileUri: await storePdf(files, EXAM_PAGES),
      pageCount: EXAM_PAGES.length,
    },
    {
      receivedAt: getPastTimestamp(75),
      kind: 'image',
      fileName: 'Screenshot.png',
      fileUri: await storeTimetableImage(files),
    },
    {
      receivedAt: getPastTimestamp(MINUTES_PER_DAY),
      kind: 'link',
      url: 'https://example.org/programme',
    },
  ];
}

function buildCapture({ response, draftState, ...fields }, { createUuid, locale }) {
  const { timeZone } = locale.getDeviceLocale();
  const pendingCapture = createCapture({ id: createUuid(), timeZone, ...fields });
  if (!response) {
    return pendingCapture;
  }
  const capture = applyExtraction(pendingCapture, response, { defaultDurationMin: 60, createUuid });
  return { ...capture, drafts: capture.drafts.map((draft) => ({ ...draft, state: draftState })) };
}

/** Adds sample captures and Inbox items, unless an earlier page load did. */
export async function seedSampleData(services) {
  const { storage, files, createUuid } = services;
  if (await storage.getItem(SEEDED_KEY)) {
    return;
  }
  const store = createStore(services);
  for (const sample of await createCaptureSamples(files)) {
    await store.captures.addRecord(buildCapture(sample, services));
  }
  for (const sample of await createSharedItemSamples(files)) {
    await store.sharedItems.addRecord({ id: createUuid(), contentHash: createUuid(), ...sample });
  }
  await storage.setItem(SEEDED_KEY, 'true');
}
