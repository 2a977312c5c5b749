import type { ReactNode } from 'react';
import { Button, Replies } from '@/ui';
import { t } from './strings';

interface Props {
  busy?: boolean;
  onStay: () => void;
  onLeave: () => void;
}

export function StayOrLeave({ busy, onStay, onLeave }: Props): ReactNode {
  return (
    <Replies>
      <Button label={t('live.stay')} onPress={onStay} />
      <Button
        hue="white"
        icon="exit"
        label={t('live.confirmLeave')}
        busy={busy}
        onPress={onLeave}
      />
    </Replies>
  );
}
