import { useState, type ReactNode } from 'react';
import { CodeField, NicknameField, usePupilForm } from '@/features/profiles';
import { addToFamily, adoptProfile, askForLink, joinChildToClass } from '@/services/accounts';
import { usePlayer } from '@/services/players';
import {
  Button,
  InfoCard,
  NoticeScreen,
  Screen,
  showToast,
  SparePond,
  TitleBar,
  useLeaveQuestion,
  Waiting,
} from '@/ui';
import { HomeProfilePicker } from './HomeProfilePicker';
import { joinerOf, type Joiner } from './joiner';
import { t } from './strings';
import { useFamily } from './useFamily';

interface Props {
  /** Null to ask for a link with a child who is in the class already. */
  child: Joiner | null;
  onBack: () => void;
}

export function JoinChildScreen({ child, onBack }: Props): ReactNode {
  const { live, children, parentless } = useFamily();
  const form = usePupilForm(true, child?.nickname);
  const [picked, setPicked] = useState<Joiner | null>();
  const { busy, failure } = form.action;
  const { back, question } = useLeaveQuestion(form.edited && !busy, onBack);
  // The offer to link has to outlast the request that takes it up, which clears the failure.
  const [takenAs, setTakenAs] = useState<string>();
  const typed = `${form.code.value} ${form.nickname.value}`;
  if (failure === 'nicknameTaken' && takenAs !== typed) setTakenAs(typed);
  const taken = takenAs === typed;

  const linking = !child || taken;
  const same = child ?? picked;
  const atHome = [...children, ...parentless].map(joinerOf).filter(({ inClass }) => !inClass);
  const asksWho = !child && atHome.length > 0;
  const unanswered = asksWho && picked === undefined;
  const player = usePlayer(same?.playerId);

  const join = (): void =>
    form.send(async ({ code, nickname }) => {
      const enrolled = player?.profile.enrolment?.pupilId;
      if (child?.pupilId) await joinChildToClass(child.pupilId, nickname, code);
      else if (enrolled)
        await addToFamily(player).then(() => joinChildToClass(enrolled, nickname, code));
      else if (player) await adoptProfile(player, { code, nickname });
      showToast(t('join.joined', { name: nickname }));
      onBack();
    });
  const ask = (): void =>
    form.send(async (clean) => {
      if (unanswered) return;
      await askForLink(clean, same?.pupilId ?? player);
      showToast(t('link.sent'));
      onBack();
    });

  const title = t(child ? 'join.title' : 'link.title');
  if (!child && !live.value) {
    return (
      <NoticeScreen title={title} onBack={onBack}>
        <Waiting on={[live]} />
      </NoticeScreen>
    );
  }
  const second = failure === 'hasGuardian';
  const refusal = second ? t('link.secondParent') : taken && t('join.taken');
  const problem = unanswered && form.code.checked ? t('link.unanswered') : form.problem;
  return (
    <Screen
      column
      scroller={form.scroller}
      header={<TitleBar title={title} onBack={back} />}
      problem={second ? null : problem}
      footer={
        linking ? (
          <Button icon="link" label={t('link.ask')} busy={busy} onPress={ask} />
        ) : (
          <Button icon="school" label={t('join.submit')} busy={busy} onPress={join} />
        )
      }
    >
      <CodeField {...form.code} />
      <NicknameField {...form.nickname} {...(refusal && { refusal })} />
      {asksWho && <HomeProfilePicker profiles={atHome} picked={picked} onPick={setPicked} />}
      {linking && same ? (
        <InfoCard hue="gold" icon="link" text={t('link.merge', { name: same.nickname })} />
      ) : (
        <InfoCard icon="school" text={t(child ? 'join.about' : 'link.about')} />
      )}
      {child?.inClass && <InfoCard hue="gold" icon="alert-circle" text={t('join.moving')} />}
      <SparePond />
      {question}
    </Screen>
  );
}
