import { useState, type ReactNode } from 'react';
import { AdultBar, type AdultHomeProps } from '@/features/account';
import { WorksheetsRow } from '@/features/worksheets';
import { callAsAdult, useAdultLive } from '@/services/accounts';
import { randomId } from '@/services/random';
import { once, type SchoolClass } from '@/services/server';
import {
  Button,
  Dialog,
  MenuRow,
  EmptyState,
  PictureWell,
  Screen,
  Section,
  Shore,
  Tag,
  Tiles,
  useNow,
  useViewport,
  Waiting,
} from '@/ui';
import { ClassNameForm } from './ClassNameForm';
import { workingCode } from './joinCode';
import { t } from './strings';

interface Props extends AdultHomeProps {
  /** Pupils are counted again whenever this screen comes back to the front. */
  inFront: boolean;
  onClass: (classId: string) => void;
  onFamily: () => void;
}

const CLASS_HUES = ['blue', 'green', 'pink', 'gold', 'purple'] as const;

export function TeacherHome({ inFront, onClass, onFamily, ...home }: Props): ReactNode {
  const { wide, tight, tablet } = useViewport();
  const columns = wide && !tight ? 2 : 1;
  const classes = useAdultLive(home.adult.uid, (server) => server.watchClasses);
  // Made when the dialog opens, so that a retry can't create a second class.
  const [requestId, setRequestId] = useState<string | null>(null);

  async function create(id: string, name: string): Promise<void> {
    const { classId } = await callAsAdult('createClass', { requestId: id, name });
    setRequestId(null);
    onClass(classId);
  }

  return (
    <Screen
      backdrop={tablet && <Shore />}
      header={<AdultBar title={t('home.title')} {...home} />}
      footer={
        <Button
          centered
          icon="add"
          label={t('home.newClass')}
          onPress={() => setRequestId(randomId())}
        />
      }
    >
      {!classes.value && <Waiting on={[classes]} />}
      {classes.value?.length === 0 && (
        <EmptyState mood="waving" title={t('home.none')} detail={t('home.noneDetail')} />
      )}
      <Tiles columns={columns}>
        {[...(classes.value ?? [])]
          .sort((one, other) => one.createdAt - other.createdAt)
          .map((each, index) => (
            <ClassRow
              key={each.id}
              schoolClass={each}
              place={index}
              counting={inFront}
              onPress={() => onClass(each.id)}
            />
          ))}
      </Tiles>
      <Section title={t('detail.more')}>
        <Tiles columns={columns}>
          <WorksheetsRow onPress={home.onWorksheets} />
          <MenuRow
            lead={<PictureWell name="house" hue="orange" size={44} />}
            label={t('home.family')}
            detail={t('home.familyDetail')}
            onPress={onFamily}
          />
        </Tiles>
      </Section>
      {requestId && (
        <Dialog title={t('home.newClass')} onClose={() => setRequestId(null)}>
          <ClassNameForm
            submitLabel={t('home.create')}
            onSubmit={(name) => create(requestId, name)}
          />
        </Dialog>
      )}
    </Screen>
  );
}

interface RowProps {
  schoolClass: SchoolClass;
  place: number;
  counting: boolean;
  onPress: () => void;
}

function ClassRow({ schoolClass, place, counting, onPress }: RowProps): ReactNode {
  const { id, name } = schoolClass;
  const { width, largeText } = useViewport();
  const tight = width < 900 || largeText;
  const count = useAdultLive(counting ? id : null, (server) => once(server.countPupils(id))).value;
  const code = workingCode(schoolClass, useNow(60_000));
  return (
    <MenuRow
      lead={
        <PictureWell
          name="school"
          hue={CLASS_HUES[place % CLASS_HUES.length]!}
          size={tight ? 44 : 68}
        />
      }
      label={name}
      detail={count === undefined ? ' ' : t('pupils', { count })}
      onPress={onPress}
    >
      <Tag large={!tight} hue="sand" label={code?.text ?? t('code.none')} />
    </MenuRow>
  );
}
