import { useStore } from '../context/StoreContext';
import { useReportedMutation } from './useErrorReporting';

/** Returns a stable `updateSettings(changes)`. */
export function useUpdateSettings() {
  const store = useStore();
  const { mutate } = useReportedMutation((changes) => store.settings.updateSettings(changes));

  return mutate;
}
