import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { players, usePlayer } from '@/services/players';
import { preferences } from '@/services/settings';
import { speak } from '@/services/speech';
import { PictureWell, SwitchRow } from '@/ui';
import { t } from './strings';

/** The one setting that belongs to a player rather than the device. */
export function ReadAloudRow({ playerId }: { playerId: string | undefined }): ReactNode {
  const player = usePlayer(playerId);
  const { sound } = useStore(preferences);
  if (!player) return null;
  const { nickname: name, readAloud } = player.profile;
  return (
    <SwitchRow
      lead={<PictureWell name="speaking" hue="purple" size={44} />}
      label={t('readAloud')}
      detail={sound ? t('readAloudDetail', { name }) : t('readAloudMuted')}
      on={readAloud}
      onChange={(on) => {
        players.changeProfile(player.id, { readAloud: on });
        if (on && sound) speak(t('readAloudSample'));
      }}
    />
  );
}
