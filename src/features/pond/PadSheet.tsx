import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  factsOf,
  factState,
  factText,
  focusOn,
  lastAnswers,
  METHOD_ANSWERS,
  shownOperation,
  skillStars,
  toNextStar,
  type Recall,
  type Skill,
  type SkillId,
} from '@/core';
import { SavedGameNotice, startSkill } from '@/features/practice';
import { progressOf, type Player } from '@/services/players';
import {
  Button,
  Card,
  Column,
  Dialog,
  FactChips,
  hues,
  Icon,
  OPERATION_HUES,
  OperationWell,
  palette,
  radius,
  Row,
  Section,
  Stars,
  StateLegend,
  Txt,
  useViewport,
} from '@/ui';
import { hopFrom } from './hopFrom';
import { t } from './strings';

interface Props {
  player: Player;
  skill: Skill;
  onStarted: () => void;
  onClose: () => void;
}

/** What one pad asks, how it is going, and two ways to play it. */
export function PadSheet({ player, skill, onStarted, onClose }: Props): ReactNode {
  const { low, hugeText } = useViewport();
  const { recall } = progressOf(player);
  const count = toNextStar(recall, skill.id);
  const Buttons = low ? Row : Column;
  const outlook = (
    <Txt look="small" soft>
      {count === null ? t('pad.full') : t(`pad.${skill.kind}`, { count })}
    </Txt>
  );

  function play(start: (playerId: string, skill: SkillId) => void): void {
    start(player.id, skill.id);
    onStarted();
  }

  return (
    <Dialog
      title={skill.name}
      onClose={onClose}
      footer={
        <>
          <SavedGameNotice player={player} />
          <Buttons gap="sm">
            <Button
              grow={low}
              icon="play"
              label={t('pad.practise')}
              onPress={() => play(startSkill)}
            />
            <Button grow={low} hue="white" label={t('pad.hop')} onPress={() => play(hopFrom)} />
          </Buttons>
        </>
      }
    >
      <Row gap="gap">
        <OperationWell operation={shownOperation(focusOn([skill.id]))} size={48} />
        <Column grow>{!hugeText && outlook}</Column>
        <Stars count={skillStars(recall, skill.id)} size={26} />
      </Row>
      {hugeText && outlook}
      {skill.kind === 'fact' ? (
        <>
          <FactChips facts={factsOf(skill.id)} stateOf={(fact) => factState(recall, fact)} />
          <StateLegend />
        </>
      ) : (
        <Method skill={skill} recall={recall} />
      )}
    </Dialog>
  );
}

function Method({ skill, recall }: { skill: Skill; recall: Recall }): ReactNode {
  const answers = lastAnswers(recall, skill.id);
  const score = { right: answers.filter(Boolean).length, answered: answers.length };
  return (
    <>
      <Card center gap="none" hue={OPERATION_HUES[shownOperation(focusOn([skill.id]))]}>
        <Txt look="small" soft>
          {t('pad.sample')}
        </Txt>
        <Txt look="figure">{factText(skill.sample)}</Txt>
      </Card>
      <Section
        title={t('pad.lastTen')}
        aside={answers.length > 0 ? t('pad.score', score) : t('pad.untried')}
      >
        <Row aria-hidden gap="xs">
          {Array.from({ length: METHOD_ANSWERS }, (_, place) => {
            const right = answers[place];
            return (
              <Column
                key={place}
                grow
                center
                style={[
                  styles.answer,
                  right !== undefined && (right ? styles.right : styles.missed),
                ]}
              >
                {right !== undefined && <Icon name={right ? 'checkmark' : 'close'} size={18} />}
              </Column>
            );
          })}
        </Row>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  answer: { aspectRatio: 1, borderRadius: radius.round, backgroundColor: palette.groove },
  right: { backgroundColor: hues.green.face },
  missed: { backgroundColor: hues.coral.face },
});
