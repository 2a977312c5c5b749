import type { ReactNode } from 'react';
import { may } from '@/core';
import {
  AddToDevice,
  DeleteProfile,
  LetPupilsGo,
  NicknameField,
  siblingWarning,
  useChildren,
  usePupilForm,
} from '@/features/profiles';
import { deletePupil, removeFromClass, renamePupil, undoLink, useAdult } from '@/services/accounts';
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
  const isParent = guardianId === uid;
  const leaving = isParent ? 'report.leave' : 'report.remove';

  async function leave(from: string, deleteStranded: boolean): Promise<void> {
    await removeFromClass(from, pupilId, deleteStranded);
    showToast(t('report.removed', { name }));
    if (isParent) onClose();
    else onGone();
  }

  async function unlink(): Promise<void> {
    await undoLink(pupilId);
    showToast(t('report.unlinked', { name }));
    onClose();
  }

  return (
    <MenuDialog
      title={name}
      onClose={onClose}
      items={[
        may(uid, 'rename', pupil) && {
          icon: 'pencil',
          label: t('report.rename'),
          step: <Rename pupil={pupil} onDone={onClose} />,
        },
        may(uid, 'putOnDevice', pupil) && {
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
        may(uid, classId ? 'move' : 'join', pupil) && {
          icon: 'school',
          label: t('report.join'),
          act: onJoinClass,
        },
        may(uid, 'undoLink', pupil) && {
          icon: 'link',
          label: t('report.unlink'),
          grave: true,
          step: (
            <Irreversible
              icon="link"
              warning={t('report.unlinkDetail', { name })}
              label={t('report.unlinkHold')}
              work={unlink}
            />
          ),
        },
        may(uid, 'leave', pupil) &&
          classId !== null &&
          teacherId !== null && {
            icon: 'person-remove',
            label: t(leaving),
            grave: true,
            step: (
              <LetPupilsGo
                icon="person-remove"
                teacherId={teacherId}
                pupils={[pupil]}
                warning={t(`${leaving}Detail`, { name })}
                label={t(leaving)}
                work={(deleteStranded) => leave(classId, deleteStranded)}
              />
            ),
          },
        may(uid, 'delete', pupil) && {
          icon: 'trash',
          label: t('report.delete'),
          grave: true,
          step: (
            <DeleteProfile
              name={name}
              pupil={pupil}
              erase={() => deletePupil(pupilId).then(onGone)}
            />
          ),
        },
      ]}
    />
  );
}

function Rename({ pupil, onDone }: { pupil: Pupil; onDone: () => void }): ReactNode {
  const siblings = (useChildren().value ?? []).filter(
    ({ id, guardianId }) => id !== pupil.id && guardianId === pupil.guardianId,
  );
  const form = usePupilForm(false, pupil.nickname, (name) => siblingWarning(name, siblings));
  const save = (): void =>
    form.send(({ nickname }) => renamePupil(pupil.id, nickname).then(onDone));
  const taken = form.action.failure === 'nicknameTaken' && { refusal: t('report.taken') };
  return (
    <>
      <NicknameField autoFocus onSubmitEditing={save} {...form.nickname} {...taken} />
      <Problem text={form.problem ?? form.warning} />
      <Button
        label={form.warning ? t('report.saveAnyway') : words('save')}
        busy={form.action.busy}
        onPress={save}
      />
    </>
  );
}
