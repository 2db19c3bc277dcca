import { useMutation } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import { useStore } from '../context/StoreContext';

/** Returns a stable `trackEvent(name)`. It sends nothing when switched off, and fails silently. */
export function useTrackEvent() {
  const { analytics } = useServices();
  const store = useStore();

  async function sendUsageEvent(name) {
    const { analyticsOn } = await store.settings.getSettings();
    if (analyticsOn) {
      const installId = await store.getInstallId();
      await analytics.sendEvent({ installId, name, ts: new Date().toISOString() });
    }
  }

  return useMutation({ mutationFn: sendUsageEvent }).mutate;
}
