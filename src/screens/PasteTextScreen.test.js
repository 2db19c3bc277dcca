import { screen } from '@testing-library/react-native';

import { enterText, pressButton, renderApp } from '../testing/renderApp';

async function renderPasteText() {
  const services = await renderApp();
  await pressButton(/^Paste text/);
  return services;
}

describe('Paste text', () => {
  it('disables Extract while the field is blank', async () => {
    await renderPasteText();

    await enterText('Schedule text', ' \n ');

    expect(screen.getByRole('button', { name: 'Extract' })).toBeDisabled();
  });

  it('fills the field from the clipboard', async () => {
    const services = await renderPasteText();
    services.clipboard.setText('Choir Friday 7pm');

    await pressButton('Paste');

    expect(screen.getByLabelText('Schedule text')).toHaveDisplayValue('Choir Friday 7pm');
  });

  it('appends the clipboard to typed text', async () => {
    const services = await renderPasteText();
    services.clipboard.setText('Choir Friday 7pm');
    await enterText('Schedule text', 'Yoga Monday 8am');

    await pressButton('Paste');

    expect(screen.getByLabelText('Schedule text')).toHaveProp(
      'value',
      'Yoga Monday 8am\nChoir Friday 7pm',
    );
  });

  it('reports an empty clipboard', async () => {
    await renderPasteText();

    await pressButton('Paste');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Nothing to paste/);
  });

  it('names the length and the limit of text over 20,000 characters', async () => {
    await renderPasteText();

    await enterText('Schedule text', 'a'.repeat(20_001));

    expect(screen.getByRole('alert')).toHaveTextContent(
      'This text has 20,001 characters. Shorten it to 20,000 or fewer.',
    );
  });

  it('accepts 20,000 characters that each take two UTF-16 code units', async () => {
    await renderPasteText();

    await enterText('Schedule text', '📚'.repeat(20_000));

    expect(screen.getByRole('button', { name: 'Extract' })).toBeEnabled();
  });

  it('keeps the text when the user declines to discard it', async () => {
    await renderPasteText();
    await enterText('Schedule text', 'Yoga Monday 8am');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Schedule text')).toHaveDisplayValue('Yoga Monday 8am');
  });

  it('returns to Home when the user discards the text', async () => {
    await renderPasteText();
    await enterText('Schedule text', 'Yoga Monday 8am');

    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.getByRole('heading', { name: 'Dateglean' })).toBeOnTheScreen();
  });

  it('stays open with the text and an error when storage is full', async () => {
    const services = await renderPasteText();
    await enterText('Schedule text', 'Yoga Monday 8am');
    services.storage.failNthWrite(1);

    await pressButton('Extract');

    expect(screen.getByRole('alert')).toHaveTextContent(/out of space/);
    expect(screen.getByLabelText('Schedule text')).toHaveDisplayValue('Yoga Monday 8am');
  });
});

describe('Paste text with a URL', () => {
  const PAGE_URL = 'https://example.org/programme';

  async function submitText(text, extractorMode = 'canned') {
    const services = await renderPasteText();
    services.extractor.setMode(extractorMode);
    await enterText('Schedule text', text);
    await pressButton('Extract');
    return services;
  }

  it.each([
    [` ${PAGE_URL}\n`, 'link'],
    [`Talk 9am ${PAGE_URL}`, 'text'],
  ])('extracts %j with kind=%s', async (text, kind) => {
    const services = await submitText(text);

    expect(services.extractor.requests).toMatchObject([{ kind }]);
  });

  it('says when the link cannot be loaded', async () => {
    await submitText(PAGE_URL, 'link_unavailable');

    expect(screen.getByRole('heading', { name: 'Couldn’t load link' })).toBeOnTheScreen();
  });

  it('keeps the text when the link cannot be loaded', async () => {
    await submitText(PAGE_URL, 'link_unavailable');

    await pressButton('Cancel');

    expect(screen.getByLabelText('Schedule text')).toHaveDisplayValue(PAGE_URL);
  });
});
