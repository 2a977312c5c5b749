import type { ReactNode } from 'react';
import { AddToDevice } from '@/features/profiles';
import { callAsAdult, reachAsAdult } from '@/services/accounts';
import { reasonOf } from '@/services/errors';
import type { SchoolClass } from '@/services/server';
import { failureText, MenuDialog, showToast, words } from '@/ui';
import { ClassNameForm } from '../ClassNameForm';
import { DeleteClass } from '../DeleteClass';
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
  const rename = async (to: string): Promise<void> =>
    (await reachAsAdult()).renameClass(classId, to).then(onClose);
  const endCode = (): void =>
    void callAsAdult('endCode', { classId }).catch((error: unknown) =>
      showToast(failureText(reasonOf(error)), 'bad'),
    );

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
        { icon: 'print', label: t('detail.worksheets'), act: onWorksheets },
        {
          icon: 'pencil',
          label: t('detail.rename'),
          step: <ClassNameForm starting={name} submitLabel={words('save')} onSubmit={rename} />,
        },
        joinCode !== null && { icon: 'ban', label: t('code.end'), act: endCode },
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
