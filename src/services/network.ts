import { addEventListener, configure } from '@react-native-community/netinfo';

export interface NetworkService {
  /** Reports the current state and each change, until the returned function is called. */
  watchConnection(onChange: (isOnline: boolean) => void): () => void;
}

// NetInfo's reachability probe would call a third party's server.
configure({ reachabilityShouldRun: () => false });

export const nativeNetwork: NetworkService = {
  watchConnection: (onChange) => addEventListener((state) => onChange(state.isConnected !== false)),
};
