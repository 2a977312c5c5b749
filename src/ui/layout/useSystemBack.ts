import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Takes over Android's Back for as long as the caller is mounted. */
export function useSystemBack(onBack: () => void): void {
  const back = useEffectEvent(onBack);
  useEffect(() => {
    const listening = BackHandler.addEventListener('hardwareBackPress', () => {
      back();
      return true;
    });
    return () => listening.remove();
  }, []);
}
