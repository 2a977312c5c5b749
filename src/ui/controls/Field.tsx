import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useDraft } from '../feedback/drafts';
import { Problem } from '../feedback/Problem';
import { useAtStake } from '../feedback/stakes';
import { Column } from '../layout/stacks';
import { useViewport } from '../layout/useViewport';
import { Txt } from '../text/Txt';
import { palette, radius, size, space, typeface } from '../tokens';

interface FrameProps {
  label: string;
  hint?: string;
  problem?: string | null;
}

/** A label above any input, with its hint or its error below. */
export function FieldFrame({
  label,
  hint,
  problem,
  children,
}: FrameProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap="sm" style={styles.frame}>
      <Txt look="heading">{label}</Txt>
      {children}
      <Problem text={problem} />
      {!problem && hint !== undefined && (
        <Txt look="small" soft>
          {hint}
        </Txt>
      )}
    </Column>
  );
}

interface Props extends FrameProps, Omit<TextInputProps, 'style'> {
  /** Large, spaced characters, for copying from the board. */
  code?: boolean;
}

export function Field({ label, hint, problem, code, ...input }: Props): ReactNode {
  const { low } = useViewport();
  const [opening] = useState(input.value);
  useAtStake('unsaved', input.value !== opening);
  useDraft(label, input.value, input.onChangeText);
  return (
    <FieldFrame label={label} hint={hint} problem={problem}>
      <TextInput
        aria-label={label}
        autoComplete="off"
        autoCorrect={false}
        maxFontSizeMultiplier={1.6}
        placeholderTextColor={palette.softInk}
        style={[
          fieldBox,
          code && styles.code,
          input.multiline && [styles.lines, { height: low ? 140 : 240 }],
          !!problem && styles.refused,
        ]}
        {...input}
      />
    </FieldFrame>
  );
}

export const fieldBox = {
  minHeight: size.button,
  paddingLeft: space.md,
  paddingRight: space.md,
  borderRadius: radius.sm,
  borderWidth: 2,
  borderStyle: 'solid',
  borderColor: palette.outline,
  backgroundColor: palette.card,
  color: palette.ink,
  fontFamily: typeface.bold,
  fontSize: 19,
} as const;

const styles = StyleSheet.create({
  frame: { paddingTop: space.xs },
  code: { fontFamily: typeface.heavy, fontSize: 28, letterSpacing: 5, textAlign: 'center' },
  lines: { paddingTop: space.gap, paddingBottom: space.gap, textAlignVertical: 'top' },
  refused: { borderColor: palette.alarm },
});
