import { screen } from '@testing-library/react-native';

import { zErrorCode } from '../api/generated/schemas';
import { en } from '../locales/en';
import { zh } from '../locales/zh';
import { buildEvent, buildPendingCapture } from '../testing/domainFixtures';
import { queryButton } from '../testing/formControls';
import { pressButton, renderReview } from '../testing/renderApp';
import {
  listButtonLabels,
  pickFile,
  queryHeading,
  readCaptures,
  renderWithCaptures,
} from '../testing/sourceActions';

const APP_ERROR_CODES = [
  'network_error',
  'request_timeout',
  'invalid_response',
  'source_missing',
  'storage_full',
];
const ERROR_CODES = [...zErrorCode.options, ...APP_ERROR_CODES];

async function renderFailure(errorCode) {
  const services = await renderWithCaptures([buildPendingCapture({ sourceText: 'Rota' })]);
  services.extractor.setMode(errorCode);
  await pressButton(/^Rota/);
  services.extractor.setMode('canned');
  return services;
}

describe.each([
  ['English', en],
  ['Chinese', zh],
])('%s error messages', (_, { errors }) => {
  it('cover every code of the API schema and of the app', () => {
    expect(Object.keys(errors)).toEqual(expect.arrayContaining(ERROR_CODES));
  });

  it('differ from one another', () => {
    const messages = [...ERROR_CODES, 'unexpected_error'].map((errorCode) => errors[errorCode]);

    expect(messages).toEqual([...new Set(messages)]);
  });
});

describe('a failed extraction', () => {
  it.each(ERROR_CODES)('stores %s and shows its message', async (errorCode) => {
    const services = await renderFailure(errorCode);

    expect(screen.getByText(en.errors[errorCode])).toBeOnTheScreen();
    expect(await readCaptures(services)).toMatchObject([{ status: 'failed', errorCode }]);
  });

  it.each([
    ['network_error', ['Retry', 'Back']],
    ['encrypted_pdf', ['Use a screenshot', 'Paste the text', 'Back', 'Retry']],
  ])('with %s offers %j', async (errorCode, expectedLabels) => {
    await renderFailure(errorCode);

    expect(listButtonLabels()).toEqual(expectedLabels);
  });

  it('reaches Review with Retry', async () => {
    await renderFailure('request_timeout');

    await pressButton('Retry');

    expect(queryHeading('Review')).toBeOnTheScreen();
  });

  it('reaches Review with a screenshot', async () => {
    const services = await renderFailure('model_refusal');

    await pickFile(services, 'Use a screenshot', { name: 'page.png' });

    expect(queryHeading('Review')).toBeOnTheScreen();
  });

  it('opens Paste text as another source', async () => {
    await renderFailure('model_refusal');

    await pressButton('Paste the text');

    expect(queryHeading('Paste text')).toBeOnTheScreen();
  });

  it('reports a missing source file without calling the extractor', async () => {
    const capture = buildPendingCapture({ title: 'Rota', sourceKind: 'pdf', sourceUri: 'a.pdf' });
    const services = await renderWithCaptures([capture]);

    await pressButton(/^Rota/);

    expect(screen.getByText(/^The original file is no longer on this phone/)).toBeOnTheScreen();
    expect(services.extractor.requests).toEqual([]);
  });

  it('reports full storage when the result cannot be written', async () => {
    const services = await renderWithCaptures([buildPendingCapture({ sourceText: 'Rota' })]);
    services.storage.failNthWrite(2);

    await pressButton(/^Rota/);

    expect(screen.getByText(/^Your phone is out of space/)).toBeOnTheScreen();
  });
});

describe('extracting again', () => {
  it.each([
    ['fails', 'network_error', 'Back'],
    ['is cancelled', 'delay', 'Cancel'],
  ])('changes nothing if it %s', async (_, extractorMode, exitButtonName) => {
    const services = await renderReview({ events: [buildEvent()] });
    const previousCaptures = await readCaptures(services);
    services.extractor.setMode(extractorMode);

    await pressButton(/^Source:/);
    await pressButton(/again$/);
    await pressButton(exitButtonName);

    expect(queryButton(/^Maths/)).toBeOnTheScreen();
    expect(await readCaptures(services)).toEqual(previousCaptures);
  });
});
