import { useDeferredValue, type ReactNode } from 'react';
import { useViewport } from './useViewport';

// What is in view paints first, and whatever has to be scrolled to follows at once.

/** True only while the caller is drawn for the first time. */
export function useFirstPaint(): boolean {
  return useDeferredValue(false, true);
}

/** For what a narrow screen has out of view when it opens. A wide one has room, and draws it at once. */
export function FurtherDown({ children }: { children: ReactNode }): ReactNode {
  const { wide } = useViewport();
  return useFirstPaint() && !wide ? null : children;
}

const HEADER_HEIGHT = 72;

interface ListRoom {
  columns?: number;
  /** The least height that the rest of a narrow screen takes. A wide one may put it beside the list. */
  taken?: number;
}

/** A long list, cut for its first paint to what could fit on the screen. */
export function useInViewFirst<Item>(
  items: readonly Item[],
  rowHeight: number,
  { columns = 1, taken = HEADER_HEIGHT }: ListRoom = {},
): readonly Item[] {
  const { height, wide } = useViewport();
  const room = height - (wide ? HEADER_HEIGHT : taken);
  const fitting = Math.max(1, Math.ceil(room / rowHeight)) * columns;
  // A list that fits is spared the second render.
  return useDeferredValue(false, items.length > fitting) ? items.slice(0, fitting) : items;
}

export function afterPaint(work: () => void): void {
  requestAnimationFrame(() => setTimeout(work));
}
