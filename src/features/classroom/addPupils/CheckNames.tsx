import { useRef, useState, type ReactNode } from 'react';
import { View, type ScrollView } from 'react-native';
import { checkRoster, nicknameKey, type RemovedPupil, type RosterDraft } from '@/core';
import { callAsAdult } from '@/services/accounts';
import { randomId } from '@/services/random';
import {
  Button,
  Card,
  Screen,
  showToast,
  SparePond,
  TickRow,
  TitleBar,
  Txt,
  useAction,
  useSystemBack,
  useViewport,
} from '@/ui';
import { NameRow } from './NameRow';
import { t } from './strings';

interface Props {
  classId: string;
  drafts: RosterDraft[];
  taken: string[];
  removed: RemovedPupil[];
  onChange: (drafts: RosterDraft[]) => void;
  onBack: () => void;
  onDone: () => void;
}

/** Below this height, a second button and the keyboard would leave the names no room. */
const TALL = 760;

/** What each line of a list became, for the teacher to correct before anything is sent. */
export function CheckNames({
  classId,
  drafts,
  taken,
  removed,
  onChange,
  onBack,
  onDone,
}: Props): ReactNode {
  const { height } = useViewport();
  const [requestId] = useState(randomId);
  const [tried, setTried] = useState(false);
  const [declined, setDeclined] = useState<Record<string, boolean>>({});
  const scroller = useRef<ScrollView>(null);
  const rowTops = useRef<number[]>([]);
  const action = useAction();
  useSystemBack(onBack);

  // Against the live roster, so after a lost reply these show as in the class, with nothing to send.
  const entries = checkRoster(drafts, taken).map((entry) => ({
    ...entry,
    former: removed.find(({ nickname }) => nicknameKey(nickname) === nicknameKey(entry.nickname)),
  }));
  const added = entries.filter(({ state }) => state === 'new');
  const problems = entries.filter(({ state }) => state === 'problem');
  const count = added.length + problems.length;

  async function add(): Promise<void> {
    const returning = added.filter(({ former }) => former && !declined[former.pupilId]);
    await callAsAdult('addPupils', {
      requestId,
      classId,
      nicknames: added
        .filter((entry) => !returning.includes(entry))
        .map(({ nickname }) => nickname),
      returningIds: returning.map(({ former }) => former!.pupilId),
    });
    showToast(t('check.added', { count }));
    onDone();
  }

  function submit(): void {
    setTried(true);
    if (problems[0])
      scroller.current?.scrollTo({ y: rowTops.current[entries.indexOf(problems[0])] });
    else if (count > 0) action.run(add);
    else onDone();
  }

  const toFix = tried && problems.length > 0 ? t('check.toFix', { count: problems.length }) : null;
  return (
    <Screen
      column
      scroller={scroller}
      header={<TitleBar title={t('check.title')} onBack={onBack} />}
      problem={count > 0 ? (toFix ?? action.problem) : null}
      footer={
        <>
          {height >= TALL && !toFix && (
            <Button hue="white" label={t('check.toList')} onPress={onBack} />
          )}
          <Button
            icon={count > 0 ? 'person-add' : 'checkmark'}
            label={t('check.submit', { count })}
            busy={action.busy}
            onPress={submit}
          />
        </>
      }
    >
      <Txt look="small" soft>
        {t(count > 0 ? 'check.detail' : 'check.nobodyNew')}
      </Txt>
      <Card gap="sm">
        {entries.map(({ former, ...entry }, place) => (
          <View
            key={place}
            onLayout={({ nativeEvent }) => (rowTops.current[place] = nativeEvent.layout.y)}
          >
            <NameRow
              entry={entry}
              onChange={(change) =>
                onChange(
                  drafts.map((draft, at) => (at === place ? { ...draft, ...change } : draft)),
                )
              }
            >
              {former && entry.state === 'new' && (
                <TickRow
                  hue="blue"
                  label={t('returning.label', { name: former.nickname })}
                  detail={t(declined[former.pupilId] ? 'returning.off' : 'returning.on')}
                  on={!declined[former.pupilId]}
                  onChange={(on) => setDeclined({ ...declined, [former.pupilId]: !on })}
                />
              )}
            </NameRow>
          </View>
        ))}
      </Card>
      <SparePond mood={problems.length > 0 ? 'thinking' : 'waving'} />
    </Screen>
  );
}
