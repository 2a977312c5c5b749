import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { MOST_CLASS_PUPILS, type RosterDraft, type RosterEntry } from '@/core';
import { nicknameProblemText } from '@/features/profiles';
import {
  Column,
  fieldBox,
  Icon,
  palette,
  PillButton,
  Problem,
  Row,
  size,
  space,
  Tag,
  Tappable,
  Txt,
  textLooks,
  useViewport,
} from '@/ui';
import { t } from './strings';

interface Props {
  entry: RosterEntry;
  onChange: (change: Partial<RosterDraft>) => void;
  /** Shown beneath the row. */
  children?: ReactNode;
}

function problemText({ reason, couldBe = '' }: RosterEntry): string | null {
  switch (reason) {
    case undefined:
      return null;
    case 'repeated':
    case 'overLimit':
    case 'oneOrTwo':
    case 'whichOne':
      return t(`problem.${reason}`, { name: couldBe, most: MOST_CLASS_PUPILS });
    default:
      return nicknameProblemText(reason);
  }
}

/** A line as it was pasted, beside its nickname or the reason that it has none. */
export function NameRow({ entry, onChange, children }: Props): ReactNode {
  const { text, state, skipped, couldBe = '' } = entry;
  const { largeText } = useViewport();
  // The field stays while it is typed in, though "Ben" on the way to "Benji" is in the class.
  const [typing, setTyping] = useState(false);
  const settled = skipped ?? (state === 'present' ? state : null);
  const tag = settled && (
    <Tag
      hue={skipped ? 'sand' : 'blue'}
      icon={skipped ? 'remove-circle' : 'checkmark-circle'}
      label={t(`state.${settled}`)}
    />
  );

  function setLeftOut(leftOut: boolean): void {
    setTyping(!leftOut);
    onChange({ skipped: leftOut ? 'leftOut' : undefined });
  }

  return (
    <Column gap="sm">
      <Column gap="sm" style={!largeText && styles.beside}>
        <Txt look="small" soft numberOfLines={2} style={!largeText && styles.pasted}>
          {text}
        </Txt>
        <Row gap="none" grow={!largeText}>
          {settled && !typing ? (
            <Tappable
              aria-label={t('check.change', { text, state: t(`state.${settled}`) })}
              onPress={() => setLeftOut(false)}
              style={[styles.beside, styles.settled]}
            >
              {tag}
            </Tappable>
          ) : (
            <>
              <TextInput
                aria-label={t('check.nickname', { text })}
                autoFocus={typing}
                autoCapitalize="words"
                autoComplete="off"
                autoCorrect={false}
                enterKeyHint="done"
                maxFontSizeMultiplier={1.6}
                value={entry.nickname}
                onChangeText={(nickname) =>
                  onChange({ nickname, unclear: false, couldBe: undefined })
                }
                onFocus={() => setTyping(true)}
                onBlur={() => setTyping(false)}
                style={[fieldBox, styles.field, state === 'problem' && styles.refused]}
              />
              <Tappable
                aria-label={t('check.leaveOut', { text })}
                onPress={() => setLeftOut(true)}
                style={styles.cross}
              >
                <Icon name="close" size={22} />
              </Tappable>
            </>
          )}
        </Row>
      </Column>
      {typing && tag && <Row style={styles.end}>{tag}</Row>}
      <Problem text={problemText(entry)} />
      {entry.reason === 'whichOne' && (
        <Row style={styles.end}>
          <PillButton
            hue="blue"
            icon="checkmark"
            label={t('check.isThisOne', { name: couldBe })}
            onPress={() => onChange({ nickname: couldBe })}
          />
        </Row>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row', alignItems: 'center' },
  pasted: { width: '36%' },
  settled: { flex: 1, minHeight: size.touch },
  field: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    paddingLeft: space.gap,
    paddingRight: space.xs,
    ...textLooks.strong,
    // On iOS a line height pushes a field's text off centre.
    lineHeight: undefined,
  },
  refused: { borderColor: palette.alarm },
  cross: {
    width: size.touch,
    height: size.touch,
    marginRight: -space.gap,
    alignItems: 'center',
    justifyContent: 'center',
  },
  end: { justifyContent: 'flex-end' },
});
