import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { Icon } from '../art';
import { useViewport } from '../layout/useViewport';
import { Motion } from '../motion/Motion';
import { moves } from '../motion/moves';
import { Pinned } from '../text/Pinned';
import { Txt } from '../text/Txt';
import { hues, measure, radius, shadow, size, space } from '../tokens';
import { useAnnouncement } from './announce';

interface Message {
  text: string;
  tone: 'good' | 'bad' | 'news';
}

const SHOWN_MS = 4000;
/** The room that a standing problem leaves for Pause or Back. */
const CORNER_BUTTON = space.md + size.touch + space.xs;
const TONES = {
  good: { hue: hues.green, icon: 'checkmark-circle' },
  bad: { hue: hues.coral, icon: 'alert-circle' },
  news: { hue: hues.blue, icon: 'information-circle' },
} as const;

const useMessage = create<Message | null>(() => null);

export function showToast(text: string, tone: Message['tone'] = 'good'): void {
  useMessage.setState({ text, tone }, true);
}

/** Draws toasts over the whole app. A `standing` problem shows for as long as it is given. */
export function ToastHost({ standing }: { standing: string | null }): ReactNode {
  const passing = useMessage();
  const { low } = useViewport();
  const insets = useSafeAreaInsets();
  const message: Message | null = passing ?? (standing ? { text: standing, tone: 'bad' } : null);
  useAnnouncement(message?.text);

  useEffect(() => {
    if (!passing) return;
    const timer = setTimeout(() => useMessage.setState(null, true), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [passing]);

  if (!message) return null;
  const { hue, icon } = TONES[message.tone];
  return (
    <View
      role="alert"
      style={[
        styles.lane,
        passing
          ? { top: insets.top + space.gap }
          : { top: insets.top + space.xs, left: insets.left + CORNER_BUTTON },
        low && !passing && styles.aside,
      ]}
    >
      <Motion
        move={moves.rise}
        style={[
          styles.toast,
          !passing && styles.slim,
          { backgroundColor: hue.tint, borderColor: hue.face },
        ]}
      >
        <Icon name={icon} size={22} />
        <Pinned>
          <Txt look={passing ? 'strong' : 'tag'}>{message.text}</Txt>
        </Pinned>
      </Motion>
    </View>
  );
}

const styles = StyleSheet.create({
  lane: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    width: '100%',
    maxWidth: measure.dialog,
    padding: space.md,
    borderRadius: radius.md,
    borderWidth: 2,
    ...shadow.floating,
  },
  // What stays must leave the Game's question and keys in view.
  aside: { right: '44%' },
  slim: {
    minHeight: size.touch + space.md,
    paddingVertical: space.xs,
    paddingHorizontal: space.sm,
  },
});
