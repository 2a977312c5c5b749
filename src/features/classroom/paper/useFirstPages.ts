import { useMemo, useState } from 'react';

const FIRST_PAGES = 3;

/** A class's preview opens on its first few pupils. The function gives it the rest. */
export function useFirstPages<Item>(all: Item[] | undefined): [Item[] | undefined, () => void] {
  const [whole, setWhole] = useState(false);
  const wanted = useMemo(() => (whole ? all : all?.slice(0, FIRST_PAGES)), [all, whole]);
  return [wanted, () => setWhole(true)];
}
