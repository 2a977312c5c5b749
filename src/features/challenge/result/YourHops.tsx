import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { equationText, type Answer } from '@/core';
import { Card, Picture, Row, Tag, Txt, useViewport } from '@/ui';
import { t } from '../strings';

const MOST_TO_REMEMBER = 4;

/** A lily for each right answer, and the corrections that a race gave no time to read. */
export function YourHops({ answers }: { answers: Answer[] }): ReactNode {
  const { tight, tablet } = useViewport();
  const missed = answers.filter(({ correct }) => !correct).slice(0, MOST_TO_REMEMBER);
  if (answers.length === 0) return null;
  return (
    <Card center gap="sm">
      <Row aria-hidden gap="none">
        {answers.map(({ correct }, place) => (
          <Picture
            key={place}
            name={correct ? 'lily' : 'droplet'}
            size={tight ? 22 : tablet ? 38 : 29}
          />
        ))}
      </Row>
      <Txt look="strong" center>
        {t(missed.length > 0 ? 'result.remember' : 'result.noSplash')}
      </Txt>
      {missed.length > 0 && (
        <Row center style={styles.facts}>
          {missed.map((answer, place) => (
            <Tag key={place} large hue="green" label={equationText(answer, answer.expected)} />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ facts: { flexWrap: 'wrap' } });
