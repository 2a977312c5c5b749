import type { ReactNode } from 'react';
import { InfoCard } from '../feedback/InfoCard';
import { words } from '../text/words';

/** Stands in for the questions of a topic that this release cannot deal. */
export function UpdateNeeded(): ReactNode {
  return <InfoCard icon="refresh" text={words('updateNeeded')} />;
}
