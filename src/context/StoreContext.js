import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { createStore } from '../store/store';
import { queryKeys } from './queryKeys';
import { useServices } from './ServicesContext';

const StoreContext = createContext(null);

function createQueryClient() {
  // The data is on the device: it is available offline, and stale only after a write.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Keeps the query cache current, so that no caller of the store invalidates anything itself. */
function createCacheListeners(queryClient) {
  // A read that began before the write would otherwise finish later and count as current.
  async function invalidateList(queryKey) {
    await queryClient.cancelQueries({ queryKey });
    await queryClient.invalidateQueries({ queryKey });
  }

  return {
    onCaptureChange: (id, capture) => {
      queryClient.setQueryData([...queryKeys.capture, id], capture);
      invalidateList(queryKeys.captureList);
    },
    onSharedItemChange: () => invalidateList(queryKeys.sharedItems),
    onSettingsChange: (settings) => queryClient.setQueryData(queryKeys.settings, settings),
    onClear: () => {
      queryClient.removeQueries({ type: 'inactive' });
      queryClient.invalidateQueries();
    },
  };
}

function subscribeToAppFocus(setFocused) {
  const subscription = AppState.addEventListener('change', (state) => {
    setFocused(state === 'active');
  });
  return () => subscription.remove();
}

export function StoreProvider({ children }) {
  const services = useServices();
  const [queryClient] = useState(createQueryClient);
  const [store] = useState(() => createStore(services, createCacheListeners(queryClient)));

  useEffect(() => {
    onlineManager.setEventListener((setOnline) => services.connectivity.subscribe(setOnline));
    focusManager.setEventListener(subscribeToAppFocus);
  }, [services]);

  return (
    <QueryClientProvider client={queryClient}>
      <StoreContext value={store}>{children}</StoreContext>
    </QueryClientProvider>
  );
}

export function useStore() {
  return useContext(StoreContext);
}
