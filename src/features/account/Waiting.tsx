import type { ReactNode } from 'react';
import type { Live } from '@/services/backend';
import { Loading, Notice, PillButton, words } from '@/ui';
import { t } from './strings';
import { failureText } from './useAction';

/** Stands in for server data that has not come: loading, offline, or failed. */
export function Waiting({ on }: { on: Omit<Live<unknown>, 'value'>[] }): ReactNode {
  const failed = on.filter((live) => live.failure);
  const failure = failed[0]?.failure;
  if (!failure) return <Loading />;

  const offline = failure === 'offline';
  return (
    <Notice
      mood={offline ? 'asleep' : 'thinking'}
      title={t(offline ? 'offline' : 'failed')}
      detail={offline ? t('offlineDetail') : failureText(failure)}
    >
      <PillButton
        icon="refresh"
        label={words('retry')}
        onPress={() => failed.forEach((live) => live.retry())}
      />
    </Notice>
  );
}
