import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { shownAnswer, type Question } from '@/core';
import { preferences } from '@/services/settings';
import { speak } from '@/services/speech';
import { hues, Icon, PillButton, RoundButton, Row, Txt } from '@/ui';
import { t } from '../strings';
import { spokenQuestion } from './spoken';
import type { RunningLoop } from './useLoop';

interface Props extends Pick<RunningLoop, 'store' | 'send'> {
  question: Question;
  showMe: boolean;
}

/** The buttons along the foot of the question card, with the tick between them. */
export const Helpers = memo(function Helpers({ question, showMe, store, send }: Props): ReactNode {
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
        {showMe && (
          <PillButton
            fitted
            picture="eyes"
            label={t('game.showMe')}
            onPress={() => send({ type: 'help' })}
          />
        )}
      </Row>
      <RightMark store={store} />
      <PillButton fitted label={t('game.skip')} onPress={() => send({ type: 'skip' })} />
    </Row>
  );
});

function RightMark({ store }: Pick<Props, 'store'>): ReactNode {
  if (!useStore(store, (loop) => shownAnswer(loop)?.correct)) return null;
  return (
    <Row gap="xs">
      <Icon name="checkmark-circle" size={30} color={hues.green.edge} />
      <Txt look="title" zoom={1}>
        {t('game.right')}
      </Txt>
    </Row>
  );
}

const styles = StyleSheet.create({ helpers: { justifyContent: 'space-between' } });
