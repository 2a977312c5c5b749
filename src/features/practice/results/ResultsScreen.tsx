import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  accuracyPercent,
  BAND_FLOORS,
  FIRST_SETTINGS,
  lengthToBeatRecord,
  topicLabel,
  type Game,
} from '@/core';
import type { Outcome, Player } from '@/services/players';
import {
  BandTag,
  Button,
  Card,
  clockText,
  Column,
  MenuRow,
  Picture,
  Readout,
  Row,
  Txt,
  useViewport,
  words,
} from '@/ui';
import { startPractice, startReplay, startTask } from '../start';
import { t } from '../strings';
import { ResultsLayout } from './ResultsLayout';

interface Props {
  player: Player;
  outcome: Outcome;
  onStarted: () => void;
  onHome: () => void;
}

const MOODS = {
  perfect: 'cheering',
  high: 'cheering',
  medium: 'happy',
  low: 'waving',
  stopped: 'waving',
} as const;

function toneOf({ status, correct, answered }: Game): keyof typeof MOODS {
  const percent = accuracyPercent(correct, answered);
  if (status === 'abandoned') return 'stopped';
  if (percent === 100) return 'perfect';
  if (percent >= BAND_FLOORS.high) return 'high';
  return percent >= BAND_FLOORS.medium ? 'medium' : 'low';
}

export function ResultsScreen({
  player,
  outcome: { game, rewards },
  onStarted,
  onHome,
}: Props): ReactNode {
  const { tight, tablet, height } = useViewport();
  const { bestStreak } = player.ledger.summary;
  const { correct, answered, operation, level, taskId, taskTitle } = game;
  const settings = player.profile.lastSettings ?? { ...FIRST_SETTINGS, operation, level };
  const mistakes = game.answers.filter(({ correct }) => !correct);
  const longer = rewards.record ? null : lengthToBeatRecord(game, bestStreak);
  const timed = game.type === 'practice' && game.format === 'set' && settings.timer;
  const tone = toneOf(game);

  const starting = (start: () => void) => (): void => {
    start();
    onStarted();
  };
  const playAgain = starting(() => {
    if (taskId && taskTitle) startTask(player.id, { ...game, id: taskId, title: taskTitle });
    else if (game.format === 'review') startReplay(player.id, game.answers);
    else startPractice(player.id, settings);
  });

  return (
    <ResultsLayout
      mood={MOODS[tone]}
      headline={
        game.format === 'review' ? t('results.fixed', { correct, answered }) : t(`results.${tone}`)
      }
      rewards={rewards}
      actions={
        <>
          <Button icon="refresh" label={t('results.again')} onPress={playAgain} />
          <Row wrap>
            {mistakes.length > 0 && (
              <Button
                grow
                hue="white"
                picture={tight ? undefined : 'puzzle'}
                label={t('results.fix')}
                onPress={starting(() => startReplay(player.id, mistakes))}
              />
            )}
            <Button grow hue="white" icon="home" label={words('home')} onPress={onHome} />
          </Row>
        </>
      }
    >
      <Card center gap="xs">
        <Txt look="small" soft center>
          {taskTitle ?? topicLabel(game)}
        </Txt>
        <Txt testID="score" look="giant" zoom={tablet ? 1.4 : height < 700 ? 0.7 : 1}>
          {correct}/{answered}
        </Txt>
        <Row wrap style={styles.figures}>
          <Figure label={t('results.accuracy')}>
            <BandTag correct={correct} answered={answered} large />
          </Figure>
          <Figure label={t('results.longestStreak')}>
            <Picture name="fire" size={26} />
            <Txt testID="longest-streak" look="name">
              {game.longestStreak}
            </Txt>
          </Figure>
          {timed && (
            <Figure label={t('results.time')}>
              <Txt look="name">{clockText(Math.floor(game.durationMs / 1000))}</Txt>
            </Figure>
          )}
        </Row>
        {rewards.record && <Readout hue="gold" picture="star" text={t('game.record')} />}
      </Card>
      {longer && (
        <MenuRow
          hue="gold"
          lead={<Picture name="fire" size={30} />}
          label={
            longer === 'free' ? t('results.longerFree') : t('results.longer', { length: longer })
          }
          detail={t('results.longerWhy', { best: bestStreak })}
          onPress={starting(() => startPractice(player.id, { ...settings, length: longer }))}
        />
      )}
    </ResultsLayout>
  );
}

function Figure({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Column center gap="xs">
      <Txt look="small" soft>
        {label}
      </Txt>
      <Row gap="xs" style={styles.figure}>
        {children}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  figures: { alignSelf: 'stretch', justifyContent: 'space-evenly', marginBottom: 6 },
  figure: { minHeight: 34 },
});
