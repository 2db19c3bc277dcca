import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/fakes/services';
import { App } from '../App';

const CURRENT_TIME = new Date('2027-01-09T10:00:00Z');
// Long enough for queued storage operations and query notifications, and shorter than any timeout.
const FLUSH_DURATION_MS = 10;
// An update can start an effect that starts another update.
const FLUSH_ROUND_COUNT = 4;

beforeEach(() => {
  jest.useFakeTimers({ now: CURRENT_TIME });
});

/** Runs pending promises and zero-delay timers, and renders their results. */
export async function flushUpdates() {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(FLUSH_DURATION_MS));
  }
}

/** Launches the app on Saturday 2027-01-09 at 10:00 UTC, and returns its `services`. */
export async function renderApp(services = createFakeServices()) {
  render(<App services={services} />);
  await flushUpdates();
  return services;
}

export async function restartApp(services) {
  screen.unmount();
  await renderApp(services);
}

/** Presses the last match, which is the one in the topmost sheet or dialog. */
export async function pressControl(role, name) {
  const controls = await screen.findAllByRole(role, { name });
  fireEvent.press(controls.at(-1));
  await flushUpdates();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

/** From Home, submits `text`. With a working extractor the app ends on Review. */
export async function extractText(text = 'Spring timetable') {
  await pressButton(/^Paste text/);
  await enterText('Schedule text', text);
  await pressButton('Extract');
}

/** Launches the app and opens Review on `response`, whose omitted fields take defaults. */
export async function renderReview(response, services = createFakeServices()) {
  services.extractor.setResponse(response);
  await renderApp(services);
  await extractText();
  return services;
}
