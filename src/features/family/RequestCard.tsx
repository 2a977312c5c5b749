import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { callAsAdult, completeLink } from '@/services/accounts';
import { usePlayer } from '@/services/players';
import type { LinkRequest } from '@/services/server';
import { InfoCard, PillButton, useAction, words } from '@/ui';
import { t } from './strings';

const HUES = { pending: 'blue', approved: 'green', declined: 'coral' } as const;

export function RequestCard({ request }: { request: LinkRequest }): ReactNode {
  const action = useAction();
  const { id: linkId, state, nickname: name, profileId } = request;
  const asker = usePlayer(profileId ?? undefined);
  const toMerge = state === 'approved' && !asker?.profile.enrolment ? asker : undefined;

  const finish = (): void =>
    action.run(() =>
      toMerge
        ? completeLink(request, toMerge)
        : callAsAdult('dismissLink', { linkId, profileId: asker?.id ?? null }),
    );
  const merge = useEffectEvent(finish);
  const merging = toMerge !== undefined;
  useEffect(() => {
    if (merging) merge();
  }, [merging]);

  if (request.dismissed && !merging) return null;
  const label = merging
    ? words('retry')
    : t(state === 'pending' ? 'link.withdraw' : 'link.dismiss');
  return (
    <InfoCard
      hue={HUES[state]}
      icon="link"
      text={t(`link.${state}`, { name })}
      problem={action.problem}
    >
      <PillButton hue="white" label={label} busy={action.busy} onPress={finish} />
    </InfoCard>
  );
}
