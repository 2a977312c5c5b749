import type { ReactNode } from 'react';
import { AddToDevice } from '@/features/profiles';
import { classCopies, renameClass } from '@/services/accounts';
import { usePlayers } from '@/services/players';
import type { SchoolClass } from '@/services/server';
import { MenuDialog, words } from '@/ui';
import { ClassNameForm } from '../ClassNameForm';
import { DeleteClass } from '../DeleteClass';
import { CodeQuestion } from '../menu/CodeQuestion';
import { MovePupils } from '../menu/MovePupils';
import { StartingPoints } from '../menu/StartingPoints';
import { t as menuText } from '../menu/strings';
import { TakeClassOff } from '../menu/TakeClassOff';
import { t } from '../strings';

interface Props {
  schoolClass: SchoolClass;
  hasPupils: boolean;
  onAddPupils: () => void;
  onWorksheets: () => void;
  onBack: () => void;
  onClose: () => void;
}

export function ClassMenu({
  schoolClass,
  hasPupils,
  onAddPupils,
  onWorksheets,
  onBack,
  onClose,
}: Props): ReactNode {
  const { id: classId, name, joinCode } = schoolClass;
  const copies = classCopies(usePlayers(), classId);
  const rename = (to: string): Promise<void> => renameClass(classId, to).then(onClose);

  return (
    <MenuDialog
      title={name}
      onClose={onClose}
      items={[
        { icon: 'person-add', label: t('detail.addPupils'), act: onAddPupils },
        hasPupils && {
          icon: 'phone-portrait',
          label: t('detail.addToDevice'),
          step: (
            <AddToDevice whom={{ classId }} explanation={t('detail.addDetail')} onDone={onClose} />
          ),
        },
        copies.length > 0 && {
          icon: 'exit',
          label: menuText('takeOff.title'),
          step: <TakeClassOff name={name} copies={copies} onDone={onClose} />,
        },
        hasPupils && {
          icon: 'flag',
          label: menuText('start.title'),
          page: <StartingPoints classId={classId} onClose={onClose} />,
        },
        hasPupils && {
          icon: 'people',
          label: menuText('move.title'),
          page: <MovePupils classId={classId} onClose={onClose} />,
        },
        { icon: 'print', label: t('detail.worksheets'), act: onWorksheets },
        {
          icon: 'pencil',
          label: t('detail.rename'),
          step: <ClassNameForm starting={name} submitLabel={words('save')} onSubmit={rename} />,
        },
        joinCode !== null && {
          icon: 'ban',
          label: t('code.end'),
          step: (
            <CodeQuestion
              call="endCode"
              classId={classId}
              detail={menuText('code.endDetail')}
              label={t('code.end')}
              onClose={onClose}
            />
          ),
        },
        {
          icon: 'trash',
          label: t('detail.delete'),
          grave: true,
          step: <DeleteClass schoolClass={schoolClass} onDone={onBack} />,
        },
      ]}
    />
  );
}
