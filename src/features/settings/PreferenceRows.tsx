import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { buzz } from '@/services/haptics';
import { preferences } from '@/services/settings';
import { playSound } from '@/services/sound';
import { PictureWell, SwitchRow } from '@/ui';
import { t } from './strings';

/** Turning one on gives a sample of it. */
export function PreferenceRows(): ReactNode {
  const { sound, haptics } = useStore(preferences);
  return (
    <>
      <SwitchRow
        lead={<PictureWell name="speaker" hue="blue" size={44} />}
        label={t('sound')}
        on={sound}
        onChange={(on) => {
          preferences.change({ sound: on });
          playSound('right');
        }}
      />
      <SwitchRow
        lead={<PictureWell name="vibration" hue="orange" size={44} />}
        label={t('haptics')}
        detail={t('hapticsDetail')}
        on={haptics}
        onChange={(on) => {
          preferences.change({ haptics: on });
          buzz('right');
        }}
      />
    </>
  );
}
