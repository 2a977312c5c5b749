import type { ReactNode } from 'react';
import { Screen, TitleBar } from '@/ui';

interface Props {
  title: string;
  onBack: () => void;
  children: ReactNode;
}

/** Stands in for a preview while there is nothing to print. */
export function PaperFrame({ title, onBack, children }: Props): ReactNode {
  return (
    <Screen column header={<TitleBar title={title} onBack={onBack} />}>
      {children}
    </Screen>
  );
}
