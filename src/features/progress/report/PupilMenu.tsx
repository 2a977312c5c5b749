import type { ReactNode } from 'react';
import { whoMayDelete } from '@/core';
import { AddToDevice, DeleteProfile, NicknameField, usePupilForm } from '@/features/profiles';
import { callAsAdult, deletePupil, renamePupil, useAdult } from '@/services/accounts';
import type { Pupil } from '@/services/server';
import { Button, Irreversible, MenuDialog, Problem, showToast, words } from '@/ui';
import { t } from '../strings';

interface Props {
  pupil: Pupil;
  onJoinClass: () => void;
  /** The pupil is no longer this adult's to see. */
  onGone: () => void;
  onClose: () => void;
}

/** What a guardian or a teacher can do about their pupil. */
export function PupilMenu({ pupil, onJoinClass, onGone, onClose }: Props): ReactNode {
  const uid = useAdult()?.uid;
  const { id: pupilId, nickname: name, classId, guardianId, teacherId } = pupil;

  async function removeFrom(from: string): Promise<void> {
    await callAsAdult('removeFromClass', { classId: from, pupilId });
    showToast(t('report.removed', { name }));
    onGone();
  }

  return (
    <MenuDialog
      title={name}
      onClose={onClose}
      items={[
        {
          icon: 'pencil',
          label: t('report.rename'),
          step: <Rename pupil={pupil} onDone={onClose} />,
        },
        {
          icon: 'phone-portrait',
          label: t('report.addToDevice'),
          step: (
            <AddToDevice
              whom={{ pupilIds: [pupilId] }}
              explanation={t('report.addDetail', { name })}
              onDone={onClose}
            />
          ),
        },
        guardianId === uid && { icon: 'school', label: t('report.join'), act: onJoinClass },
        teacherId === uid &&
          classId !== null && {
            icon: 'person-remove',
            label: t('report.remove'),
            grave: true,
            step: (
              <Irreversible
                warning={t('report.removeDetail', { name })}
                label={t('report.remove')}
                work={() => removeFrom(classId)}
              />
            ),
          },
        whoMayDelete(pupil) === uid && {
          icon: 'trash',
          label: t('report.delete'),
          grave: true,
          step: <DeleteProfile name={name} erase={() => deletePupil(pupilId).then(onGone)} />,
        },
      ]}
    />
  );
}

function Rename({ pupil, onDone }: { pupil: Pupil; onDone: () => void }): ReactNode {
  const form = usePupilForm(false, pupil.nickname);
  const save = (): void =>
    form.send(({ nickname }) => renamePupil(pupil.id, nickname).then(onDone));
  const taken = form.action.failure === 'nicknameTaken' && { refusal: t('report.taken') };
  return (
    <>
      <NicknameField autoFocus onSubmitEditing={save} {...form.nickname} {...taken} />
      <Problem text={form.problem} />
      <Button label={words('save')} busy={form.action.busy} onPress={save} />
    </>
  );
}
