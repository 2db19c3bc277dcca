import { AppError } from '../errors';

/** Shows the system's prompt only if it has never been answered. Resolves to the status. */
export async function requestPermissionOnce(calendar) {
  const status = await calendar.getPermissionStatus();
  return status === 'undetermined' ? calendar.requestPermission() : status;
}

export async function assertPermissionGranted(calendar) {
  const status = await requestPermissionOnce(calendar);
  if (status !== 'granted') {
    throw new AppError('calendar_permission_denied', `Calendar permission status=${status}`);
  }
}

/** Resolves to `{ permissionStatus, calendars }` without prompting. */
export async function readCalendarAccess(calendar) {
  const permissionStatus = await calendar.getPermissionStatus();
  const calendars = permissionStatus === 'granted' ? await calendar.listWritableCalendars() : [];
  return { permissionStatus, calendars };
}

/** Returns the first existing one of `preferredIds`, else the system's default, any, or null. */
export function findPreferredCalendar(calendars, preferredIds) {
  const candidates = [
    ...preferredIds.map((preferredId) => calendars.find(({ id }) => id === preferredId)),
    calendars.find(({ isSystemDefault }) => isSystemDefault),
    ...calendars,
  ];
  return candidates.find(Boolean) ?? null;
}
