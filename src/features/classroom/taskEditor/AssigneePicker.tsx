import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { byNickname, type TaskDraft } from '@/core';
import { useAdultLive } from '@/services/accounts';
import { Avatar, Choice, Problem, Section, space, Tiles, Txt, useViewport, Waiting } from '@/ui';
import { t } from '../strings';

interface Props {
  classId: string;
  assignees: TaskDraft['assignees'];
  problem?: string;
  onChange: (assignees: TaskDraft['assignees']) => void;
}

export function AssigneePicker({ classId, assignees, problem, onChange }: Props): ReactNode {
  const { tight } = useViewport();
  const roster = useAdultLive(classId, (server) => server.watchRoster(classId));
  const pupils = byNickname(roster.value ?? []);
  const everyone = assignees === 'all';
  const isChosen = (id: string): boolean => !everyone && assignees.includes(id);
  // Built from the roster, so that pupils who have left the class drop out of the list.
  const toggle = (toggled: string): void =>
    onChange(pupils.map(({ id }) => id).filter((id) => isChosen(id) !== (id === toggled)));

  return (
    <Section title={t('task.who')}>
      <Tiles columns={2} gap="sm" role="radiogroup" aria-label={t('task.who')}>
        <Choice label={t('task.all')} chosen={everyone} onChoose={() => onChange('all')}>
          <Txt look="strong" center>
            {t('task.all')}
          </Txt>
        </Choice>
        <Choice
          label={t('task.selected')}
          chosen={!everyone}
          onChoose={() => everyone && onChange([])}
        >
          <Txt look="strong" center>
            {t('task.selected')}
          </Txt>
        </Choice>
      </Tiles>
      <Problem text={problem} />
      {!everyone && !roster.value && <Waiting on={[roster]} />}
      {!everyone && roster.value?.length === 0 && (
        <Txt look="small" soft>
          {t('roster.none')}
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
