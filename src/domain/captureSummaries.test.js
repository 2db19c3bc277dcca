import { buildCapture, buildEvent } from '../testing/domainFixtures';
import { startExtraction } from './captures';
import { searchSummaries, summarizeCapture, summarizeCaptureForSearch } from './captureSummaries';

const CAPTURE = buildCapture(
  [buildEvent({ title: '高等数学', location: 'Room B2', notes: 'Bring goggles' })],
  { title: 'Spring timetable', sourceText: 'Issued by the registry' },
);

it('summarizes an unfinished second extraction by its previous result', () => {
  expect(summarizeCapture(startExtraction(CAPTURE))).toMatchObject({
    status: 'ready',
    hasResult: true,
  });
});

it.each([
  ['', 1],
  [' SPRING ', 1],
  ['数学', 1],
  ['ｂ２', 1],
  ['goggles', 1],
  ['registry', 1],
  ['b2 spring', 1],
  ['b2 autumn', 0],
  ['.*', 0],
])('searching for %j finds %i captures', (query, expectedCount) => {
  expect(searchSummaries([summarizeCaptureForSearch(CAPTURE)], query)).toHaveLength(expectedCount);
});
