import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { currentStreak, shownQuestion } from '@/core';
import {
  Button,
  Column,
  HardwareKeys,
  Keypad,
  Motion,
  moves,
  Readout,
  Row,
  Screen,
  space,
  useViewport,
} from '@/ui';
import { t } from '../strings';
import { QuestionCard } from './QuestionCard';
import { RecordBanner } from './RecordBanner';
import type { RunningLoop } from './useLoop';
import { WorkingOut } from './WorkingOut';

interface Props extends RunningLoop {
  /** A correction explains itself in the keypad's place, and waits for Next. */
  teaches?: boolean;
  /** A dialog is over the game, and has the keyboard. */
  covered: boolean;
  onEscape: () => void;
  progress: ReactNode;
  /** The top bar's controls, before the streak. */
  children: ReactNode;
}

const clamp = (least: number, value: number, most: number): number =>
  Math.max(least, Math.min(value, most));

/** Draws the Game loop, for practice, tasks and challenges alike. */
export function GameView({
  loop,
  send,
  teaches,
  covered,
  onEscape,
  progress,
  children,
}: Props): ReactNode {
  const { width, height, sideways, tablet } = useViewport();
  const gap = height < 700 ? 'sm' : 'gap';
  const streak = currentStreak(loop.round.answers);
  const explaining = teaches && loop.stage !== 'asking' && streak === 0;
  const padSize = sideways
    ? { width: clamp(220, width * 0.38, 400) }
    : { height: clamp(224, height * 0.4, 440) + (explaining ? height * 0.09 : 0) };
  const acrossTheTop = sideways && tablet;

  const status = (
    <>
      <Row gap="xs" style={styles.bar}>
        {children}
        <Motion move={loop.stage === 'right' && moves.pulse}>
          <Readout picture="fire" text={String(streak)} spoken={t('game.streak', { streak })} />
        </Motion>
      </Row>
      <View>
        {progress}
        <RecordBanner round={loop.round} />
      </View>
    </>
  );

  return (
    <Screen fixed>
      {acrossTheTop && status}
      <Column grow gap={sideways ? 'md' : gap} style={sideways && styles.sideways}>
        <Column grow gap={gap}>
          {!acrossTheTop && status}
          <QuestionCard loop={loop} send={send} />
        </Column>
        <Column gap={gap} style={padSize}>
          {explaining ? (
            <>
              <WorkingOut
                question={shownQuestion(loop)}
                width={padSize.width ?? width - space.xl}
              />
              <Button
                icon="arrow-forward"
                label={t('game.next')}
                onPress={() => send({ type: 'next' })}
              />
            </>
          ) : (
            <Keypad onKey={send} />
          )}
        </Column>
      </Column>
      {!covered && (
        <HardwareKeys
          onKey={(key) => send(explaining && key.type === 'submit' ? { type: 'next' } : key)}
          onEscape={onEscape}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sideways: { flexDirection: 'row' },
  bar: { justifyContent: 'space-between' },
});
