import { useState, type ReactNode } from 'react';
import {
  FIRST_SETTINGS,
  ROUND_LENGTHS,
  tablesFor,
  type Operation,
  type PlaySettings,
} from '@/core';
import type { Player } from '@/services/players';
import {
  Button,
  Choice,
  Column,
  LevelPicker,
  OPERATION_HUES,
  OperationPicker,
  Picture,
  PondScene,
  Row,
  Screen,
  Section,
  Shore,
  Spread,
  SwitchRow,
  TitleBar,
  Txt,
  useViewport,
  words,
} from '@/ui';
import { startPractice } from '../start';
import { t } from '../strings';
import { TablePicker } from './TablePicker';

interface Props {
  player: Player;
  operation: Operation;
  onStarted: () => void;
  onBack: () => void;
}

export function SetupScreen({ player, operation: opening, onStarted, onBack }: Props): ReactNode {
  const { tablet, sideways } = useViewport();
  const [chosen, setChosen] = useState<PlaySettings>({
    ...(player.profile.lastSettings ?? FIRST_SETTINGS),
    operation: opening,
  });
  const choose = (changes: Partial<PlaySettings>): void => setChosen({ ...chosen, ...changes });

  const { operation, level, length, timer } = chosen;
  const hue = OPERATION_HUES[operation];
  const tables = tablesFor(operation, level);
  const table = tables.find((each) => each === chosen.table) ?? null;

  const start = (): void => {
    startPractice(player.id, { ...chosen, table });
    onStarted();
  };

  return (
    <Screen
      backdrop={tablet && !sideways && <Shore />}
      header={<TitleBar title={words(`operation.${operation}`)} onBack={onBack} />}
      footer={<Button icon="play" label={words('start')} onPress={start} centered />}
    >
      <Spread short>
        <Column>
          <OperationPicker operation={operation} onChange={(next) => choose({ operation: next })} />
          <LevelPicker
            operation={operation}
            level={level}
            onChange={(next) => choose({ level: next })}
          />
        </Column>
        <Column>
          {tablet && sideways && <PondScene mood="waving" frogSize={220} style={{ height: 270 }} />}
          {tables.length > 0 && (
            <TablePicker
              tables={tables}
              table={table}
              hue={hue}
              onChange={(next) => choose({ table: next })}
            />
          )}
          <Section title={t('setup.questions')}>
            <Row role="radiogroup" aria-label={t('setup.questions')}>
              {ROUND_LENGTHS.map((each) => (
                <Choice
                  key={each}
                  label={each === 'free' ? t('setup.free') : words('questions', { count: each })}
                  hue={hue}
                  chosen={each === length}
                  onChoose={() => choose({ length: each })}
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
