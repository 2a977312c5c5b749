import type { ReactNode } from 'react';
import { recoverPin } from '@/services/accounts';
import { Button, EmptyState, NoticeScreen, Problem, useAction } from '@/ui';
import { t } from '../strings';

/** Takes the place of the check while the stored PIN can't be read. */
export function PinLost({ onBack }: { onBack: () => void }): ReactNode {
  const signIn = useAction();
  return (
    <NoticeScreen title={t('check.title')} onBack={onBack}>
      <EmptyState mood="thinking" title={t('lost.title')} detail={t('lost.detail')}>
        <Problem text={signIn.problem} />
        <Button
          centered
          icon="logo-google"
          label={t('lost.signIn')}
          busy={signIn.busy}
          onPress={() => signIn.run(recoverPin)}
        />
      </EmptyState>
    </NoticeScreen>
  );
}
