import { screen } from '@testing-library/react-native';

import { buildCapture, buildEvent, buildPendingCapture } from '../testing/domainFixtures';
import { enterText, pressButton } from '../testing/renderApp';
import { listButtonLabels, queryHeading, renderWithCaptures } from '../testing/sourceActions';

const CAPTURES = [
  buildCapture([buildEvent({ title: 'Swimming' })], {
    title: 'Club week',
    createdAt: '2027-01-02T12:00:00.000Z',
  }),
  buildCapture([buildEvent()], { title: 'School week' }),
];

async function searchCaptures(captures, searchText) {
  await renderWithCaptures(captures);
  await pressButton('Search');
  await enterText('Search captures', searchText);
}

describe('Search', () => {
  it('lists only the matching captures', async () => {
    await searchCaptures(CAPTURES, 'swim');

    expect(listButtonLabels(/week/)).toEqual(['Club week, 2 Jan, 1 event, To review']);
  });

  it('finds a capture that is older than several pages', async () => {
    const newerCaptures = Array.from({ length: 150 }, () => buildPendingCapture());

    await searchCaptures([...CAPTURES, ...newerCaptures], 'swim');

    expect(await screen.findByRole('button', { name: /^Club week/ })).toBeOnTheScreen();
  });

  it('says when nothing matches', async () => {
    await searchCaptures(CAPTURES, 'choir');

    expect(queryHeading('No matching captures')).toBeOnTheScreen();
  });

  it('opens a result in Review', async () => {
    await searchCaptures(CAPTURES, 'swim');

    await pressButton(/^Club week/);

    expect(queryHeading('Review')).toBeOnTheScreen();
  });
});
