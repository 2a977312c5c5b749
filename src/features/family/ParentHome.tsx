import type { ReactNode } from 'react';
import { byNickname } from '@/core';
import { AdultBar, type AdultHomeProps } from '@/features/account';
import { WorksheetsRow } from '@/features/worksheets';
import { useAdultLive } from '@/services/accounts';
import { usePlayers } from '@/services/players';
import {
  Button,
  MenuRow,
  EmptyState,
  PictureWell,
  Screen,
  Section,
  Shore,
  Tiles,
  useViewport,
  Waiting,
} from '@/ui';
import { ChildCard, DeviceOnlyCard, type ChildActions } from './childCards';
import { RequestCard } from './RequestCard';
import { t } from './strings';

interface Props extends AdultHomeProps, ChildActions {
  onAddChild: () => void;
}

export function ParentHome(props: Props): ReactNode {
  const { wide, tight, tablet } = useViewport();
  const columns = wide && !tight ? 2 : 1;
  const { uid } = props.adult;
  const children = useAdultLive(uid, (server) => server.watchChildren);
  const requests = useAdultLive(uid, (server) => server.watchOwnRequests).value ?? [];
  const deviceOnly = usePlayers().filter(
    ({ id, profile }) =>
      !profile.enrolment &&
      !requests.some(({ profileId, state }) => profileId === id && state !== 'declined'),
  );

  return (
    <Screen
      backdrop={tablet && <Shore />}
      header={<AdultBar title={t('title')} {...props} />}
      footer={<Button centered icon="person-add" label={t('add')} onPress={props.onAddChild} />}
    >
      {requests.map((request) => (
        <RequestCard key={request.id} request={request} />
      ))}
      {!children.value && <Waiting on={[children]} />}
      {children.value?.length === 0 && deviceOnly.length === 0 && (
        <EmptyState mood="waving" title={t('none')} detail={t('noneDetail')} />
      )}
      {children.value && children.value.length > 0 && (
        <Tiles columns={columns}>
          {byNickname(children.value).map((child) => (
            <ChildCard key={child.id} child={child} {...props} />
          ))}
        </Tiles>
      )}
      {deviceOnly.length > 0 && (
        <Section title={t('deviceOnly.title')}>
          <Tiles columns={columns}>
            {deviceOnly.map((player) => (
              <DeviceOnlyCard key={player.id} player={player} onJoinClass={props.onJoinClass} />
            ))}
          </Tiles>
        </Section>
      )}
      <Tiles columns={columns}>
        <MenuRow
          lead={<PictureWell name="school" hue="blue" size={44} />}
          label={t('link.title')}
          detail={t('link.detail')}
          onPress={() => props.onJoinClass(null)}
        />
        <WorksheetsRow onPress={props.onWorksheets} />
      </Tiles>
    </Screen>
  );
}
