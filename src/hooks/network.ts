import { onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { useSyncExternalStore } from 'react';

// `isConnected`, because a lab network may reach the relay without reaching the internet.
onlineManager.setEventListener((setOnline) => {
  let changed = false;
  const subscription = addNetworkStateListener(({ isConnected }) => {
    changed = true;
    setOnline(isConnected !== false);
  });
  getNetworkStateAsync().then(
    ({ isConnected }) => changed || setOnline(isConnected !== false),
    () => setOnline(true),
  );
  return () => subscription.remove();
});

export function isOnline(): boolean {
  return onlineManager.isOnline();
}

export function useOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, isOnline);
}
