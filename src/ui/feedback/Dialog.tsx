import {
  createContext,
  use,
  useCallback,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RoundButton } from '../controls/RoundButton';
import { TapShield } from '../controls/TapShield';
import { Row } from '../layout/stacks';
import { ScreenInUse, useSystemBack } from '../layout/useSystemBack';
import { useViewport } from '../layout/useViewport';
import { Pinned, Unpinned } from '../text/Pinned';
import { Txt } from '../text/Txt';
import { words } from '../text/words';
import { measure, palette, radius, shadow, space } from '../tokens';
import { useAnnouncement } from './announce';
import { DialogDrafts, useDrafts } from './drafts';
import { Problem } from './Problem';
import { StakeQuestion } from './StakeQuestion';
import { NoteStake, stakeText, type Stake } from './stakes';

interface Props {
  title: string;
  /** The title holds a user's own text, so it is set in the fuller font. */
  named?: boolean;
  /** Asks before it closes. A changed `Field` has it do so by itself. */
  unsaved?: boolean;
  onClose: () => void;
  /** Stays in view while the rest scrolls. */
  footer?: ReactNode;
  /** A form's one button. It ends the dialog, or stands beside the title on a phone on its side. */
  action?: ReactNode;
  /** What stops the action. */
  problem?: string | null;
  children: ReactNode;
}

/** Where a page leaves what its Close does, so that Back does the same. */
const PageClose = createContext<Ref<() => void>>(null);

/**
 * Open while mounted. iOS can't present a modal while another is leaving, so a flow of several
 * steps keeps one Dialog mounted and changes what is in it.
 */
export function Dialog(props: Props): ReactNode {
  return (
    <DialogFrame title={props.title}>
      <DialogPage {...props} />
    </DialogFrame>
  );
}

/** A dialog's sheet alone, for a flow whose steps each draw a `DialogPage`. */
export function DialogFrame({ title, children }: Pick<Props, 'title' | 'children'>): ReactNode {
  const insets = useSafeAreaInsets();
  const { largeText, low } = useViewport();
  const closePage = useRef<() => void>(null);
  const back = (): void => closePage.current?.();
  useSystemBack(back);
  const shown = use(ScreenInUse);
  const drafts = useDrafts(shown);
  if (!shown) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={back}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          style={[
            styles.sheet,
            low && styles.low,
            largeText && styles.broad,
            { marginTop: insets.top + space.gap, marginBottom: insets.bottom + space.gap },
          ]}
        >
          <PageClose value={closePage}>
            <DialogDrafts value={drafts}>{children}</DialogDrafts>
          </PageClose>
        </View>
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
}

export function DialogPage({
  title,
  named,
  unsaved,
  onClose,
  footer,
  action,
  problem,
  children,
}: Props): ReactNode {
  const { low } = useViewport();
  const { asked, note, close } = useClosing(onClose, unsaved);
  useImperativeHandle(use(PageClose), () => close);
  const question = asked && stakeText(`${asked}.title`);
  useAnnouncement(question);
  const foot = footer ?? (!low && action);

  return (
    <NoteStake value={note}>
      <Pinned>
        <Row style={[styles.head, low && styles.lowHead]}>
          <Txt role="heading" look={named && !asked ? 'name' : 'title'} grow>
            {question ?? title}
          </Txt>
          {low && action && (
            <View collapsable={false} style={asked && styles.hidden}>
              {action}
            </View>
          )}
          <RoundButton icon="close" label={words('close')} onPress={close} />
        </Row>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={asked && styles.hidden}
          contentContainerStyle={styles.body}
        >
          <Unpinned>{children}</Unpinned>
        </ScrollView>
        {Boolean(foot || problem) && (
          <View
            collapsable={false}
            style={[styles.body, low && styles.lowFoot, asked && styles.hidden]}
          >
            <Problem text={problem} />
            {foot}
          </View>
        )}
      </Pinned>
      {asked && (
        <ScrollView contentContainerStyle={styles.body}>
          <StakeQuestion stake={asked} onStay={close} onLeave={onClose} />
        </ScrollView>
      )}
    </NoteStake>
  );
}

/** `close` asks first if anything is at stake, and closes only the question while that is shown. */
function useClosing(onClose: () => void, unsaved = false) {
  const stakes = useRef<Stake[]>([]);
  const [asked, setAsked] = useState<Stake>();

  const note = useCallback((stake: Stake) => {
    stakes.current.push(stake);
    return () => {
      stakes.current.splice(stakes.current.indexOf(stake), 1);
      setAsked(undefined);
    };
  }, []);

  function close(): void {
    if (asked) return setAsked(undefined);
    if (!unsaved && stakes.current.length === 0) return onClose();
    Keyboard.dismiss();
    setAsked(stakes.current.includes('sending') ? 'sending' : 'unsaved');
  }
  return { asked, note, close };
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.gap,
    backgroundColor: palette.scrim,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: measure.dialog,
    borderRadius: radius.xl,
    backgroundColor: palette.page,
    overflow: 'hidden',
    ...shadow.floating,
  },
  low: { maxWidth: measure.column },
  broad: { maxWidth: measure.broadColumn },
  hidden: { display: 'none' },
  head: { padding: space.md, paddingLeft: space.md + space.xs, paddingBottom: space.xs },
  body: { gap: space.gap, padding: space.md + space.xs, paddingTop: space.sm },
  lowHead: { paddingTop: space.sm },
  lowFoot: { gap: space.xs, paddingTop: space.xs, paddingBottom: space.gap },
});
