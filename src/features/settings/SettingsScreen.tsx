import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import {
  FrogOnShore,
  MenuRow,
  PictureWell,
  Screen,
  Shore,
  TitleBar,
  Txt,
  useViewport,
  words,
} from '@/ui';
import { PreferenceRows } from './PreferenceRows';
import { ReadAloudRow } from './ReadAloudRow';
import { t } from './strings';

export function SettingsScreen({
  playerId,
  onGrownUps,
  onBack,
}: {
  /** Whoever is playing, if anyone is. */
  playerId: string | undefined;
  onGrownUps: () => void;
  onBack: () => void;
}): ReactNode {
  const { low } = useViewport();
  return (
    <Screen
      column
      backdrop={!low && <Shore />}
      header={<TitleBar title={words('settings')} onBack={onBack} />}
    >
      <PreferenceRows />
      <ReadAloudRow playerId={playerId} />
      <MenuRow
        lead={<PictureWell name="lock" hue="gold" size={44} />}
        label={t('grownUps')}
        detail={t('grownUpsDetail')}
        onPress={onGrownUps}
      />
      <Txt look="small" soft center>
        {t('version', { version: Constants.expoConfig?.version ?? '' })}
      </Txt>
      <FrogOnShore />
    </Screen>
  );
}
