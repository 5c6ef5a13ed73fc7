import { create } from 'zustand';

interface ConnectionState {
  hasNetwork: boolean;
  isServerConnected: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  hasNetwork: true,
  isServerConnected: true,
}));

export function selectIsOnline(state: ConnectionState): boolean {
  return state.hasNetwork && state.isServerConnected;
}
