import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import { readCalendarAccess, requestPermissionOnce } from '../domain/calendar/access';

function buildQueryOptions(calendar) {
  return {
    queryKey: ['calendarAccess'],
    queryFn: () => readCalendarAccess(calendar),
    // Other apps change this data, so it is read again on every mount and return to the app.
    staleTime: 0,
  };
}

/** The query's `data` is `{ permissionStatus, calendars }`. It never prompts for permission. */
export function useCalendarAccessQuery() {
  const { calendar } = useServices();

  return useQuery(buildQueryOptions(calendar));
}

/** Returns `async requestAccess()`, which prompts if needed and then refreshes the query. */
export function useRequestCalendarAccess() {
  const { calendar } = useServices();
  const queryClient = useQueryClient();

  return async function requestAccess() {
    await requestPermissionOnce(calendar);
    await queryClient.query(buildQueryOptions(calendar));
  };
}
