import { createContext, type ReactNode } from 'react';
import { clamp } from '../layout/clamp';
import { useViewport } from '../layout/useViewport';
import { MOST_TEXT_GROWTH } from '../tokens';

export const TextGrowth = createContext(MOST_TEXT_GROWTH);

/** For what can't scroll away, such as a bar. Its text grows only as far as the device has room. */
export function Pinned({ children }: { children: ReactNode }): ReactNode {
  const { width, height } = useViewport();
  const most = clamp(1.15, Math.min(width, height) / 290, 1.6);
  return <TextGrowth value={most}>{children}</TextGrowth>;
}

/** For what scrolls inside something `Pinned`. */
export function Unpinned({ children }: { children: ReactNode }): ReactNode {
  return <TextGrowth value={MOST_TEXT_GROWTH}>{children}</TextGrowth>;
}
