import { useLocale } from '../context/LocaleContext';
import { useServices } from '../context/ServicesContext';
import { useStore } from '../context/StoreContext';
import { createCapture } from '../domain/captures';
import { useTrackEvent } from './useTrackEvent';

/** Returns `addCapture(sourceFields)`, which resolves to the stored, pending capture. */
export function useAddCapture() {
  const { createUuid } = useServices();
  const { timeZone } = useLocale();
  const store = useStore();
  const trackEvent = useTrackEvent();

  return async function addCapture(sourceFields) {
    const createdAt = new Date().toISOString();
    const capture = createCapture({ id: createUuid(), createdAt, timeZone, ...sourceFields });
    await store.captures.addRecord(capture);
    trackEvent('capture_created');
    return capture;
  };
}
