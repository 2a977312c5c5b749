import type { ReactNode } from 'react';
import { NewProfileScreen } from '@/features/profiles';
import { addHomePupil } from '@/services/accounts';
import { t } from './strings';

export function AddChildScreen({ onBack }: { onBack: () => void }): ReactNode {
  return (
    <NewProfileScreen
      title={t('add')}
      submitLabel={t('addSubmit')}
      onBack={onBack}
      onSubmit={(identity, { requestId }) => addHomePupil(identity, requestId).then(onBack)}
    />
  );
}
