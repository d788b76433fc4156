import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { useConfig, useServices } from '@/services/context';
import { type AppStore, createAppStore } from '@/store/createAppStore';

/** Returns null while storage is being read. A failed read goes to the nearest error boundary. */
export function useRehydratedStore(): AppStore | null {
  const config = useConfig();
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  const [store, setStore] = useState<AppStore | null>(null);

  useEffect(() => {
    createAppStore({ config, services }).then(setStore, showBoundary);
  }, [config, services, showBoundary]);

  return store;
}
