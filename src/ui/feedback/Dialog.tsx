import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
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

interface Props {
  title: string;
  /** The title holds a user's own text, so it is set in the fuller font. */
  named?: boolean;
  onClose: () => void;
  /** Stays in view while the rest scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/**
 * Open while mounted. iOS can't present a modal while another is leaving, so a flow of several
 * steps keeps one Dialog mounted and changes what is in it.
 */
export function Dialog(props: Props): ReactNode {
  return (
    <DialogFrame title={props.title} onClose={props.onClose}>
      <DialogPage {...props} />
    </DialogFrame>
  );
}

/** A dialog's sheet alone, for a flow whose steps each draw a `DialogPage`. */
export function DialogFrame({
  title,
  onClose,
  children,
}: Omit<Props, 'named' | 'footer'>): ReactNode {
  const insets = useSafeAreaInsets();
  const { largeText, low } = useViewport();
  useSystemBack(onClose);
  if (!use(ScreenInUse)) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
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
          {children}
        </View>
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
}

export function DialogPage({ title, named, onClose, footer, children }: Props): ReactNode {
  const { low } = useViewport();
  return (
    <Pinned>
      <Row style={[styles.head, low && styles.lowHead]}>
        <Txt role="heading" look={named ? 'name' : 'title'} grow>
          {title}
        </Txt>
        <RoundButton icon="close" label={words('close')} onPress={onClose} />
      </Row>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.body}
      >
        <Unpinned>{children}</Unpinned>
      </ScrollView>
      {footer && <View style={[styles.body, low && styles.lowFoot]}>{footer}</View>}
    </Pinned>
  );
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
  head: { padding: space.md, paddingLeft: space.md + space.xs, paddingBottom: space.xs },
  body: { gap: space.gap, padding: space.md + space.xs, paddingTop: space.sm },
  lowHead: { paddingTop: space.sm },
  lowFoot: { gap: space.xs, paddingTop: space.xs, paddingBottom: space.gap },
});
