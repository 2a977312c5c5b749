import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { factText, shownQuestion, type Answer, type Fact } from '@/core';
import { preferences } from '@/services/settings';
import { speak } from '@/services/speech';
import {
  Column,
  fitFigures,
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
  useAnnouncement,
  useBox,
  type Box,
} from '@/ui';
import { t } from '../strings';
import { Sum } from './Sum';
import type { RunningLoop } from './useLoop';

const spoken = ({ a, op, b }: Fact): string => t(`spoken.${op}`, { a, b });

export function QuestionCard({ loop, send }: RunningLoop): ReactNode {
  const [box, onLayout] = useBox();
  const question = shownQuestion(loop);
  const answer = loop.stage === 'asking' ? undefined : loop.round.answers.at(-1);
  const missed = answer && !answer.correct;
  const hue = hues[answer ? (missed ? 'coral' : 'green') : OPERATION_HUES[question.op]];

  const correction = t('spoken.correction', {
    question: spoken(question),
    expected: question.expected,
  });
  const verdict = missed ? `${t('game.wrong')}. ${correction}` : t('game.right');
  useAnnouncement(loop.paused ? null : answer ? verdict : spoken(question));

  return (
    <View style={styles.place} onLayout={onLayout} aria-live="polite">
      <Motion
        move={answer && (missed ? moves.shake : moves.swell)}
        style={[styles.card, { backgroundColor: hue.tint, borderColor: hue.face }]}
      >
        {box && !loop.paused && missed && <Correction answer={answer} box={box} />}
        {box && !loop.paused && !missed && (
          <>
            <Sum
              question={question}
              entry={answer ? String(answer.given) : loop.entry}
              edgeColor={hue.face}
              width={box.width - space.xl}
              height={box.height - size.touch - space.lg}
            />
            <Helpers question={question} right={answer !== undefined} send={send} />
          </>
        )}
      </Motion>
    </View>
  );
}

interface HelpersProps extends Pick<RunningLoop, 'send'> {
  question: Fact;
  right: boolean;
}

const Helpers = memo(function Helpers({ question, right, send }: HelpersProps): ReactNode {
  const { sound } = useStore(preferences);
  return (
    <Row style={styles.helpers}>
      <View style={styles.speaker}>
        {sound && (
          <RoundButton
            icon="volume-high"
            label={t('game.readAloud')}
            onPress={() => speak(spoken(question))}
          />
        )}
      </View>
      {right && (
        <Row gap="xs">
          <Icon name="checkmark-circle" size={30} color={hues.green.edge} />
          <Txt look="title" zoom={1}>
            {t('game.right')}
          </Txt>
        </Row>
      )}
      <PillButton hue="white" label={t('game.skip')} onPress={() => send({ type: 'skip' })} />
    </Row>
  );
});

function Correction({ answer, box }: { answer: Answer; box: Box }): ReactNode {
  const equation = `${factText(answer)} = ${answer.expected}`;
  const zoom = Math.min(1.4, box.width / 340, box.height / 150);
  const { given } = answer;
  return (
    <Column grow center gap="xs">
      <Row>
        <Icon name="close-circle" size={30 * zoom} color={palette.alarm} />
        <Txt look="title" zoom={zoom}>
          {t(given === null ? 'game.skipped' : 'game.wrong')}
        </Txt>
      </Row>
      <Txt
        role="heading"
        testID="correction"
        look="giant"
        zoom={Math.min(zoom, box.height / 190, fitFigures(equation, 'giant', box.width - space.xl))}
      >
        {equation}
      </Txt>
      <Txt look="name" soft zoom={zoom * 0.9}>
        {given === null ? t('game.hereItIs') : t('game.youSaid', { given })}
      </Txt>
    </Column>
  );
}

const styles = StyleSheet.create({
  place: { flex: 1 },
  card: {
    position: 'absolute',
    inset: 0,
    padding: space.sm,
    borderRadius: radius.xl,
    borderWidth: 2,
  },
  speaker: { minWidth: size.touch },
  helpers: { justifyContent: 'space-between' },
});
