import type { ReactNode } from 'react';
import { equationText, type Answer } from '@/core';
import { once, useLive, type HistoryLine, type PupilRecords } from '@/services/server';
import { Card, Dialog, Row, Tag, Txt, Waiting } from '@/ui';
import { t } from '../strings';
import { gameHeading, gameScore } from './gameText';

interface Props {
  line: HistoryLine;
  about: string;
  records?: () => Promise<PupilRecords>;
  onClose: () => void;
}

export function AnswersDialog({ line, about, records, onClose }: Props): ReactNode {
  const fetchAnswers = async (): Promise<Answer[]> =>
    (await records?.())?.readAnswers(line.id) ?? [];
  const fetched = useLive(line.answers ? null : line.id, async () => once(fetchAnswers()));
  const answers = line.answers ?? fetched.value;
  const score = gameScore(line);
  const scored = line.result?.own.answered ?? line.answered;

  return (
    <Dialog title={gameHeading(line)} onClose={onClose}>
      <Row>
        <Txt look="small" soft grow>
          {about}
        </Txt>
        <Txt look="name">
          {score.part}/{score.whole}
        </Txt>
      </Row>
      {!answers && <Waiting on={[fetched]} />}
      <AnswerList answers={answers?.slice(0, scored) ?? []} />
      {answers && answers.length > scored && (
        <>
          <Txt look="small" soft>
            {t('history.late')}
          </Txt>
          <AnswerList answers={answers.slice(scored)} />
        </>
      )}
    </Dialog>
  );
}

function AnswerList({ answers }: { answers: Answer[] }): ReactNode {
  if (answers.length === 0) return null;
  return (
    <Card role="list">
      {answers.map(({ given, correct, expected, ...fact }, index) => (
        <Row key={index} role="listitem" wrap style={{ justifyContent: 'space-between' }}>
          <Txt look="strong">{equationText(fact, expected)}</Txt>
          {correct ? (
            <Tag hue="green" icon="checkmark-circle" label={t('history.right')} />
          ) : (
            <Tag
              hue="coral"
              icon="close-circle"
              label={given === null ? t('history.skipped') : t('history.said', { given })}
            />
          )}
        </Row>
      ))}
    </Card>
  );
}
