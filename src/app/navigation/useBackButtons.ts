import type { NavigationAction } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { offerSystemBack } from '@/ui';

interface Removal {
  data: { action: NavigationAction };
  preventDefault(): void;
}

function beforeRemove({ data: { action }, preventDefault }: Removal): void {
  // An action that a screen sent names it as the source. The browser's have none.
  if (action.source || !offerSystemBack()) return;
  preventDefault();
  // React Navigation undoes the browser's step, except onto an entry from before a reload.
  if (action.payload && !('key' in action.payload)) history.forward();
}

/**
 * Offers Android's Back and the browser's to the screen in front, before either closes it.
 * Returns the navigator's `screenListeners`.
 */
export function useBackButtons(): { beforeRemove: typeof beforeRemove } {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const listening = BackHandler.addEventListener('hardwareBackPress', offerSystemBack);
    return () => listening.remove();
  }, []);
  return { beforeRemove };
}
