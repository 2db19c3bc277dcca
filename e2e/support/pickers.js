async function pickValue(app, fieldLabel, pickerLabel, value) {
  await app.pressButton(new RegExp(`^${fieldLabel}[,，]`));
  await app.page.getByLabel(pickerLabel).fill(value);
  await app.pressButton(app.t('common.done'));
}

/** `date` is `YYYY-MM-DD`. */
export function pickDate(app, fieldLabel, date) {
  return pickValue(app, fieldLabel, 'Date picker', date);
}

/** `time` is `HH:mm`. */
export function pickTime(app, fieldLabel, time) {
  return pickValue(app, fieldLabel, 'Time picker', time);
}

export async function pickSlotTimes(app, slotName, startTime, endTime) {
  await pickTime(app, `Start of ${slotName}`, startTime);
  await pickTime(app, `End of ${slotName}`, endTime);
}
