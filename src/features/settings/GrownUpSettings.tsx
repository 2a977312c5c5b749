import { useState, type ReactNode } from 'react';
import { DeleteClass } from '@/features/classroom';
import { RemovedProfiles } from '@/features/profiles';
import { StartingPointRows } from '@/features/progress';
import { WorksheetsRow } from '@/features/worksheets';
import { useAdult, useAdultLive } from '@/services/accounts';
import { usePlayers } from '@/services/players';
import type { SchoolClass } from '@/services/server';
import {
  Avatar,
  Column,
  Dialog,
  FurtherDown,
  MenuRow,
  PictureWell,
  Screen,
  Section,
  SparePond,
  Spread,
  TitleBar,
  useInViewFirst,
  useViewport,
  Waiting,
} from '@/ui';
import { AccountRows } from './AccountRows';
import { ErrorLogRow } from './ErrorLogRow';
import { PreferenceRows } from './PreferenceRows';
import { t } from './strings';
import { UnreadableRows } from './UnreadableRows';

interface Props {
  onAdultHome: () => void;
  onWorksheets: () => void;
  onRemove: (playerId: string) => void;
  onPrivacy: () => void;
  onSignedOut: () => void;
  onBack: () => void;
}

const ROW_HEIGHT = 100;
/** The title and the account's rows. */
const ABOVE_PROFILES = 340;

export function GrownUpSettings({
  onAdultHome,
  onWorksheets,
  onRemove,
  onPrivacy,
  onSignedOut,
  onBack,
}: Props): ReactNode {
  const adult = useAdult();
  const players = usePlayers();
  const everyone = useInViewFirst(players, ROW_HEIGHT, { taken: ABOVE_PROFILES });
  const { wide } = useViewport();
  const rowsFillView =
    !wide && everyone !== players && everyone.every(({ profile }) => !profile.enrolment);
  return (
    <Screen header={<TitleBar title={t('grownUps')} onBack={onBack} />}>
      <Spread>
        <Column>
          <UnreadableRows />
          <RemovedProfiles />
          <Section title={t('account.title')}>
            <AccountRows onAdultHome={onAdultHome} onSignedOut={onSignedOut} />
            <MenuRow
              lead={<PictureWell name="lock" hue="gold" size={44} />}
              label={t('privacy')}
              detail={t('privacyDetail')}
              onPress={onPrivacy}
            />
          </Section>
          <StartingPointRows everyone={everyone} />
        </Column>
        <Column>
          {!rowsFillView && (
            <Section title={t('device')}>
              <WorksheetsRow onPress={onWorksheets} />
              <PreferenceRows />
              <ErrorLogRow />
            </Section>
          )}
          {adult?.role === 'teacher' && <ClassRows uid={adult.uid} />}
          {everyone.length > 0 && (
            <FurtherDown>
              <Section title={t('profiles')}>
                {everyone.map(({ id, profile }) => (
                  <MenuRow
                    key={id}
                    lead={<Avatar id={profile.avatarId} size={44} />}
                    label={t('remove', { name: profile.nickname })}
                    onPress={() => onRemove(id)}
                  />
                ))}
              </Section>
            </FurtherDown>
          )}
        </Column>
      </Spread>
      <SparePond />
    </Screen>
  );
}

function ClassRows({ uid }: { uid: string }): ReactNode {
  const classes = useAdultLive(uid, (server) => server.watchClasses);
  const [doomed, setDoomed] = useState<SchoolClass | null>(null);
  const close = (): void => setDoomed(null);
  if (classes.value?.length === 0) return null;

  return (
    <Section title={t('classes')}>
      {classes.value?.map((each) => (
        <MenuRow
          key={each.id}
          lead={<PictureWell name="school" hue="blue" size={44} />}
          label={t('deleteClass', { name: each.name })}
          onPress={() => setDoomed(each)}
        />
      )) ?? <Waiting on={[classes]} />}
      {doomed && (
        <Dialog named title={doomed.name} onClose={close}>
          <DeleteClass schoolClass={doomed} onDone={close} />
        </Dialog>
      )}
    </Section>
  );
}
