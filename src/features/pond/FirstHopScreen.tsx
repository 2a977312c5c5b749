import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  factText,
  LEVELS,
  skillById,
  skillsAt,
  stretchName,
  type Level,
  type SkillId,
} from '@/core';
import { useStart } from '@/features/practice';
import type { Player } from '@/services/players';
import {
  Column,
  Friend,
  Frog,
  PondScenery,
  radius,
  Screen,
  space,
  surfaces,
  Tappable,
  Tiles,
  TitleBar,
  Txt,
  Row,
  useViewport,
} from '@/ui';
import { hopFrom } from './hopFrom';
import { t } from './strings';

/** The skill whose sample question stands for each stretch. */
const TYPICAL: Record<Level, SkillId> = {
  1: 'add-to-5',
  2: 'sub-past-10',
  3: 'times-5',
  4: 'times-8',
  5: 'times-teens',
  6: 'sub-big-regroup',
};

interface Props {
  player: Player;
  onStarted: () => void;
  onBack: () => void;
}

/** Asked before the first hop. One tap on a picture chooses a stretch and starts the hop. */
export function FirstHopScreen({ player, onStarted, onBack }: Props): ReactNode {
  const { tablet, sideways, low, height } = useViewport();
  const { start, question } = useStart(player, onStarted);
  const roomy = height >= 700;
  const friendSize = tablet ? 116 : roomy || (low && height >= 380) ? 72 : 44;
  return (
    <Screen header={<TitleBar title={t('start.title')} onBack={onBack} />}>
      {!low && (
        <Row center gap="gap">
          <Frog mood="thinking" size={tablet ? 96 : roomy ? 72 : 40} />
          <Txt look={tablet ? 'title' : roomy ? 'body' : 'small'} soft>
            {t('start.hint')}
          </Txt>
        </Row>
      )}
      <Tiles columns={sideways ? 3 : 2} gap={tablet ? 'md' : 'sm'} style={styles.grow}>
        {LEVELS.map((level) => {
          const [sum, name] = [factText(skillById(TYPICAL[level]).sample), stretchName(level)];
          return (
            <Tappable
              key={level}
              aria-label={`${sum}, ${name}`}
              onPress={() => start(() => hopFrom(player.id, skillsAt(level)[0]!.id))}
              style={[surfaces.card, styles.tile]}
            >
              <Column style={[styles.scene, { minHeight: friendSize + space.xs }]}>
                <PondScenery level={level} horizon="62%" zoom={friendSize / 130} />
                <Friend level={level} size={friendSize} />
              </Column>
              <Txt look={tablet ? 'figure' : 'name'} center maxFontSizeMultiplier={1.15}>
                {sum}
              </Txt>
              <Txt look={tablet ? 'body' : 'fine'} soft center>
                {name}
              </Txt>
            </Tappable>
          );
        })}
      </Tiles>
      {question}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  tile: { flexGrow: 1, padding: space.sm },
  scene: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.xs,
    borderRadius: radius.md,
    overflow: 'hidden',
  },
});
