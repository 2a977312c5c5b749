import type { ReactNode } from 'react';
import type { FailureReason } from '@/services/errors';
import { PillButton } from '../controls/RoundButton';
import { Loading, EmptyState } from '../feedback/EmptyState';
import { words } from '../text/words';
import { t } from './strings';
import { failureText } from './useAction';

interface Pending {
  failure: FailureReason | null;
  retry: () => void;
}

/** Stands in for server data that has not come: loading, offline, or failed. */
export function Waiting({ on }: { on: Pending[] }): ReactNode {
  const failed = on.filter((live) => live.failure);
  const failure = failed[0]?.failure;
  if (!failure) return <Loading />;

  const offline = failure === 'offline';
  return (
    <EmptyState
      mood={offline ? 'asleep' : 'thinking'}
      title={t(offline ? 'offline' : 'failed')}
      detail={offline ? t('offlineDetail') : failureText(failure)}
    >
      <PillButton
        icon="refresh"
        label={words('retry')}
        onPress={() => failed.forEach((live) => live.retry())}
      />
    </EmptyState>
  );
}
