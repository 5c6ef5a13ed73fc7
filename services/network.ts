import NetInfo from '@react-native-community/netinfo';

/** Reports whether the device has any network interface up. */
export function subscribeToNetwork(onChange: (hasNetwork: boolean) => void): () => void {
  // The default reachability check polls a Google host. Firestore's connection is our check.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener((state) => onChange(state.isConnected !== false));
}
