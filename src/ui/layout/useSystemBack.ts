import { createContext, use, useEffect, useEffectEvent } from 'react';

/** False inside a screen that is covered or locked, which shows no dialog and takes no Back. */
export const ScreenInUse = createContext(true);

const takers = new Set<() => void>();

/** Takes over Android's Back and the browser's, for as long as the caller is mounted and `wanted`. */
export function useSystemBack(onBack: () => void, wanted = true): void {
  const back = useEffectEvent(onBack);
  const taking = use(ScreenInUse) && wanted;
  useEffect(() => {
    if (!taking) return;
    const take = (): void => back();
    takers.add(take);
    return () => void takers.delete(take);
  }, [taking]);
}

/** Hands a press of Back to whoever took it over last. False if nobody has. */
export function offerSystemBack(): boolean {
  const take = [...takers].at(-1);
  take?.();
  return take !== undefined;
}
