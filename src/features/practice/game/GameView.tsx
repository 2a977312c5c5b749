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
  PondBackdrop,
  Readout,
  Row,
  Screen,
  space,
  TapGuard,
  useViewport,
} from '@/ui';
import { t } from '../strings';
import { QuestionCard } from './QuestionCard';
import { RecordBanner } from './RecordBanner';
import { useGameLayout } from './useGameLayout';
import type { RunningLoop } from './useLoop';
import { WorkingOut } from './WorkingOut';

interface Props {
  game: RunningLoop;
  /** Offers "Show me", and a correction explains itself in the keypad's place and waits for Next. */
  teaches?: boolean;
  /** A dialog is over the game, and has the keyboard. */
  covered: boolean;
  onEscape: () => void;
  /** What is on the water, whose size `useGameLayout` gives. */
  progress: ReactNode;
  /** The top bar's controls, before the streak. */
  children: ReactNode;
}

/** Draws the Game loop in its stretch of the pond, for practice, tasks and challenges alike. */
export function GameView({
  game,
  teaches,
  covered,
  onEscape,
  progress,
  children,
}: Props): ReactNode {
  const { loop, send } = game;
  const { sideways, tablet } = useViewport();
  const { cramped, gap, keypad, pond, horizon, sceneryZoom } = useGameLayout(loop.round.type);
  const streak = currentStreak(loop.round.answers);
  const explaining = teaches && loop.stage !== 'asking' && streak === 0;
  const overPond = explaining && cramped;
  const acrossTheTop = sideways && tablet;

  const status = (
    <Row gap="xs" style={styles.bar}>
      {children}
      <Motion move={loop.stage === 'right' && moves.pulse}>
        <Readout picture="fire" text={String(streak)} spoken={t('game.streak', { streak })} />
      </Motion>
      <RecordBanner loop={loop} />
    </Row>
  );

  return (
    <Screen
      fixed
      backdrop={<PondBackdrop level={loop.round.level} horizon={horizon} zoom={sceneryZoom} />}
    >
      {acrossTheTop && status}
      <Column grow gap={sideways ? 'md' : gap} style={sideways && styles.sideways}>
        <Column grow gap={gap}>
          {!acrossTheTop && status}
          <QuestionCard game={game} teaches={teaches} />
          <View
            collapsable={false}
            style={[styles.pond, { minHeight: pond.height }, overPond && styles.away]}
          >
            {progress}
          </View>
        </Column>
        <Column
          gap={gap}
          style={[
            keypad,
            overPond && { height: (keypad.height ?? 0) + pond.height + space[gap] },
            acrossTheTop && styles.underThumb,
          ]}
        >
          {/* It stays mounted behind a correction, since twelve keys are slow to build again. */}
          <Column grow collapsable={false} style={explaining && styles.away}>
            <Keypad onKey={send} />
          </Column>
          {explaining && (
            <>
              <WorkingOut question={shownQuestion(loop)} width={keypad.width} />
              <Button
                icon="arrow-forward"
                label={t('game.next')}
                onPress={() => send({ type: 'next' })}
              />
              <TapGuard />
            </>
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
  pond: { justifyContent: 'center' },
  away: { display: 'none' },
  underThumb: { alignSelf: 'flex-end', height: '80%' },
});
