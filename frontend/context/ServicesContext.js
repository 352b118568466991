import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useEffect } from 'react';
import { AppState } from 'react-native';

import { getAppRuntime } from '../services/appRuntime';

const RuntimeContext = createContext(null);

/** Provides the services that the entry point passed in, and the runtime that is built on them. */
export function ServicesProvider({ services, children }) {
  const runtime = getAppRuntime(services);

  useEffect(() => {
    const { connectivity } = runtime;
    const reportOnlineState = () => onlineManager.setOnline(!connectivity.isOffline());
    reportOnlineState();
    const unsubscribe = connectivity.subscribe(reportOnlineState);
    const stopMonitoring = connectivity.startMonitoring();

    // Android can recreate the activity in a running process, and sends "active" before this effect subscribes.
    focusManager.setFocused(AppState.currentState !== 'background');
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      focusManager.setFocused(appState === 'active');
      if (appState !== 'active') return;
      connectivity.checkConnection();
      runtime.services.pushService.checkConnection();
    });

    return () => {
      unsubscribe();
      stopMonitoring();
      appStateSubscription.remove();
    };
  }, [runtime]);

  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
}

export function useAppRuntime() {
  return useContext(RuntimeContext);
}

export function useServices() {
  return useAppRuntime().services;
}
