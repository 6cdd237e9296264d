import NetInfo from '@react-native-community/netinfo';
import { API_URL } from './api-address';

// Left alone, the library would test the connection against a Google address.
NetInfo.configure({
  reachabilityUrl: `${API_URL}/health`,
  reachabilityTest: async response => response.status === 200,
  useNativeReachability: false,
});

export const watchConnection = (onChange: (online: boolean) => void) =>
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    onChange(isConnected !== false && isInternetReachable !== false),
  );
