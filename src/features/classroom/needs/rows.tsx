import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  EMPTY_SUMMARY,
  focusOn,
  shownOperation,
  skillName,
  type Concern,
  type SkillId,
} from '@/core';
import { makeTailoredBooklet } from '@/features/worksheets';
import { callAsAdult } from '@/services/accounts';
import type { Pupil } from '@/services/server';
import {
  Avatar,
  Captioned,
  Column,
  Icon,
  namesText,
  OperationWell,
  PillButton,
  Problem,
  RoundButton,
  Row,
  size,
  space,
  Tappable,
  Txt,
  useAction,
  useViewport,
} from '@/ui';
import { t } from './strings';

interface GroupProps {
  skill: SkillId;
  pupils: Pupil[];
  onTask: () => void;
  onBooklet: (bookletId: string) => void;
}

export function GroupRow({ skill: id, pupils, onTask, onBooklet }: GroupProps): ReactNode {
  const { width, largeText } = useViewport();
  const skill = skillName(id);
  const oneLine = width >= 960 && !largeText;
  const bookletOn = t('stuck.bookletOn', { skill });
  const { busy, problem, run } = useAction();
  const booklet = {
    icon: 'print',
    busy,
    onPress: () => run(async () => onBooklet(await bookletFor(pupils, id))),
  } as const;
  const task = (
    <PillButton
      icon="add"
      label={t('stuck.task')}
      spoken={t('stuck.taskOn', { skill })}
      onPress={onTask}
    />
  );
  return (
    <Column testID="stuck-group" gap="sm" style={styles.group}>
      <Row>
        <Column grow>
          <Captioned
            picture={<OperationWell operation={shownOperation(focusOn([id]))} size={size.touch} />}
            title={<Txt look="strong">{skill}</Txt>}
          >
            <Txt look="small" soft>
              {namesText(pupils)}
            </Txt>
          </Captioned>
        </Column>
        {oneLine && <RoundButton hue="sand" label={bookletOn} {...booklet} />}
        {oneLine && task}
      </Row>
      {!oneLine && (
        <Row wrap>
          <View style={styles.share}>
            <PillButton label={t('stuck.booklet')} spoken={bookletOn} {...booklet} />
          </View>
          <View style={styles.share}>{task}</View>
        </Row>
      )}
      <Problem text={problem} />
    </Column>
  );
}

async function bookletFor(pupils: Pupil[], skill: SkillId): Promise<string> {
  const found = await callAsAdult('readSummaries', { pupilIds: pupils.map(({ id }) => id) });
  const summed = pupils.map((pupil) => ({ ...pupil, summary: found[pupil.id] ?? EMPTY_SUMMARY }));
  return makeTailoredBooklet(summed, skill);
}

const MOST_REASONS = 2;

function concernText(concern: Concern): string {
  const values = 'skill' in concern ? { skill: skillName(concern.skill) } : concern;
  return t(`word.${concern.kind}`, values);
}

interface WorryProps {
  pupil: Pupil;
  concerns: Concern[];
  onPress: () => void;
}

export function WorryRow({ pupil, concerns, onPress }: WorryProps): ReactNode {
  const reasons = concerns.slice(0, MOST_REASONS).map(concernText);
  return (
    <Tappable
      testID="worry"
      aria-label={[pupil.nickname, ...reasons].join(', ')}
      onPress={onPress}
      style={styles.worry}
    >
      <Avatar id={pupil.avatarId} size={44} />
      <Column grow gap="none">
        <Txt look="strong">{pupil.nickname}</Txt>
        <Txt look="small" soft>
          {reasons.join('\n')}
        </Txt>
      </Column>
      <Icon name="chevron-forward" size={20} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: space.xs },
  share: { flexGrow: 1 },
  worry: { flexDirection: 'row', alignItems: 'center', gap: space.gap, minHeight: size.touch },
});
