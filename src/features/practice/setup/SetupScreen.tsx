import { useState, type ReactNode } from 'react';
import {
  FIRST_SETTINGS,
  offeredTopic,
  ROUND_LENGTHS,
  skillStars,
  type Operation,
  type PlaySettings,
} from '@/core';
import { progressOf, type Player } from '@/services/players';
import {
  Button,
  Choice,
  Column,
  OPERATION_HUES,
  Picture,
  PondScene,
  Row,
  Screen,
  Section,
  Shore,
  size,
  space,
  Spread,
  SwitchRow,
  TitleBar,
  TopicPicker,
  Txt,
  useViewport,
  words,
} from '@/ui';
import { SavedGameNotice } from '../savedGame';
import { startPractice } from '../start';
import { t } from '../strings';

interface Props {
  player: Player;
  operation: Operation;
  onStarted: () => void;
  onBack: () => void;
}

export function SetupScreen({ player, operation: opening, onStarted, onBack }: Props): ReactNode {
  const { tablet, sideways } = useViewport();
  const [chosen, setChosen] = useState<PlaySettings>(() => {
    const last = player.profile.lastSettings ?? FIRST_SETTINGS;
    const topic =
      opening === last.operation ? offeredTopic(last) : { operation: opening, skills: [] };
    return { ...last, ...topic };
  });
  const choose = (changes: Partial<PlaySettings>): void => setChosen({ ...chosen, ...changes });

  const { operation, length, timer } = chosen;
  const hue = OPERATION_HUES[operation];

  const start = (): void => {
    startPractice(player.id, chosen);
    onStarted();
  };

  return (
    <Screen
      backdrop={tablet && !sideways && <Shore />}
      header={<TitleBar title={words(`operation.${operation}`)} onBack={onBack} />}
      footer={
        <>
          <SavedGameNotice player={player} />
          <Button icon="play" label={words('start')} onPress={start} centered />
        </>
      }
    >
      <Spread short>
        <Column>
          <TopicPicker
            topic={chosen}
            onChange={choose}
            stars={(id) => skillStars(progressOf(player).recall, id)}
          />
        </Column>
        <Column>
          {tablet && sideways && <PondScene mood="waving" frogSize={220} style={{ height: 270 }} />}
          <Section title={t('setup.questions')}>
            <Row wrap role="radiogroup" aria-label={t('setup.questions')}>
              {ROUND_LENGTHS.map((each) => (
                <Choice
                  key={each}
                  label={each === 'free' ? t('setup.free') : words('questions', { count: each })}
                  hue={hue}
                  chosen={each === length}
                  onChoose={() => choose({ length: each })}
                  style={{ minWidth: size.touch, paddingHorizontal: space.xs }}
                >
                  {each === 'free' ? (
                    <Txt look="strong">{t('setup.free')}</Txt>
                  ) : (
                    <Txt look="name">{each}</Txt>
                  )}
                </Choice>
              ))}
            </Row>
          </Section>
          {length === 'free' ? (
            <Txt look="small" soft center>
              {t('setup.freeHint')}
            </Txt>
          ) : (
            <SwitchRow
              label={t('setup.timer')}
              lead={<Picture name="stopwatch" size={28} />}
              on={timer}
              onChange={(on) => choose({ timer: on })}
            />
          )}
        </Column>
      </Spread>
    </Screen>
  );
}
