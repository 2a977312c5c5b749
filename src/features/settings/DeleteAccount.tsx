import type { ReactNode } from 'react';
import { classLossText, LetPupilsGo, useChildren } from '@/features/profiles';
import { deleteAccount, useAdultLive } from '@/services/accounts';
import { showToast, Waiting } from '@/ui';
import { t } from './strings';

/** Waits for the server, because the warning has to say who is lost with the account. */
export function DeleteAccount({ uid, onDone }: { uid: string; onDone: () => void }): ReactNode {
  const children = useChildren();
  const taught = useAdultLive(uid, (server) => server.watchTaught);
  if (!children.value || !taught.value) return <Waiting on={[children, taught]} />;

  async function erase(deleteStranded: boolean): Promise<void> {
    await deleteAccount(deleteStranded);
    showToast(t('account.deleted'));
    onDone();
  }
  return (
    <LetPupilsGo
      teacherId={uid}
      pupils={taught.value}
      warning={`${t('account.deleteWarning')} ${classLossText(children.value)}`}
      label={t('account.delete')}
      work={erase}
    />
  );
}
