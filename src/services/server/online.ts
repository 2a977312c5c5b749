import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { create } from 'zustand';

export const useOnline = create<boolean>(() => true);

export function followNetwork(): void {
  const note = ({ isConnected }: NetworkState): void => useOnline.setState(isConnected !== false);
  addNetworkStateListener(note);
  void getNetworkStateAsync().then(note);
}
