import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/fakes/services';
import { createStore } from '../store/store';
import { flushUpdates, pressButton, renderApp } from './renderApp';

/** Launches the app with `captures` in storage, and returns its `services`. */
export async function renderWithCaptures(captures, services = createFakeServices()) {
  const store = createStore(services);
  await Promise.all(captures.map(store.captures.addRecord));
  return renderApp(services);
}

export async function readCaptures(services) {
  const { records } = await createStore(services).captures.listRecords();
  return records;
}

export async function readSharedItems(services) {
  const { items } = await createStore(services).sharedItems.listItems();
  return items;
}

/** Presses a button that opens a picker, and chooses `file` in it. */
export async function pickFile(services, buttonName, file) {
  services.pickers.setNextFile(file);
  await pressButton(buttonName);
}

/** Shares `items` with the running app. */
export async function shareItems(services, items) {
  await act(() => services.incomingShares.deliver(items));
  await flushUpdates();
}

/** Launches the app and shares `items`, which opens the Inbox. Returns the `services`. */
export async function renderInbox(items) {
  const services = await renderApp();
  await shareItems(services, items);
  return services;
}

/** Runs a row's Delete action as a screen reader does. */
export async function deleteRow(name) {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await flushUpdates();
}

export function listButtonLabels(name) {
  return screen.queryAllByRole('button', { name }).map(({ props }) => props.accessibilityLabel);
}

export function queryHeading(name) {
  return screen.queryByRole('heading', { name });
}
