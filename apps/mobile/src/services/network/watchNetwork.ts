import NetInfo from '@react-native-community/netinfo';

import { SERVER_URL } from './address';

/** Reports when the device gains or loses a network. It is only a hint: the socket decides what is online. */
export function watchNetwork(onChange: (connected: boolean) => void): () => void {
  // Left alone, NetInfo would probe an address of Google's.
  NetInfo.configure({ reachabilityUrl: `${SERVER_URL}/health`, reachabilityShouldRun: () => false });
  let last: boolean | null = null;
  return NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === null) return;
    if (last !== null && isConnected !== last) onChange(isConnected);
    last = isConnected;
  });
}
