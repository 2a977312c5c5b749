import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  focusOn,
  hopWeek,
  shownOperation,
  skillById,
  skillStars,
  stretchName,
  type HopAdvice,
  type Skill,
  type SkillId,
} from '@/core';
import { hopFrom } from '@/features/pond';
import { startHop } from '@/features/practice';
import { progressOf } from '@/services/players';
import {
  Button,
  Column,
  Friend,
  Frog,
  MenuRow,
  OperationWell,
  PictureWell,
  Row,
  Stars,
  STRETCH_LOOKS,
  Txt,
  useToday,
  useViewport,
  WeekRow,
  Well,
  words,
} from '@/ui';
import type { PlayActions } from './playActions';
import { t } from './strings';

interface Props extends PlayActions {
  skill: Skill;
  /** Today's hop is finished. */
  done: boolean;
  advice: HopAdvice | null;
  /** The card has no room for the pond, so the frog stands in for the sign. */
  withFrog: boolean;
}

/** The Daily hop, as Up next offers it. */
export function HopOffer({
  player,
  skill,
  done,
  advice,
  withFrog,
  onStarted,
  onFirstHop,
}: Props): ReactNode {
  const { tablet, tight, low, twoColumns } = useViewport();
  const today = useToday();
  const { startSkill, outfitId } = player.profile;
  const summary = progressOf(player);
  const size = tablet ? 72 : 52;
  const about = startSkill ? skill.name : t('hop.first');

  function hop(from?: SkillId): void {
    if (from) hopFrom(player.id, from);
    else startHop(player.id);
    onStarted();
  }

  function picture(): ReactNode {
    if (withFrog) {
      return (
        <Well hue={STRETCH_LOOKS[skill.level].hue} size={size}>
          <Frog mood={done ? 'cheering' : 'happy'} size={size * 0.7} outfit={outfitId} />
        </Well>
      );
    }
    if (done || !startSkill) return <PictureWell name="lily" hue="pink" size={size} />;
    return <OperationWell operation={shownOperation(focusOn([skill.id]))} size={size} />;
  }

  return (
    <>
      <Row gap={tight ? 'sm' : 'gap'} style={low && styles.tall}>
        {!(low && tight && twoColumns) && picture()}
        <Column grow gap="none">
          <Txt look={tight && done ? 'strong' : 'name'}>{t(done ? 'hop.done' : 'hop.title')}</Txt>
          <Row wrap gap="none" style={styles.apart}>
            <Txt look="small" soft>
              {done ? t('hop.another', { skill: about }) : about}
            </Txt>
            {startSkill && (
              <Stars count={skillStars(summary.recall, skill.id)} size={tablet ? 26 : 20} />
            )}
          </Row>
        </Column>
      </Row>
      <WeekRow week={hopWeek(summary, today)} today={today} />
      <Button icon="play" label={words('start')} onPress={startSkill ? () => hop() : onFirstHop} />
      {advice && <Advice {...advice} onTake={() => hop(advice.to)} />}
    </>
  );
}

function Advice({ kind, to, onTake }: HopAdvice & { onTake: () => void }): ReactNode {
  const { level } = skillById(to);
  return (
    <MenuRow
      hue={kind === 'back' ? 'blue' : 'gold'}
      lead={<Friend level={level} size={36} />}
      label={t(`hop.${kind}.title`)}
      detail={t(`hop.${kind}.why`, { stretch: stretchName(level) })}
      onPress={onTake}
    />
  );
}

const styles = StyleSheet.create({
  tall: { flexGrow: 1 },
  apart: { justifyContent: 'space-between' },
});
