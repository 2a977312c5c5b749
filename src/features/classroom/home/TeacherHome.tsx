import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AdultBar, type AdultHomeProps } from '@/features/account';
import { WorksheetsRow } from '@/features/worksheets';
import { callAsAdult, useAdultLive } from '@/services/accounts';
import { randomId } from '@/services/random';
import { useOnline } from '@/services/server';
import {
  Button,
  Dialog,
  InfoCard,
  MenuRow,
  EmptyState,
  PictureWell,
  Screen,
  Shore,
  Tiles,
  useViewport,
  Waiting,
} from '@/ui';
import { ClassNameForm } from '../ClassNameForm';
import { t as classText } from '../strings';
import { ClassCard } from './ClassCard';
import { t } from './strings';

interface Props extends AdultHomeProps {
  onClass: (classId: string) => void;
  onFamily: () => void;
}

const CLASS_HUES = ['blue', 'green', 'pink', 'gold', 'purple'] as const;

export function TeacherHome({ onClass, onFamily, ...home }: Props): ReactNode {
  const { width, wide, tight, sideways, tablet } = useViewport();
  const classes = useAdultLive(home.adult.uid, (server) => server.watchClasses);
  const online = useOnline();
  const inOrder = [...(classes.value ?? [])].sort((one, other) => one.createdAt - other.createdAt);
  const empty = classes.value?.length === 0;
  const across = wide && !tight ? 2 : 1;
  // Three classes share a sideways tablet's width, and two share an upright one's height.
  const fitting = sideways && across > 1 && width >= 1000 && inOrder.length === 3 ? 3 : across;
  const columns = inOrder.length <= (sideways ? 1 : 2) ? 1 : fitting;
  const rows = inOrder.flatMap((_, place) =>
    place % columns ? [] : [inOrder.slice(place, place + columns)],
  );
  // Made when the dialog opens, so that a retry can't create a second class.
  const [requestId, setRequestId] = useState<string | null>(null);

  async function create(id: string, name: string): Promise<void> {
    const { classId } = await callAsAdult('createClass', { requestId: id, name });
    setRequestId(null);
    onClass(classId);
  }

  return (
    <Screen
      backdrop={tablet && empty && <Shore />}
      header={<AdultBar title={t('title')} {...home} />}
      footer={
        <Button
          centered
          icon="add"
          label={t('newClass')}
          onPress={() => setRequestId(randomId())}
        />
      }
    >
      {!classes.value && <Waiting on={[classes]} />}
      {!online && inOrder.length > 0 && (
        <InfoCard icon="cloud-offline" text={classText('detail.offline')} />
      )}
      {empty && <EmptyState mood="waving" title={t('none')} detail={t('noneDetail')} />}
      {rows.map((row, above) => (
        <Tiles key={above} columns={row.length} style={styles.fill}>
          {row.map((each) => (
            <ClassCard
              key={each.id}
              schoolClass={each}
              hue={CLASS_HUES[inOrder.indexOf(each) % CLASS_HUES.length]!}
              broad={row.length < across}
              onPress={() => onClass(each.id)}
            />
          ))}
        </Tiles>
      ))}
      <Tiles columns={across}>
        <WorksheetsRow onPress={home.onWorksheets} />
        <MenuRow
          lead={<PictureWell name="house" hue="orange" size={44} />}
          label={t('family')}
          detail={t('familyDetail')}
          onPress={onFamily}
        />
      </Tiles>
      {requestId && (
        <Dialog title={t('newClass')} onClose={() => setRequestId(null)}>
          <ClassNameForm submitLabel={t('create')} onSubmit={(name) => create(requestId, name)} />
        </Dialog>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
