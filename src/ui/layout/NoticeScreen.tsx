import type { ReactNode } from 'react';
import { NoticeShore } from '../display/PondScene';
import { Screen } from './Screen';
import { TitleBar } from './TitleBar';

interface Props {
  title: string;
  onBack: () => void;
  children: ReactNode;
}

/** A screen that holds only an empty, loading, offline or error state. */
export function NoticeScreen({ title, onBack, children }: Props): ReactNode {
  return (
    <Screen backdrop={<NoticeShore />} header={<TitleBar title={title} onBack={onBack} />}>
      {children}
    </Screen>
  );
}
