import type { ReactNode } from 'react';
import { callAsAdult } from '@/services/accounts';
import type { SchoolClass } from '@/services/server';
import { Card, Column, PillButton, Problem, Row, showToast, Txt, useAction, useNow } from '@/ui';
import { workingCode } from '../joinCode';
import { t } from '../strings';

export function CodeCard({
  schoolClass,
  onBoard,
}: {
  schoolClass: SchoolClass;
  onBoard: () => void;
}): ReactNode {
  const renewing = useAction();
  const code = workingCode(schoolClass, useNow(60_000));
  const lapsed = t(schoolClass.joinCode ? 'code.expired' : 'code.ended');

  async function renew(): Promise<void> {
    await callAsAdult('renewCode', { classId: schoolClass.id });
    if (code) showToast(t('code.renewed'), 'news');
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
          {code ? t('code.worksFor', { count: code.daysLeft }) : lapsed}
        </Txt>
      </Column>
      <Problem text={renewing.problem} />
      <Row wrap center>
        {code && <PillButton icon="expand" label={t('code.show')} onPress={onBoard} />}
        <PillButton
          icon="refresh"
          label={t('code.renew')}
          busy={renewing.busy}
          onPress={() => renewing.run(renew)}
        />
      </Row>
    </Card>
  );
}
