import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { Icon } from '../art';
import { Motion } from '../motion/Motion';
import { moves } from '../motion/moves';
import { Pinned } from '../text/Pinned';
import { Txt } from '../text/Txt';
import { hues, measure, radius, shadow, space } from '../tokens';
import { useAnnouncement } from './announce';

interface Message {
  text: string;
  tone: 'good' | 'bad' | 'news';
}

const SHOWN_MS = 4000;
const TONES = {
  good: { hue: hues.green, icon: 'checkmark-circle' },
  bad: { hue: hues.coral, icon: 'alert-circle' },
  news: { hue: hues.blue, icon: 'information-circle' },
} as const;

const useMessage = create<Message | null>(() => null);

export function showToast(text: string, tone: Message['tone'] = 'good'): void {
  useMessage.setState({ text, tone }, true);
}

/** Draws toasts over the whole app. */
export function ToastHost(): ReactNode {
  const message = useMessage();
  const insets = useSafeAreaInsets();
  useAnnouncement(message?.text);

  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(() => useMessage.setState(null, true), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [message]);

  if (!message) return null;
  const { hue, icon } = TONES[message.tone];
  return (
    <View role="alert" style={[styles.lane, { top: insets.top + space.gap }]}>
      <Motion
        move={moves.rise}
        style={[styles.toast, { backgroundColor: hue.tint, borderColor: hue.face }]}
      >
        <Icon name={icon} size={22} />
        <Pinned>
          <Txt look="strong">{message.text}</Txt>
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
});
