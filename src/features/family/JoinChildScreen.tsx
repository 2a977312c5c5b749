import type { ReactNode } from 'react';
import { CodeField, NicknameField, usePupilForm } from '@/features/profiles';
import { adoptProfile, callAsAdult, joinChildToClass } from '@/services/accounts';
import { usePlayer } from '@/services/players';
import { Button, InfoCard, Problem, Screen, showToast, TitleBar } from '@/ui';
import { t } from './strings';

/** A child of this parent's, or a device-only profile that becomes one by joining. */
export interface Joiner {
  nickname: string;
  pupilId?: string;
  playerId?: string;
  inClass?: boolean;
}

interface Props {
  /** Null to ask for a link with a child who is in the class already. */
  child: Joiner | null;
  onBack: () => void;
}

export function JoinChildScreen({ child, onBack }: Props): ReactNode {
  const form = usePupilForm(true, child?.nickname);
  const player = usePlayer(child?.playerId);
  const { busy, failure } = form.action;
  const taken = failure === 'nicknameTaken';

  const join = (): void =>
    form.send(async ({ code, nickname }) => {
      if (child?.pupilId) await joinChildToClass(child.pupilId, nickname, code);
      else if (player) await adoptProfile(player, { code, nickname });
      showToast(t('join.joined', { name: nickname }));
      onBack();
    });
  const askForLink = (): void =>
    form.send(async (clean) => {
      await callAsAdult('requestLink', { ...clean, profileId: player?.id ?? null });
      showToast(t('link.sent'));
      onBack();
    });

  return (
    <Screen
      column
      header={<TitleBar title={t(child ? 'join.title' : 'link.title')} onBack={onBack} />}
      footer={
        <>
          <Problem text={form.problem} />
          {child && !taken ? (
            <Button icon="school" label={t('join.submit')} busy={busy} onPress={join} />
          ) : (
            <Button icon="link" label={t('link.ask')} busy={busy} onPress={askForLink} />
          )}
        </>
      }
    >
      <CodeField {...form.code} />
      <NicknameField {...form.nickname} {...(taken && { refusal: t('join.taken') })} />
      <InfoCard icon="school" text={t(child ? 'join.about' : 'link.about')} />
      {child?.inClass && <InfoCard hue="gold" icon="alert-circle" text={t('join.moving')} />}
    </Screen>
  );
}
