import { useQuery } from '@tanstack/react-query';
import { createContext, useContext } from 'react';

import { DEFAULT_SETTINGS } from '../store/settingsRepository';
import { queryKeys } from './queryKeys';
import { useStore } from './StoreContext';

const SettingsContext = createContext(null);

/** Renders nothing until the settings are read, so that the first frame has the right theme. */
export function SettingsProvider({ children }) {
  const store = useStore();
  const query = useQuery({ queryKey: queryKeys.settings, queryFn: store.settings.getSettings });

  if (!query.isFetched) {
    return null;
  }
  // If storage cannot be read, the defaults let the screens render and report that error.
  return <SettingsContext value={query.data ?? DEFAULT_SETTINGS}>{children}</SettingsContext>;
}

export function useSettings() {
  return useContext(SettingsContext);
}
