import NetInfo from '@react-native-community/netinfo';
import { API_URL } from './api/client';

/** Calls back whenever the device joins or leaves a network, and returns a way to stop. */
export function watchConnection(onChange: (connected: boolean) => void): () => void {
  // NetInfo would otherwise probe a Google address. Sync itself shows if the server answers.
  NetInfo.configure({ reachabilityUrl: `${API_URL}/health`, reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
