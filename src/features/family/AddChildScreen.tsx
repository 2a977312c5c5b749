import type { ReactNode } from 'react';
import { NewProfileScreen, siblingWarning, useChildren } from '@/features/profiles';
import { addHomePupil } from '@/services/accounts';
import { t } from './strings';

export function AddChildScreen({ onBack }: { onBack: () => void }): ReactNode {
  const siblings = useChildren().value ?? [];
  return (
    <NewProfileScreen
      title={t('add')}
      submitLabel={t('addSubmit')}
      warnOf={(nickname) => siblingWarning(nickname, siblings)}
      onBack={onBack}
      onSubmit={(identity, { requestId }) => addHomePupil(identity, requestId).then(onBack)}
    />
  );
}
