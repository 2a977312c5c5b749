import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { logAs } from '@/services/errors';
import { takeNewRelease } from '../release';
import type { Routes } from './routes';

/**
 * A new release takes over just as a child comes back to the picker or to Home's Play tab. Nothing
 * is under way or typed there, and the same screen opens again with no PIN.
 */
export function useNewRelease(navigation: NavigationContainerRef<Routes>): void {
  useEffect(() => {
    function resting(): boolean {
      const route = navigation.getCurrentRoute();
      return route?.name === 'Home'
        ? (route.params.tab ?? 'play') === 'play'
        : route?.name === 'Picker';
    }

    let shown: string | undefined;
    return navigation.addListener('state', () => {
      const left = shown;
      shown = navigation.getCurrentRoute()?.key;
      if (shown !== left && resting()) takeNewRelease(resting).catch(logAs('taking a new release'));
    });
  }, [navigation]);
}
