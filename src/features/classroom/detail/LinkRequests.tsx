import { useState, type ReactNode } from 'react';
import { byNickname, plainRequests } from '@/core';
import { callAsAdult, useAdultLive } from '@/services/accounts';
import { classWatches, type LinkRequest, type Pupil } from '@/services/server';
import { InfoCard, PillButton, useAction } from '@/ui';
import { t } from '../strings';

const answer = ({ id }: LinkRequest, approve: boolean): Promise<null> =>
  callAsAdult('answerLink', { linkId: id, approve });

const whoAsks = (request: LinkRequest): { parent: string; name: string } => ({
  parent: request.parentName || t('request.someone'),
  name: request.nickname,
});

/** Parents who are waiting for the teacher's approval to follow a pupil. */
export function LinkRequests({ classId, pupils }: { classId: string; pupils: Pupil[] }): ReactNode {
  const requests = useAdultLive(classId, classWatches(classId).requests).value ?? [];
  const [singly, setSingly] = useState(false);
  const approving = useAction();
  const plain = singly ? [] : byNickname(plainRequests(requests, pupils));
  // The card stays to the end of its work, and to say what went wrong.
  const together = plain.length > 1 || approving.busy || approving.failure ? plain : [];

  async function approveAll(): Promise<void> {
    const answers = together.map((request) => answer(request, true));
    await Promise.allSettled(answers);
    await Promise.all(answers);
  }

  return (
    <>
      {together.length > 0 && (
        <InfoCard
          hue="gold"
          icon="link"
          text={t('request.several', { count: together.length })}
          items={together.map((request) => t('request.pair', whoAsks(request)))}
          problem={approving.problem}
        >
          <PillButton
            hue="green"
            label={t('request.approveAll')}
            busy={approving.busy}
            onPress={() => approving.run(approveAll)}
          />
          <PillButton hue="white" label={t('request.singly')} onPress={() => setSingly(true)} />
        </InfoCard>
      )}
      {requests
        .filter((request) => !together.includes(request))
        .map((request) => (
          <PendingRequest key={request.id} request={request} />
        ))}
    </>
  );
}

function PendingRequest({ request }: { request: LinkRequest }): ReactNode {
  const [approving, declining] = [useAction(), useAction()];
  const asks = t('request.text', whoAsks(request));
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
        onPress={() => approving.run(() => answer(request, true))}
      />
      <PillButton
        hue="white"
        label={t('request.decline')}
        busy={declining.busy}
        onPress={() => declining.run(() => answer(request, false))}
      />
    </InfoCard>
  );
}
