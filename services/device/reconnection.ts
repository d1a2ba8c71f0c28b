import { addNetworkStateListener } from 'expo-network';

export function onReconnect(listener: () => void): () => void {
  let wasOnline = false;
  // Android reports every change of signal strength too.
  const subscription = addNetworkStateListener(({ isInternetReachable = false }) => {
    if (isInternetReachable && !wasOnline) listener();
    wasOnline = isInternetReachable;
  });
  return () => subscription.remove();
}
