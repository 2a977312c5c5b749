import { memo, type ReactNode } from 'react';
import { factText, LEVELS, OPERATIONS, sampleFact, type Level, type Operation } from '@/core';
import { OPERATION_HUES, OperationSign } from '../art';
import { Choice } from '../controls/Choice';
import { Section } from '../layout/Section';
import { Tiles } from '../layout/stacks';
import { useViewport } from '../layout/useViewport';
import { Txt } from '../text/Txt';
import { words } from '../text/words';
import { space } from '../tokens';

interface OperationProps {
  operation: Operation;
  onChange: (operation: Operation) => void;
}

export const OperationPicker = memo(function OperationPicker({
  operation,
  onChange,
}: OperationProps): ReactNode {
  const { tablet } = useViewport();
  return (
    <Tiles
      columns={OPERATIONS.length}
      gap="sm"
      role="radiogroup"
      aria-label={words('operationHeading')}
    >
      {OPERATIONS.map((each) => (
        <Choice
          key={each}
          label={words(`operation.${each}`)}
          hue={OPERATION_HUES[each]}
          chosen={each === operation}
          onChoose={() => onChange(each)}
          style={tablet && { paddingVertical: space.md }}
        >
          <OperationSign operation={each} size={tablet ? 46 : 38} />
        </Choice>
      ))}
    </Tiles>
  );
});

interface LevelProps {
  operation: Operation;
  level: Level;
  onChange: (level: Level) => void;
}

export const LevelPicker = memo(function LevelPicker({
  operation,
  level,
  onChange,
}: LevelProps): ReactNode {
  const { tablet, largeText } = useViewport();
  return (
    <Section title={words('levelHeading')}>
      <Tiles
        columns={largeText ? 2 : 3}
        gap="sm"
        role="radiogroup"
        aria-label={words('levelHeading')}
      >
        {LEVELS.map((each) => {
          const name = words(`levelName.${operation}.${each}`);
          const sample = factText(sampleFact(operation, each));
          return (
            <Choice
              key={each}
              label={`${words('level', { level: each })}, ${name}, ${sample}`}
              hue={OPERATION_HUES[operation]}
              chosen={each === level}
              onChoose={() => onChange(each)}
            >
              <Txt look={tablet ? 'figure' : 'name'}>{each}</Txt>
              {tablet && (
                <Txt look="strong" center>
                  {name}
                </Txt>
              )}
              <Txt look="small" soft>
                {sample}
              </Txt>
            </Choice>
          );
        })}
      </Tiles>
    </Section>
  );
});
