import type { ReactNode } from 'react';
import {
  accuracyPercent,
  BAND_FLOORS,
  currentSkill,
  fixedAmong,
  hopWeek,
  isSkillId,
  lengthToBeatRecord,
  topicLabel,
  topicOf,
  trickyFacts,
  type Game,
} from '@/core';
import { players, type Outcome, type Player } from '@/services/players';
import { Button, Card, MenuRow, Picture, Row, useToday, useViewport, WeekRow, words } from '@/ui';
import { startAgain, startPractice, startReplay } from '../start';
import { t } from '../strings';
import { FrogAmongLilies } from './FrogAmongLilies';
import { ResultsLayout } from './ResultsLayout';
import { ScoreCard } from './ScoreCard';

interface Props {
  player: Player;
  outcome: Outcome;
  onStarted: () => void;
  onHome: () => void;
  onNextPlayer: () => void;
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

function wordsFor(
  player: Player,
  { game, questions }: Outcome,
): { headline: string; subject: string } {
  const name = player.profile.nickname;
  const headline = t(`results.${toneOf(game)}`, { name });
  if (game.format === 'hop') return { headline, subject: t('results.hop') };
  if (game.format !== 'review') return { headline, subject: game.taskTitle ?? topicLabel(game) };

  const { recall } = player.ledger.summary;
  const tally = fixedAmong(recall, questions);
  const left = t('results.trickyLeft', { count: trickyFacts(recall).length });
  return tally.fixed === 0
    ? { headline, subject: left }
    : { headline: t('results.fixed', tally), subject: `${name} · ${left}` };
}

export function ResultsScreen({
  player,
  outcome,
  onStarted,
  onHome,
  onNextPlayer,
}: Props): ReactNode {
  const { tight } = useViewport();
  const today = useToday();
  const { game, record, known, timer } = outcome;
  const { summary } = player.ledger;
  const hop = game.format === 'hop';
  const missed = game.answers.filter(({ correct }) => !correct);
  // After a replay, Play again is what fixes the rest.
  const fixable = game.format !== 'review' && trickyFacts(summary.recall, missed).length > 0;
  const shared = players.getState().length > 1;
  const longer = record ? null : lengthToBeatRecord(game, summary.bestStreak);

  const starting = (start: () => void) => (): void => {
    start();
    onStarted();
  };
  const nextPlayer = shared && (
    <Button
      grow={!fixable}
      iconOnly={fixable}
      hue="white"
      icon="people"
      label={t('results.nextPlayer')}
      onPress={onNextPlayer}
    />
  );

  return (
    <ResultsLayout
      player={player}
      level={game.level}
      frogs={(size) => (
        <FrogAmongLilies mood={MOODS[toneOf(game)]} outfit={player.profile.outfitId} size={size} />
      )}
      triumph={record}
      known={known}
      focus={
        hop
          ? currentSkill(summary.recall, player.profile.startSkill).id
          : game.skills?.find(isSkillId)
      }
      more={
        <>
          {hop && (
            <Card>
              <WeekRow week={hopWeek(summary, today)} today={today} />
            </Card>
          )}
          {longer && (
            <MenuRow
              hue="gold"
              lead={<Picture name="fire" size={30} />}
              label={
                longer === 'free'
                  ? t('results.longerFree')
                  : t('results.longer', { length: longer })
              }
              detail={t('results.longerWhy', { best: summary.bestStreak })}
              onPress={starting(() =>
                startPractice(player.id, { ...topicOf(game), timer, length: longer }),
              )}
            />
          )}
        </>
      }
      actions={
        <>
          <Row>
            <Button
              grow
              icon="refresh"
              label={t('results.again')}
              onPress={starting(() => startAgain(player.id, outcome))}
            />
            {fixable && nextPlayer}
          </Row>
          <Row wrap>
            {fixable && (
              <Button
                grow
                hue="white"
                picture={tight ? undefined : 'puzzle'}
                label={t('results.fix')}
                onPress={starting(() => startReplay(player.id, missed))}
              />
            )}
            <Button
              grow
              hue="white"
              icon={tight && (fixable || shared) ? undefined : 'home'}
              label={words('home')}
              onPress={onHome}
            />
            {!fixable && nextPlayer}
          </Row>
        </>
      }
    >
      <ScoreCard {...wordsFor(player, outcome)} outcome={outcome} />
    </ResultsLayout>
  );
}
