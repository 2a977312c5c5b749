import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Problem } from '../feedback/Problem';
import { Pinned, Unpinned } from '../text/Pinned';
import { measure, palette, space } from '../tokens';
import { useViewport } from './useViewport';

interface Props {
  /** These stay in place while the rest scrolls. */
  header?: ReactNode;
  footer?: ReactNode;
  /** What stops the footer's action, or needs a second thought first. */
  problem?: string | null;
  /** Drawn behind everything, out to the edges of the glass. */
  backdrop?: ReactNode;
  /** Keeps to one readable column on a wide screen. */
  column?: boolean;
  /** Never scrolls: the children fit themselves to the room. */
  fixed?: boolean;
  scroller?: Ref<ScrollView>;
  children: ReactNode;
}

/** Every screen's frame: safe areas, the keyboard, scrolling and a greatest width. */
export function Screen({
  header,
  footer,
  problem,
  backdrop,
  column,
  fixed,
  scroller,
  children,
}: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const { tablet, low, wide, largeText } = useViewport();
  // A phone on its side has no height to spare, so its footer shares the header's row.
  const footerOnTop = low && wide && Boolean(header) && Boolean(footer);
  const readable = largeText ? measure.broadColumn : measure.column;
  const rim = low ? space.gap : space.md;
  const band = [
    styles.band,
    {
      maxWidth: column && !footerOnTop ? readable : measure.spread,
      paddingHorizontal: tablet ? space.lg : space.md,
    },
  ];
  const foot = { paddingBottom: Math.max(insets.bottom, rim) };
  const body = [
    band,
    header ? styles.underHeader : null,
    footer && !footerOnTop ? styles.overFooter : foot,
  ];

  return (
    <View role="main" style={styles.page}>
      {backdrop}
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.fill,
          {
            paddingTop: Math.max(insets.top + space.xs, rim),
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        <Pinned>
          {footerOnTop ? (
            <View style={[band, styles.header, styles.snug]}>
              <View style={styles.shared}>
                <View style={styles.fill}>{header}</View>
                <View style={styles.aside}>{footer}</View>
              </View>
              <Problem text={problem} />
            </View>
          ) : (
            header && <View style={[band, styles.header]}>{header}</View>
          )}
          {fixed ? (
            <View style={[body, styles.fill]}>{children}</View>
          ) : (
            <ScrollView
              ref={scroller}
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[body, styles.content]}
            >
              <Unpinned>{children}</Unpinned>
            </ScrollView>
          )}
          {footer && !footerOnTop && (
            <View style={[band, styles.footer, foot]}>
              <Problem text={problem} />
              {footer}
            </View>
          )}
        </Pinned>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page, overflow: 'hidden' },
  fill: { flex: 1 },
  band: { width: '100%', alignSelf: 'center', gap: space.gap },
  header: { paddingBottom: space.sm },
  snug: { gap: space.xs },
  shared: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
  aside: { minWidth: '34%', maxWidth: '56%', gap: space.xs },
  footer: { paddingTop: space.sm },
  underHeader: { paddingTop: space.xs },
  overFooter: { paddingBottom: space.sm },
  content: { flexGrow: 1 },
});
