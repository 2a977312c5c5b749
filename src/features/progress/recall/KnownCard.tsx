import type { ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import {
  currentSkill,
  factCount,
  knownCount,
  SKILLS,
  skillStars,
  stretchName,
  type Recall,
} from '@/core';
import {
  Captioned,
  Card,
  Column,
  Frog,
  Meter,
  PictureWell,
  Row,
  Stars,
  STRETCH_LOOKS,
  Txt,
  Well,
} from '@/ui';
import type { Learner } from './learner';
import { t } from './strings';

const WELL = 56;

export function FactsKnown({ recall, well }: { recall: Recall; well: number }): ReactNode {
  const [count, all] = [knownCount(recall), factCount()];
  return (
    <Row gap="gap">
      <PictureWell name="lily" hue="pink" size={well} />
      <Column grow gap="xs">
        <Txt testID="facts-known" look="name">
          {t('known', { count })}{' '}
          <Txt look="small" soft>
            {t('outOf', { count: all })}
          </Txt>
        </Txt>
        <Meter hue="green" label={t('known', { count })} value={count} most={all} />
      </Column>
    </Row>
  );
}

/** How many facts a pupil knows, and how far along the path they are. */
export function KnownCard({
  recall,
  learner,
  style,
  children,
}: {
  recall: Recall;
  learner: Learner;
  style?: ViewStyle;
  children?: ReactNode;
}): ReactNode {
  const skill = currentSkill(recall, learner.startSkill);
  return (
    <Card style={style}>
      <FactsKnown recall={recall} well={WELL} />
      <Captioned
        testID="place"
        picture={
          <Well hue={STRETCH_LOOKS[skill.level].hue} size={WELL}>
            <Frog size={WELL * 0.66} outfit={learner.outfitId} />
          </Well>
        }
        title={
          <Row wrap style={styles.skill}>
            <Txt look="strong">{skill.name}</Txt>
            <Stars count={skillStars(recall, skill.id)} size={20} />
          </Row>
        }
      >
        <Txt look="small" soft>
          {t('place', {
            stretch: stretchName(skill.level),
            place: SKILLS.indexOf(skill) + 1,
            pads: SKILLS.length,
          })}
        </Txt>
      </Captioned>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ skill: { justifyContent: 'space-between', rowGap: 0 } });
