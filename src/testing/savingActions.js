import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { buildEvent } from './domainFixtures';
import { enterText, extractText, flushUpdates, pressButton, renderReview } from './renderApp';

export const THREE_EVENTS = [
  buildEvent({ title: 'Maths', date: '2027-01-11' }),
  buildEvent({ title: 'Art', date: '2027-01-12' }),
  buildEvent({ title: 'Music', date: '2027-01-13' }),
];

export function renderThreeEvents(services) {
  return renderReview({ events: THREE_EVENTS }, services);
}

export function openCalendarPicker() {
  return pressButton(/^(Add.* to Calendar|Update \d+ in Calendar|Add \d+ and update)/);
}

/** From Review, saves the selection to the preselected calendar. */
export async function saveSelection() {
  await openCalendarPicker();
  await pressButton(/^(Add|Update) \d+ (events?|and update \d+)$/);
}

export async function editLocation(title, location) {
  await pressButton(new RegExp(`^${title},`));
  await enterText('Location', location);
  await pressButton('Save');
}

/** From Review, opens Review on a new capture of `response`. */
export async function extractNextVersion(services, response) {
  await pressButton('Back');
  services.extractor.setResponse(response);
  await extractText();
}

export async function leaveAndReturnToApp() {
  const listeners = AppState.addEventListener.mock.calls
    .filter(([eventName]) => eventName === 'change')
    .map(([, listener]) => listener);
  for (const state of ['background', 'active']) {
    act(() => listeners.forEach((listener) => listener(state)));
  }
  await flushUpdates();
}

/** Holds the calendar's next deleteEvent call until the returned function is called. */
export function suspendNextDeletion({ calendar }) {
  let resolveSuspension;
  jest.spyOn(calendar, 'deleteEvent').mockImplementationOnce(
    () =>
      new Promise((resolve) => {
        resolveSuspension = resolve;
      }),
  );
  return async function resumeDeletion() {
    resolveSuspension();
    await flushUpdates();
  };
}

export function getToast() {
  return screen.getByRole('alert');
}

/** Lists one field of each event in the device calendar, in the order written. */
export function listDeviceValues(services, field = 'title') {
  return services.calendar.getEvents().map((event) => event[field]);
}

export function listUsageEventNames(services) {
  return services.analytics.sentEvents.map((event) => event.name);
}
