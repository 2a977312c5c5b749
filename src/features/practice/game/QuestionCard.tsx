import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { offersHelp, shownAnswer, shownQuestion, type Question } from '@/core';
import { preferences } from '@/services/settings';
import { speak } from '@/services/speech';
import {
  Column,
  hues,
  Icon,
  Motion,
  moves,
  OPERATION_HUES,
  palette,
  PillButton,
  radius,
  RoundButton,
  Row,
  size,
  space,
  Txt,
  useBox,
  type Hue,
  type IconName,
} from '@/ui';
import { t } from '../strings';
import { useVoice } from '../useVoice';
import { Counters } from './Counters';
import { spokenQuestion, spokenVerdict } from './spoken';
import { Sum } from './Sum';
import { useLoopAtOnce, type RunningLoop } from './useLoop';

const VERDICT_HEIGHT = 34;

export function QuestionCard({
  game,
  teaches,
}: {
  game: RunningLoop;
  teaches?: boolean;
}): ReactNode {
  const { store, send } = game;
  const loop = useLoopAtOnce(store);
  const [box, onLayout] = useBox();

  const question = shownQuestion(loop);
  const answer = shownAnswer(loop);
  const said = answer ? spokenVerdict(answer) : spokenQuestion(question);
  useVoice(game.playerId, loop.paused ? null : said, answer?.correct);

  const missed = answer?.correct === false;
  const hue = answer ? 'green' : OPERATION_HUES[question.op];
  const counting = loop.helped && !missed;
  const { width = 0, height = 0 } = box ?? {};
  const zoom = Math.min(1.4, width / 340, height / 150);
  const room = height - space.lg - size.edge - (missed ? VERDICT_HEIGHT * zoom : size.touch);

  return (
    <View style={styles.place} onLayout={onLayout} aria-live="polite">
      <Motion
        move={answer && (missed ? moves.shake : moves.swell)}
        style={[styles.card, { boxShadow: `0 ${size.edge}px 0 ${hues[hue].face}` }]}
      >
        {box && !loop.paused && (
          <>
            <Column grow center gap="sm">
              {missed && <Verdict given={answer.given} zoom={zoom} />}
              <Sum
                question={question}
                answer={answer}
                store={store}
                hue={hue}
                width={width * 0.9}
                height={counting ? room * 0.42 : room}
              />
              {counting && <Counters question={question} solved={false} zoom={zoom} />}
            </Column>
            {!missed && (
              <Helpers
                question={question}
                middle={answer ? 'right' : teaches && offersHelp(loop) ? 'showMe' : null}
                send={send}
              />
            )}
          </>
        )}
      </Motion>
    </View>
  );
}

interface HelpersProps extends Pick<RunningLoop, 'send'> {
  question: Question;
  middle: 'right' | 'showMe' | null;
}

const Helpers = memo(function Helpers({ question, middle, send }: HelpersProps): ReactNode {
  const { sound } = useStore(preferences);
  return (
    <Row style={styles.helpers}>
      <Row>
        {sound && (
          <RoundButton
            hue="sand"
            icon="volume-high"
            label={t('game.readAloud')}
            onPress={() => speak(spokenQuestion(question))}
          />
        )}
        {middle === 'showMe' && (
          <PillButton
            fitted
            picture="eyes"
            label={t('game.showMe')}
            onPress={() => send({ type: 'help' })}
          />
        )}
      </Row>
      {middle === 'right' && (
        <Row gap="xs">
          <Icon name="checkmark-circle" size={30} color={hues.green.edge} />
          <Txt look="title" zoom={1}>
            {t('game.right')}
          </Txt>
        </Row>
      )}
      <PillButton fitted label={t('game.skip')} onPress={() => send({ type: 'skip' })} />
    </Row>
  );
});

/** Coral marks what the child typed, and nothing else. */
function Verdict({ given, zoom }: { given: number | null; zoom: number }): ReactNode {
  const [hue, icon, text]: [Hue, IconName, string] =
    given === null
      ? ['sand', 'information-circle', `${t('game.skipped')}. ${t('game.hereItIs')}`]
      : ['coral', 'close-circle', `${t('game.wrong')}. ${t('game.youSaid', { given })}`];
  return (
    <Row
      testID="verdict"
      gap="xs"
      style={[styles.verdict, { height: VERDICT_HEIGHT * zoom, backgroundColor: hues[hue].tint }]}
    >
      <Icon name={icon} size={21 * zoom} />
      <Txt look="strong" zoom={zoom * 1.1}>
        {text}
      </Txt>
    </Row>
  );
}

const styles = StyleSheet.create({
  place: { flex: 1 },
  card: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: size.edge,
    left: 0,
    padding: space.sm,
    borderRadius: radius.xl,
    backgroundColor: palette.card,
  },
  helpers: { justifyContent: 'space-between' },
  verdict: { paddingHorizontal: space.gap, borderRadius: radius.round },
});
