import type { ReactNode } from 'react';
import type { Adult } from '@/services/server';
import { RoundButton, TitleBar, words } from '@/ui';
import { t } from './strings';
import { useOwnAccount } from './useOwnAccount';

export interface AdultHomeProps {
  adult: Adult;
  onWorksheets: () => void;
  onSettings: () => void;
  /** Hands the device back to the children. */
  onPlayers: () => void;
  onBack?: () => void;
}

/** The top of a teacher's or a parent's home. */
export function AdultBar({
  title,
  adult,
  onSettings,
  onPlayers,
  onBack,
}: AdultHomeProps & { title: string }): ReactNode {
  useOwnAccount(adult.uid);
  return (
    <TitleBar title={title} subtitle={adult.displayName} onBack={onBack}>
      <RoundButton icon="people" label={t('players')} onPress={onPlayers} />
      <RoundButton icon="settings" label={words('settings')} onPress={onSettings} />
    </TitleBar>
  );
}
