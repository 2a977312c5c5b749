import { useState, type ReactNode } from 'react';
import { signInWithGoogle, signOutAdult, useAdult } from '@/services/accounts';
import {
  Dialog,
  Icon,
  MenuRow,
  Loading,
  Problem,
  useAction,
  Well,
  type Hue,
  type IconName,
} from '@/ui';
import { BecomeTeacher } from './BecomeTeacher';
import { DeleteAccount } from './DeleteAccount';
import { t } from './strings';

const lead = (icon: IconName, hue: Hue): ReactNode => (
  <Well hue={hue} size={44}>
    <Icon name={icon} size={22} />
  </Well>
);

export function AccountRows({
  onAdultHome,
  onSignedOut,
}: {
  onAdultHome: () => void;
  onSignedOut: () => void;
}): ReactNode {
  const adult = useAdult();
  const { busy, problem, run } = useAction();
  const [becoming, setBecoming] = useState(false);
  const [deleting, setDeleting] = useState(false);

  if (busy) return <Loading bare />;
  if (!adult?.role) {
    return (
      <>
        <MenuRow
          lead={lead('logo-google', 'green')}
          label={t('account.signIn')}
          detail={t('account.signInDetail')}
          onPress={() => run(signInWithGoogle)}
        />
        <Problem text={problem} />
      </>
    );
  }
  return (
    <>
      <Problem text={problem} />
      <MenuRow
        lead={lead('person', 'green')}
        label={t(`account.${adult.role}`)}
        detail={adult.displayName}
        onPress={onAdultHome}
      />
      {adult.role === 'parent' && (
        <MenuRow
          lead={lead('school', 'blue')}
          label={t('account.becomeTeacher')}
          detail={t('account.becomeTeacherDetail')}
          onPress={() => setBecoming(true)}
        />
      )}
      <MenuRow
        lead={lead('log-out', 'sand')}
        label={t('account.signOut')}
        detail={t('account.signOutDetail')}
        onPress={() => run(() => signOutAdult().then(onSignedOut))}
      />
      <MenuRow
        lead={lead('trash', 'coral')}
        label={t('account.delete')}
        onPress={() => setDeleting(true)}
      />
      {becoming && <BecomeTeacher onClose={() => setBecoming(false)} />}
      {deleting && (
        <Dialog title={t('account.delete')} onClose={() => setDeleting(false)}>
          <DeleteAccount uid={adult.uid} onDone={onSignedOut} />
        </Dialog>
      )}
    </>
  );
}
