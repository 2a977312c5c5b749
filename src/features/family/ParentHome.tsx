import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AdultBar, type AdultHomeProps } from '@/features/account';
import { PupilMenu } from '@/features/progress';
import { WorksheetsRow } from '@/features/worksheets';
import type { Pupil } from '@/services/server';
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
import { ChildCard, type ChildActions, type Room } from './child/ChildCard';
import { joinerOf } from './joiner';
import { ParentlessCard } from './ParentlessCard';
import { RequestCard } from './RequestCard';
import { t } from './strings';
import { useFamily } from './useFamily';

interface Props extends AdultHomeProps, ChildActions {
  onAddChild: () => void;
}

/** From this width, three cards side by side are each as wide as on a small phone. */
const THREE_ABREAST = 1000;

export function ParentHome(props: Props): ReactNode {
  const { width, wide, tight, tablet } = useViewport();
  const { live, children, requests, parentless } = useFamily();
  // Kept here, because turning the device lays the cards out afresh.
  const [managedId, setManagedId] = useState<string | null>(null);
  const managed = children.find(({ id }) => id === managedId);
  const closeMenu = (): void => setManagedId(null);

  const pair = wide && !tight ? 2 : 1;
  const broad = pair > 1 && width >= THREE_ABREAST;
  const columns = Math.min(children.length, broad && children.length % 3 === 0 ? 3 : pair);
  const oneRow = pair > 1 && children.length === columns;
  const empty = children.length === 0;

  function roomFor({ classId }: Pupil): Room {
    if (oneRow && columns === 1) return 'page';
    // A card with no class is shorter than its neighbours, and the frog makes up the difference.
    const shorter = !classId && children.some((child) => child.classId);
    return tablet && (oneRow || shorter) ? 'tall' : 'card';
  }

  const addRow = !empty && (
    <MenuRow
      lead={<PictureWell name="hatchling" hue="gold" size={44} />}
      label={t('add')}
      spoken={t('add')}
      detail={t('addDetail')}
      onPress={props.onAddChild}
    />
  );

  return (
    <Screen
      backdrop={tablet && empty && <Shore />}
      header={<AdultBar title={t('title')} {...props} />}
      footer={
        live.value &&
        empty && <Button centered icon="person-add" label={t('add')} onPress={props.onAddChild} />
      }
    >
      {requests.map((request) => (
        <RequestCard key={request.id} request={request} />
      ))}
      {!live.value && <Waiting on={[live]} />}
      {live.value && empty && parentless.length === 0 && (
        <EmptyState mood="waving" title={t('none')} detail={t('noneDetail')} />
      )}
      {!empty && (
        <Tiles columns={columns} style={oneRow && styles.fill}>
          {children.map((child, place) => (
            <ChildCard
              key={child.id}
              child={child}
              room={roomFor(child)}
              lower={place >= columns}
              onManage={() => setManagedId(child.id)}
              {...props}
            />
          ))}
        </Tiles>
      )}
      {parentless.length > 0 && (
        <Section title={t('parentless.title')}>
          <Tiles columns={pair}>
            {parentless.map((player) => (
              <ParentlessCard
                key={player.id}
                player={player}
                family={children}
                onJoinClass={props.onJoinClass}
              />
            ))}
          </Tiles>
        </Section>
      )}
      {!broad && addRow}
      <Tiles columns={broad && addRow ? 3 : pair}>
        {broad && addRow}
        <MenuRow
          lead={<PictureWell name="school" hue="blue" size={44} />}
          label={t('link.title')}
          detail={t('link.detail')}
          onPress={() => props.onJoinClass(null)}
        />
        <WorksheetsRow onPress={props.onWorksheets} />
      </Tiles>
      {managed && (
        <PupilMenu
          pupil={managed}
          onJoinClass={() => props.onJoinClass(joinerOf(managed))}
          onGone={closeMenu}
          onClose={closeMenu}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
