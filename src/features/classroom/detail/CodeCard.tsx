import { useState, type ReactNode } from 'react';
import { timeLeft } from '@/core';
import { callAsAdult } from '@/services/accounts';
import type { SchoolClass } from '@/services/server';
import { Card, Column, Dialog, PillButton, Problem, Row, Txt, useAction, useNow } from '@/ui';
import { workingCode } from '../joinCode';
import { CodeQuestion } from '../menu/CodeQuestion';
import { t as menuText } from '../menu/strings';
import { t } from '../strings';

export function CodeCard({
  schoolClass,
  onBoard,
}: {
  schoolClass: SchoolClass;
  onBoard: () => void;
}): ReactNode {
  const classId = schoolClass.id;
  // The question is about one code, so it goes when that is replaced, even if the reply is lost.
  const [questioned, setQuestioned] = useState<string | null>(null);
  const close = (): void => setQuestioned(null);
  const renewing = useAction();
  const code = workingCode(schoolClass, useNow(15_000));
  const left = code && timeLeft(code.msLeft);
  const lapsed = t(schoolClass.joinCode ? 'code.expired' : 'code.ended');

  function renew(): void {
    if (code) setQuestioned(code.text);
    else renewing.run(() => callAsAdult('renewCode', { classId }));
  }

  return (
    <Card center gap="sm">
      <Column center gap="none">
        <Txt look="small" soft>
          {t('code.title')}
        </Txt>
        {code && (
          <Txt
            testID="class-code"
            role="img"
            aria-label={code.spoken}
            look="figure"
            zoom={1.2}
            style={{ letterSpacing: 2 }}
          >
            {code.text}
          </Txt>
        )}
        <Txt look="small" soft={code !== null} center>
          {left ? menuText(`code.${left.unit}`, { count: left.count }) : lapsed}
        </Txt>
      </Column>
      <Problem text={code ? null : renewing.problem} />
      <Row wrap center>
        {code && <PillButton icon="expand" label={t('code.show')} onPress={onBoard} />}
        <PillButton icon="refresh" label={t('code.renew')} busy={renewing.busy} onPress={renew} />
      </Row>
      {code?.text === questioned && (
        <Dialog title={menuText('code.renewTitle')} onClose={close}>
          <CodeQuestion
            call="renewCode"
            classId={classId}
            detail={menuText('code.renewDetail', { code: questioned })}
            label={menuText('code.renew')}
            onClose={close}
          />
        </Dialog>
      )}
    </Card>
  );
}
