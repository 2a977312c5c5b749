import { useState, type ReactNode } from 'react';
import { leastUsedAvatar } from '@/core';
import { players, type Identity, type Player } from '@/services/players';
import { randomId } from '@/services/random';
import {
  Avatar,
  Button,
  Column,
  Motion,
  moves,
  Screen,
  Section,
  Shore,
  Spread,
  TitleBar,
  useLeaveQuestion,
  useViewport,
} from '@/ui';
import { AvatarGrid } from './AvatarGrid';
import { CodeField, NicknameField } from './fields';
import { t } from './strings';
import { twinProblem } from './twins';
import { usePupilForm } from './usePupilForm';

interface Props {
  title: string;
  submitLabel?: string;
  withCode?: boolean;
  /** The player whom the form is about, where there is one already. */
  starting?: Player;
  warnOf?: (nickname: string) => string | null;
  /** `requestId` stays the same however often the form is sent. */
  onSubmit: (identity: Identity, more: { code: string; requestId: string }) => Promise<unknown>;
  onBack: () => void;
}

/** A nickname and an avatar, and a class code where one is needed. */
export function NewProfileScreen({
  title,
  submitLabel = t('form.go'),
  withCode = false,
  starting,
  warnOf,
  onSubmit,
  onBack,
}: Props): ReactNode {
  const { height, tablet } = useViewport();
  const form = usePupilForm(withCode, starting?.profile.nickname, warnOf);
  const { back, question } = useLeaveQuestion(form.edited && !form.action.busy, onBack);
  const [refused, setRefused] = useState<Identity | null>(null);
  const [requestId] = useState(randomId);
  const [avatarId, setAvatarId] = useState(
    () =>
      starting?.profile.avatarId ??
      leastUsedAvatar(players.getState().map(({ profile }) => profile.avatarId)),
  );
  const typed = { nickname: form.nickname.value, avatarId };
  const stillRefused = refused?.nickname === typed.nickname && refused.avatarId === avatarId;

  function submit(): void {
    if (twinProblem(typed, starting?.id)) return setRefused(typed);
    form.send(({ nickname, code }) => onSubmit({ nickname, avatarId }, { code, requestId }));
  }

  return (
    <Screen
      backdrop={tablet && <Shore />}
      scroller={form.scroller}
      header={<TitleBar title={title} onBack={back} />}
      problem={stillRefused ? twinProblem(typed, starting?.id) : (form.problem ?? form.warning)}
      footer={
        <Button
          centered
          icon="checkmark-circle"
          label={form.warning ? t('form.anyway') : submitLabel}
          busy={form.action.busy}
          onPress={submit}
        />
      }
    >
      <Spread short>
        <Column>
          {height >= 700 && (
            <Column center>
              <Motion key={avatarId} move={moves.pop}>
                <Avatar id={avatarId} size={tablet ? 180 : 96} />
              </Motion>
            </Column>
          )}
          {withCode && <CodeField {...form.code} />}
          <NicknameField {...form.nickname} onSubmitEditing={submit} />
        </Column>
        <Section title={t('form.avatar')}>
          <AvatarGrid columns={tablet ? 6 : 4} chosen={avatarId} onChoose={setAvatarId} />
        </Section>
      </Spread>
      {question}
    </Screen>
  );
}
