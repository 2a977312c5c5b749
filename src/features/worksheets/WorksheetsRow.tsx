import type { ReactNode } from 'react';
import { MenuRow, PictureWell } from '@/ui';
import { t } from './strings';

/** The way in, from any grown-ups' screen. */
export function WorksheetsRow({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <MenuRow
      lead={<PictureWell name="printer" hue="purple" size={44} />}
      label={t('title')}
      detail={t('invitation')}
      onPress={onPress}
    />
  );
}
