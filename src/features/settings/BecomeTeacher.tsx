import type { ReactNode } from 'react';
import { chooseRole } from '@/services/accounts';
import { Button, Dialog, Problem, Replies, showToast, Txt, useAction } from '@/ui';
import { t } from './strings';

export function BecomeTeacher({ onClose }: { onClose: () => void }): ReactNode {
  const { busy, problem, run } = useAction();

  async function become(): Promise<void> {
    await chooseRole('teacher');
    showToast(t('account.nowTeacher'));
    onClose();
  }

  return (
    <Dialog title={t('account.becomeTeacherAsk')} onClose={onClose}>
      <Txt>{t('account.becomeTeacherAbout')}</Txt>
      <Problem text={problem} />
      <Replies>
        <Button
          icon="school"
          label={t('account.becomeTeacherYes')}
          busy={busy}
          onPress={() => run(become)}
        />
        <Button hue="white" label={t('account.becomeTeacherNo')} onPress={onClose} />
      </Replies>
    </Dialog>
  );
}
