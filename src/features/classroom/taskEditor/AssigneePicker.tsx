import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { byNickname, type TaskDraft } from '@/core';
import type { Live, Pupil } from '@/services/server';
import { Avatar, Choice, Problem, Section, space, Tiles, Txt, useViewport, Waiting } from '@/ui';
import { t } from './strings';

interface Props {
  roster: Live<Pupil[]>;
  assignees: TaskDraft['assignees'];
  problem?: string;
  onChange: (assignees: TaskDraft['assignees']) => void;
}

export function AssigneePicker({ roster, assignees, problem, onChange }: Props): ReactNode {
  const { tight } = useViewport();
  // What was ticked before "All pupils", to go back to.
  const [ticked, setTicked] = useState<string[]>([]);
  const pupils = byNickname(roster.value ?? []);
  const everyone = assignees === 'all';
  const isChosen = (id: string): boolean => !everyone && assignees.includes(id);
  // Built from the roster, so that pupils who have left the class drop out of the list.
  const toggle = (toggled: string): void =>
    onChange(pupils.map(({ id }) => id).filter((id) => isChosen(id) !== (id === toggled)));

  function chooseEveryone(): void {
    if (everyone) return;
    setTicked(assignees);
    onChange('all');
  }

  return (
    <Section title={t('who')}>
      <Tiles columns={2} gap="sm" role="radiogroup" aria-label={t('who')}>
        <Choice label={t('all')} chosen={everyone} onChoose={chooseEveryone}>
          <Txt look="strong" center>
            {t('all')}
          </Txt>
        </Choice>
        <Choice
          label={t('selected')}
          chosen={!everyone}
          onChoose={() => everyone && onChange(ticked)}
        >
          <Txt look="strong" center>
            {t('selected')}
          </Txt>
        </Choice>
      </Tiles>
      <Problem text={problem} />
      {!everyone && !roster.value && <Waiting on={[roster]} />}
      {!everyone && roster.value?.length === 0 && (
        <Txt look="small" soft>
          {t('noPupils')}
        </Txt>
      )}
      {!everyone && (
        <Tiles columns={tight ? 1 : 2} gap="sm">
          {pupils.map(({ id, nickname, avatarId }) => (
            <Choice
              key={id}
              role="checkbox"
              hue="blue"
              label={nickname}
              chosen={isChosen(id)}
              onChoose={() => toggle(id)}
              style={styles.pupil}
            >
              <Avatar id={avatarId} size={36} />
              <Txt look="strong" grow>
                {nickname}
              </Txt>
            </Choice>
          ))}
        </Tiles>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  pupil: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
});
