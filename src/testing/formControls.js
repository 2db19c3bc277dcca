import { fireEvent, screen } from '@testing-library/react-native';

import { PICKER_LABEL_BY_MODE } from '../../dev/fakes/FakeDateTimePicker';
import { buildEvent } from './domainFixtures';
import { enterText, flushUpdates, pressButton, renderReview } from './renderApp';

async function pickValue(fieldLabel, mode, value) {
  await pressButton(new RegExp(`^${fieldLabel},`));
  await enterText(PICKER_LABEL_BY_MODE[mode], value);
}

/** `date` is `YYYY-MM-DD`. */
export function pickDate(fieldLabel, date) {
  return pickValue(fieldLabel, 'date', date);
}

/** `time` is `HH:mm`. */
export function pickTime(fieldLabel, time) {
  return pickValue(fieldLabel, 'time', time);
}

// Testing Library's role query and toBeChecked do not support Android's switch, whose prop is `on`.
export function isSwitchOn(label) {
  const { value, on } = screen.getByLabelText(label).props;
  return value ?? on;
}

export async function setSwitch(label, isOn) {
  fireEvent(screen.getByLabelText(label), 'valueChange', isOn);
  await flushUpdates();
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

/** Opens Edit event on `event`, whose title starts with Maths. Returns the `services`. */
export async function renderEditEvent(event = buildEvent()) {
  const services = await renderReview({ events: [event] });
  await pressButton(/^Maths/);
  return services;
}
