import type { ReactNode } from 'react';
import { callAsAdult, useAdultLive } from '@/services/accounts';
import type { LinkRequest } from '@/services/server';
import { InfoCard, PillButton, useAction } from '@/ui';
import { t } from '../strings';

/** Parents who are waiting for the teacher's approval to follow a pupil. */
export function LinkRequests({ classId }: { classId: string }): ReactNode {
  const requests = useAdultLive(classId, (server) => server.watchPendingRequests(classId)).value;
  return requests?.map((request) => <PendingRequest key={request.id} request={request} />);
}

function PendingRequest({ request }: { request: LinkRequest }): ReactNode {
  const [approving, declining] = [useAction(), useAction()];
  const answer = (approve: boolean) => (): Promise<null> =>
    callAsAdult('answerLink', { linkId: request.id, approve });
  const parent = request.parentName || t('request.someone');
  const asks = t('request.text', { parent, name: request.nickname });
  return (
    <InfoCard
      hue="gold"
      icon="link"
      text={request.childName ? `${asks} ${t('request.merge', { home: request.childName })}` : asks}
      problem={
        approving.failure === 'hasGuardian'
          ? t('request.second', { name: request.nickname })
          : (approving.problem ?? declining.problem)
      }
    >
      <PillButton
        hue="green"
        icon="checkmark"
        label={t('request.approve')}
        busy={approving.busy}
        onPress={() => approving.run(answer(true))}
      />
      <PillButton
        hue="white"
        label={t('request.decline')}
        busy={declining.busy}
        onPress={() => declining.run(answer(false))}
      />
    </InfoCard>
  );
}
