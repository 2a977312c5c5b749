import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useAdultLive } from '@/services/accounts';
import { NoticeScreen, Waiting } from '@/ui';
import { t } from '../strings';
import { backFrom, leave, type RouteProps, type Routes } from './routes';

// A route carries ids, and what they name may have gone since the address was made.

type AnyRoute = RouteProps<keyof Routes>;

/** Drawn in place of a screen whose subject has gone. It leaves. */
export function Gone(): ReactNode {
  const navigation = useNavigation<AnyRoute['navigation']>();
  const inFront = useIsFocused();
  useEffect(() => {
    if (inFront) leave(navigation);
  }, [inFront, navigation]);
  return null;
}

/** For a screen that uses its subject up, so that only the moment of opening counts. */
export function OpensIf({ ready, children }: { ready: boolean; children: ReactNode }): ReactNode {
  const [opens] = useState(ready);
  return opens ? children : <Gone />;
}

const visited = new Set<string>();

/** For a screen that the browser's Forward must not bring back. */
export function OneVisit({ children }: { children: ReactNode }): ReactNode {
  const { key } = useRoute();
  useEffect(() => void visited.add(key), [key]);
  return <OpensIf ready={!visited.has(key)}>{children}</OpensIf>;
}

interface FetchedProps<Value> {
  watch: Parameters<typeof useAdultLive<Value | null>>[1];
  children: (value: Value) => ReactNode;
}

/** Opens a form on the first that the server says of its subject. */
export function Fetched<Value>({ watch, children }: FetchedProps<Value>): ReactNode {
  const navigation = useNavigation<AnyRoute['navigation']>();
  const { key, name } = useRoute<AnyRoute['route']>();
  const [first, setFirst] = useState<Value>();
  const live = useAdultLive(first ? null : key, watch);

  if (first) return children(first);
  if (live.value) setFirst(live.value);
  if (live.value === null || live.failure === 'denied') return <Gone />;
  return (
    <NoticeScreen title={t(`page.${name}`)} onBack={backFrom(navigation)}>
      <Waiting on={[live]} />
    </NoticeScreen>
  );
}
