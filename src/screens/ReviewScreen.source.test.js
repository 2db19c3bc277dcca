import { fireEvent, screen } from '@testing-library/react-native';

import { buildEvent } from '../testing/domainFixtures';
import {
  enterText,
  flushUpdates,
  pressButton,
  renderApp,
  renderReview,
} from '../testing/renderApp';

function expandSource() {
  return pressButton(/^Source:/);
}

async function renderFileSource(buttonName, fileName) {
  const services = await renderApp();
  services.pickers.setNextFile({ name: fileName });
  await pressButton(buttonName);
  await expandSource();
  return services;
}

async function renderEditedCapture() {
  await renderReview({ events: [buildEvent()] });
  await pressButton(/^Maths/);
  await enterText('Title', 'Algebra');
  await pressButton('Save');
  await expandSource();
}

describe('Review source card', () => {
  it('shows the title and the totals while collapsed', async () => {
    const events = [
      buildEvent({ warnings: ['ambiguous_time'] }),
      buildEvent({ title: 'Art', warnings: ['year_inferred'] }),
    ];

    await renderReview({ title: 'Year 9', events });

    expect(screen.getByRole('button', { expanded: false })).toHaveAccessibleName(
      'Source: Year 9, 2 events · 1 to check',
    );
    expect(screen.queryByText('Spring timetable')).toBeNull();
  });

  it('shows the source text when expanded', async () => {
    await renderReview({ title: 'Year 9', events: [buildEvent()] });

    await expandSource();

    expect(screen.getByText('Spring timetable')).toBeOnTheScreen();
  });

  it('opens a link in the browser', async () => {
    const services = await renderApp();
    services.incomingShares.deliver([{ kind: 'link', url: 'https://example.org/agenda' }]);
    await flushUpdates();
    await pressButton(/^Import/);
    await expandSource();

    await pressButton(/^Open link/);

    expect(services.browser.openedUrls).toEqual(['https://example.org/agenda']);
  });

  it('opens a PDF through the share sheet', async () => {
    const services = await renderFileSource(/^PDF/, 'Exams.pdf');

    await pressButton('Open PDF, Exams.pdf');

    expect(services.sharing.sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]);
  });

  it('reports a missing PDF', async () => {
    const services = await renderFileSource(/^PDF/, 'Exams.pdf');
    await services.files.deleteAllFiles();

    await pressButton(/^Open PDF/);

    expect(screen.getByRole('alert')).toHaveTextContent(/no longer on this phone/);
  });

  it('opens an image full screen', async () => {
    await renderFileSource(/^Screenshot/, 'timetable.png');

    await pressButton('View full screen');

    expect(screen.getByLabelText('Original image')).toHaveProp('source', [
      { uri: 'file:///sources/source-1.jpg' },
    ]);
  });

  it('reports a missing image in place of its preview', async () => {
    await renderFileSource(/^Screenshot/, 'timetable.png');

    fireEvent(screen.getByLabelText('Original image'), 'error', { nativeEvent: {} });

    expect(screen.getByText(/no longer on this phone/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'View full screen' })).toBeNull();
  });
});

describe('Extract again', () => {
  it('replaces unedited events without asking', async () => {
    const services = await renderReview({ events: [buildEvent()] });
    services.extractor.setResponse({ events: [buildEvent({ title: 'Art' })] });
    await expandSource();

    await pressButton('Extract again');

    expect(screen.getByRole('checkbox')).toHaveAccessibleName(/^Art/);
  });

  it('keeps an edit when the user cancels', async () => {
    await renderEditedCapture();

    await pressButton('Extract again');
    await pressButton('Cancel');

    expect(screen.getByRole('checkbox')).toHaveAccessibleName(/^Algebra/);
  });

  it('replaces an edit when the user confirms', async () => {
    await renderEditedCapture();

    await pressButton('Extract again');
    await pressButton('Replace edits');

    expect(screen.getByRole('checkbox')).toHaveAccessibleName(/^Maths/);
  });
});

describe('Delete capture', () => {
  it.each([
    ['Delete', 'No captures yet'],
    ['Cancel', 'Review'],
  ])('on %s shows the heading "%s"', async (answer, expectedHeading) => {
    await renderReview({ events: [buildEvent()] });
    await expandSource();

    await pressButton('Delete capture');
    await pressButton(answer);

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });
});
