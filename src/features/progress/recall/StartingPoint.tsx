import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { factText, LEVELS, skillById, SKILLS, skillsAt, stretchName, type SkillId } from '@/core';
import { players, type Player } from '@/services/players';
import {
  Avatar,
  Button,
  Choice,
  Column,
  Dialog,
  MenuRow,
  PillButton,
  Section,
  showToast,
  space,
  STRETCH_LOOKS,
  Tiles,
  Txt,
  useAction,
  useViewport,
  words,
} from '@/ui';
import type { Learner } from './learner';
import { t } from './strings';

interface Props {
  learner: Learner;
  save: (startSkill: SkillId) => Promise<unknown>;
}

/** Lets an adult say where on the path a child's Daily hop begins. */
export function StartingPointButton(props: Props): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <PillButton icon="flag" label={t('start.set')} onPress={() => setOpen(true)} />
      {open && <Chooser {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

/** The same for device-only profiles, which have no report. */
export function StartingPointRows({ everyone }: { everyone: readonly Player[] }): ReactNode {
  const [open, setOpen] = useState<Player | null>(null);
  const deviceOnly = everyone.filter(({ profile }) => !profile.enrolment);
  if (deviceOnly.length === 0) return null;
  return (
    <Section title={t('start.heading')}>
      {deviceOnly.map((player) => {
        const { nickname: name, avatarId, startSkill } = player.profile;
        return (
          <MenuRow
            key={player.id}
            lead={<Avatar id={avatarId} size={44} />}
            label={t('start.of', { name })}
            detail={startSkill ? skillById(startSkill).name : t('start.unset')}
            onPress={() => setOpen(player)}
          />
        );
      })}
      {open && (
        <Chooser
          learner={open.profile}
          save={async (startSkill) => players.choose(open.id, { startSkill })}
          onClose={() => setOpen(null)}
        />
      )}
    </Section>
  );
}

function Chooser({
  learner: { nickname: name, startSkill },
  save,
  onClose,
}: Props & { onClose: () => void }): ReactNode {
  const [chosen, setChosen] = useState(startSkill ? skillById(startSkill) : SKILLS[0]!);
  const action = useAction();

  async function submit(): Promise<void> {
    await save(chosen.id);
    showToast(t('start.saved', { name, skill: chosen.name }));
    onClose();
  }

  return (
    <Dialog
      title={t('start.title')}
      onClose={onClose}
      problem={action.problem}
      action={
        <Button label={words('save')} busy={action.busy} onPress={() => action.run(submit)} />
      }
    >
      <Txt look="small" soft>
        {t('start.detail', { name })}
      </Txt>
      <StartSkillPicker value={chosen.id} onChange={(id) => setChosen(skillById(id))} />
    </Dialog>
  );
}

export function StartSkillPicker({
  value,
  onChange,
}: {
  value: SkillId;
  onChange: (skill: SkillId) => void;
}): ReactNode {
  const { hugeText } = useViewport();
  const chosen = skillById(value);
  return (
    <>
      <Tiles
        columns={hugeText ? 2 : 3}
        gap="sm"
        role="radiogroup"
        aria-label={words('levelHeading')}
      >
        {LEVELS.map((level) => (
          <Choice
            key={level}
            label={`${words('level', { level })}, ${stretchName(level)}`}
            hue={STRETCH_LOOKS[level].hue}
            chosen={level === chosen.level}
            onChoose={() => onChange(skillsAt(level)[0]!.id)}
          >
            <Txt look="strong" center>
              {words('level', { level })}
            </Txt>
          </Choice>
        ))}
      </Tiles>
      <Section title={stretchName(chosen.level)}>
        <Column gap="sm" role="radiogroup" aria-label={stretchName(chosen.level)}>
          {skillsAt(chosen.level).map((skill) => (
            <Choice
              key={skill.id}
              label={skill.name}
              chosen={skill === chosen}
              onChoose={() => onChange(skill.id)}
              style={styles.skill}
            >
              <Txt look="strong">{skill.name}</Txt>
              <Txt look="small" soft>
                {factText(skill.sample)}
              </Txt>
            </Choice>
          ))}
        </Column>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  skill: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    paddingHorizontal: space.gap,
  },
});
