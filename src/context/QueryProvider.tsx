import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { getFailureKind } from '../services/api/fixturesApi';
import { useDeviceState } from './AppContext';

const RECOVERY_INTERVAL_MS = 30_000;

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The HTTP client retries once itself.
        retry: false,
        // Without a connection a query must fail, not pause, so that screens show stored data.
        networkMode: 'always',
        refetchOnReconnect: true,
        refetchInterval: ({ state }) =>
          state.error !== null &&
          getFailureKind(state.error) !== 'notFound' &&
          RECOVERY_INTERVAL_MS,
      },
    },
  });
}

/** Refreshes the queries in use on foreground and on reconnection. */
export function QueryProvider({ children }: PropsWithChildren) {
  const [queryClient] = useState(createQueryClient);
  const isForeground = useDeviceState((device) => device.isForeground);
  const isConnected = useDeviceState((device) => device.isConnected);

  useEffect(() => focusManager.setFocused(isForeground), [isForeground]);
  useEffect(() => onlineManager.setOnline(isConnected), [isConnected]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
