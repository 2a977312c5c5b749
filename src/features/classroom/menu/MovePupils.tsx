import { useState, type ReactNode } from 'react';
import { MOST_CLASS_PUPILS, nicknameKey } from '@/core';
import { movePupils, useAdultLive } from '@/services/accounts';
import type { Pupil, SchoolClass } from '@/services/server';
import {
  Button,
  Choice,
  Column,
  DialogPage,
  namesText,
  Section,
  showToast,
  Txt,
  useAction,
  Waiting,
} from '@/ui';
import { PupilTicks } from './PupilTicks';
import { t } from './strings';

interface Props {
  classId: string;
  onClose: () => void;
}

function obstacleText(
  movers: Pupil[],
  target: SchoolClass | undefined,
  there: Pupil[],
): string | null {
  if (!target) return t('move.noClass');
  if (movers.length === 0) return t('ticks.nobody');
  const taken = there.map(({ nickname }) => nicknameKey(nickname));
  const clashing = movers.filter(({ nickname }) => taken.includes(nicknameKey(nickname)));
  if (clashing.length > 0)
    return t('move.clash', { name: target.name, names: namesText(clashing) });
  const room = MOST_CLASS_PUPILS - there.length;
  return movers.length > room ? t('move.full', { name: target.name, room }) : null;
}

export function MovePupils({ classId, onClose }: Props): ReactNode {
  const taught = useAdultLive(classId, (server) => server.watchTaught);
  const classes = useAdultLive(classId, (server) => server.watchClasses);
  const [chosenId, setChosenId] = useState<string>();
  const [ticked, setTicked] = useState<string[]>([]);
  const [tried, setTried] = useState(false);
  const action = useAction();

  const everyone = taught.value ?? [];
  const others = classes.value?.filter(({ id }) => id !== classId) ?? [];
  const targetId = others.length === 1 ? others[0]!.id : chosenId;
  const target = others.find(({ id }) => id === targetId);
  // From every class, so that after a lost reply the same move is sent again.
  const movers = everyone.filter(({ id }) => ticked.includes(id));
  const there = everyone.filter((pupil) => pupil.classId === targetId && !movers.includes(pupil));
  const obstacle = obstacleText(movers, target, there);
  const count = movers.length;

  async function move({ id, name }: SchoolClass): Promise<void> {
    await movePupils(
      movers.map((pupil) => pupil.id),
      id,
    );
    showToast(t('move.done', { count, name }));
    onClose();
  }

  function submit(): void {
    setTried(true);
    if (target && !obstacle) action.run(() => move(target));
  }

  if (!taught.value || others.length === 0) {
    return (
      <DialogPage title={t('move.title')} onClose={onClose}>
        {taught.value && classes.value ? (
          <Txt>{t('move.onlyClass')}</Txt>
        ) : (
          <Waiting on={[taught, classes]} />
        )}
      </DialogPage>
    );
  }
  return (
    <DialogPage
      title={t('move.title')}
      unsaved={ticked.length > 0}
      onClose={onClose}
      problem={(tried && obstacle) || action.problem}
      action={
        <Button
          icon="arrow-forward"
          label={t('move.submit', { count })}
          busy={action.busy}
          onPress={submit}
        />
      }
    >
      <Txt look="small" soft>
        {t('move.detail')}
      </Txt>
      <Section title={t('move.to')}>
        <Column gap="sm" role="radiogroup" aria-label={t('move.to')}>
          {others.map(({ id, name }) => (
            <Choice key={id} label={name} chosen={id === targetId} onChoose={() => setChosenId(id)}>
              <Txt look="strong" center>
                {name}
              </Txt>
            </Choice>
          ))}
        </Column>
      </Section>
      <Section title={t('move.who')}>
        <PupilTicks
          pupils={everyone.filter((pupil) => pupil.classId === classId)}
          ticked={ticked}
          onChange={setTicked}
        />
      </Section>
    </DialogPage>
  );
}
