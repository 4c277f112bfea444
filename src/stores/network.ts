import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { create } from 'zustand';

/** Whether the phone has a connection. Only a request shows whether the server is behind it. */
export const useNetwork = create<{ isOnline: boolean }>(() => ({ isOnline: true }));

// Left on, NetInfo would keep probing a host that is not ours.
configure({ reachabilityShouldRun: () => false });
addEventListener(({ isConnected }) => useNetwork.setState({ isOnline: isConnected !== false }));

/** iOS does not report what changed while the app was suspended. */
export async function refreshNetwork(): Promise<void> {
  await refresh();
}
