import { QueryClient } from '@tanstack/react-query';

// Requests run even while offline, so that they fail with `unreachable` instead of pausing and
// taking effect at a time the user no longer expects.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: false,
      refetchOnReconnect: true,
      refetchOnWindowFocus: false,
    },
    mutations: { networkMode: 'always' },
  },
});
