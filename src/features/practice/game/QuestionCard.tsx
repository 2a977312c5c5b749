import { memo, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { offersHelp, shownAnswer, shownQuestion } from '@/core';
import {
  Column,
  hues,
  Icon,
  Motion,
  moves,
  OPERATION_HUES,
  palette,
  radius,
  Row,
  size,
  space,
  styleForEachHue,
  Txt,
  useBox,
  type Hue,
  type IconName,
} from '@/ui';
import { t } from '../strings';
import { useVoice } from '../useVoice';
import { Counters } from './Counters';
import { Helpers } from './Helpers';
import { spokenQuestion, spokenVerdict } from './spoken';
import { Sum } from './Sum';
import type { RunningLoop } from './useLoop';

const VERDICT_HEIGHT = 34;

export function QuestionCard({
  game,
  teaches,
}: {
  game: RunningLoop;
  teaches?: boolean;
}): ReactNode {
  const { store, send, loop } = game;
  // Only these can't wait for the verdict's paint, so a right answer does not draw the card again.
  const miss = useStore(store, (now) =>
    now.stage === 'correction' ? shownAnswer(now) : undefined,
  );
  const showMe = useStore(store, (now) => Boolean(teaches) && offersHelp(now));
  const [box, onLayout] = useBox();

  const question = shownQuestion(loop);
  const answer = shownAnswer(loop);
  const missed = miss !== undefined;
  const hue = answer ? 'green' : OPERATION_HUES[question.op];
  const counting = loop.helped && !missed;
  const { width = 0, height = 0 } = box ?? {};
  const zoom = Math.min(1.4, width / 340, height / 150);
  const room = height - space.lg - size.edge - (missed ? VERDICT_HEIGHT * zoom : size.touch);

  return (
    <View style={styles.place} onLayout={onLayout} aria-live="polite">
      <Motion
        move={answer && (missed ? moves.shake : moves.swell)}
        style={[styles.card, edges[hue]]}
      >
        {box && !loop.paused && (
          <>
            <Column grow center gap="sm">
              {miss && <Verdict given={miss.given} zoom={zoom} />}
              <Sum
                question={question}
                missed={missed}
                store={store}
                width={width * 0.9}
                height={counting ? room * 0.42 : room}
              />
              {counting && <Counters question={question} solved={false} zoom={zoom} />}
            </Column>
            {!missed && <Helpers question={question} showMe={showMe} store={store} send={send} />}
          </>
        )}
      </Motion>
      <Voice {...game} />
    </View>
  );
}

/** Speaks just after the verdict is painted. */
const Voice = memo(function Voice({ playerId, loop }: RunningLoop): ReactNode {
  const answer = shownAnswer(loop);
  const said = answer ? spokenVerdict(answer) : spokenQuestion(shownQuestion(loop));
  useVoice(playerId, loop.paused ? null : said, answer?.correct);
  return null;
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

const edges = styleForEachHue(({ face }) => ({ boxShadow: `0 ${size.edge}px 0 ${face}` }));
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
    // A key then lays out and paints the card alone.
    ...Platform.select({ web: { willChange: 'transform', contain: 'size layout' } }),
  },
  verdict: { paddingHorizontal: space.gap, borderRadius: radius.round },
});
