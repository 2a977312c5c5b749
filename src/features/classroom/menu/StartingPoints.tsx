import { useState, type ReactNode } from 'react';
import { skillById, SKILLS, type SkillId } from '@/core';
import { StartSkillPicker } from '@/features/progress';
import { callAsAdult, useAdultLive } from '@/services/accounts';
import { Button, DialogPage, Txt, useAction, useAnnouncement, Waiting, words } from '@/ui';
import { PupilTicks } from './PupilTicks';
import { t } from './strings';

/** Goes back to the pupils after each save, since a class starts in several groups. */
export function StartingPoints({
  classId,
  onClose,
}: {
  classId: string;
  onClose: () => void;
}): ReactNode {
  const roster = useAdultLive(classId, (server) => server.watchRoster(classId));
  const [ticked, setTicked] = useState<string[]>([]);
  const [tried, setTried] = useState(false);
  const [skill, setSkill] = useState<SkillId | null>(null);
  // The list shows a save to those who can see it.
  const [saved, setSaved] = useState<string>();
  useAnnouncement(saved);
  const action = useAction();
  const chosen = roster.value?.filter(({ id }) => ticked.includes(id)) ?? [];

  function next(): void {
    setTried(chosen.length === 0);
    if (chosen[0]) setSkill(chosen[0].startSkill ?? SKILLS[0]!.id);
  }

  async function save(startSkill: SkillId): Promise<void> {
    await callAsAdult('setStartSkill', { pupilIds: chosen.map(({ id }) => id), startSkill });
    setSaved(t('start.saved', { count: chosen.length, skill: skillById(startSkill).name }));
    setTicked([]);
    setSkill(null);
  }

  return skill ? (
    <DialogPage
      key="skill"
      title={t('start.next')}
      onClose={() => setSkill(null)}
      problem={action.problem}
      action={
        <Button
          label={words('save')}
          busy={action.busy}
          onPress={() => action.run(() => save(skill))}
        />
      }
    >
      <StartSkillPicker value={skill} onChange={setSkill} />
    </DialogPage>
  ) : (
    <DialogPage
      title={t('start.title')}
      unsaved={ticked.length > 0}
      onClose={onClose}
      problem={tried && chosen.length === 0 ? t('ticks.nobody') : null}
      action={<Button icon="flag" label={t('start.next')} onPress={next} />}
    >
      <Txt look="small" soft>
        {t('start.detail')}
      </Txt>
      {roster.value ? (
        <PupilTicks
          pupils={roster.value}
          ticked={ticked}
          detailOf={({ startSkill }) =>
            startSkill ? skillById(startSkill).name : t('start.unset')
          }
          onChange={setTicked}
        />
      ) : (
        <Waiting on={[roster]} />
      )}
    </DialogPage>
  );
}
