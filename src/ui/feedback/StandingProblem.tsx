import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../art';
import { Row } from '../layout/stacks';
import { useBox } from '../layout/useBox';
import { Txt } from '../text/Txt';
import { hues, space } from '../tokens';
import { useAnnouncement } from './announce';

interface Props {
  text: string | null;
  children: ReactNode;
}

/** A strip across the top for as long as there is `text`. Screens keep clear of it, as of a status bar. */
export function StandingProblem({ text, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const [box, onLayout] = useBox();
  const top = text && box ? box.height : insets.top;
  const below = useMemo(() => ({ ...insets, top }), [insets, top]);
  useAnnouncement(text);

  const clear = {
    paddingTop: insets.top + space.xs,
    paddingLeft: insets.left + space.md,
    paddingRight: insets.right + space.md,
  };
  return (
    <SafeAreaInsetsContext value={below}>
      {children}
      {text && (
        <Row center role="alert" onLayout={onLayout} style={[styles.strip, clear]}>
          <Icon name="alert-circle" size={20} />
          <Txt look="tag" maxFontSizeMultiplier={1.3}>
            {text}
          </Txt>
        </Row>
      )}
    </SafeAreaInsetsContext>
  );
}

const styles = StyleSheet.create({
  strip: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingBottom: space.xs,
    borderBottomWidth: 2,
    borderColor: hues.coral.face,
    backgroundColor: hues.coral.tint,
  },
});
