import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Answer } from '@/core';
import { Frog, Icon, LilyPad, Motion, moves, palette, radius, space, useViewport } from '@/ui';

interface Props {
  answers: readonly Answer[];
  total: number;
  /** The question whose pad the frog is on. */
  frogAt: number;
  hopping: boolean;
}

const PADS = 10;

/** A pad for each question, ten at a time. The top bar says the same in words. */
export const LilyTrack = memo(function LilyTrack({
  answers,
  total,
  frogAt,
  hopping,
}: Props): ReactNode {
  const { width, height, tablet } = useViewport();
  const frogSize = tablet ? 72 : height < 700 ? 38 : 48;
  const at = Math.min(frogAt, total - 1);
  const first = at - (at % PADS);
  const pads = Math.min(PADS, total - first);

  return (
    <View aria-hidden style={[styles.track, { height: frogSize * 1.12 }]}>
      <View style={[styles.water, { height: frogSize * 0.58 }]} />
      <View style={styles.pads}>
        {Array.from({ length: pads }, (_, index) => (
          <Pad
            key={index}
            correct={answers[first + index]?.correct}
            frogSize={frogSize}
            broad={width > 700}
          />
        ))}
        <Motion
          glide={{ property: 'left', ms: moves.hop.ms }}
          style={[
            styles.frog,
            { left: `${((at - first) * 100) / pads}%`, width: `${100 / pads}%` },
          ]}
        >
          <Motion move={hopping && moves.hop}>
            <Frog size={frogSize} mood={answers[at]?.correct === false ? 'thinking' : 'happy'} />
          </Motion>
        </Motion>
      </View>
    </View>
  );
});

interface PadProps {
  correct: boolean | undefined;
  frogSize: number;
  broad: boolean;
}

const Pad = memo(function Pad({ correct, frogSize, broad }: PadProps): ReactNode {
  return (
    <View style={[styles.pad, { gap: frogSize * 0.2, paddingBottom: frogSize * 0.15 }]}>
      {correct !== undefined && (
        <Icon
          name={correct ? 'checkmark' : 'close'}
          size={frogSize * 0.36}
          color={palette.softInk}
        />
      )}
      <LilyPad width={frogSize * (broad ? 0.8 : 0.62)} pale={correct === undefined} />
    </View>
  );
});

const styles = StyleSheet.create({
  track: { justifyContent: 'flex-end' },
  water: { borderRadius: radius.round, backgroundColor: palette.water },
  pads: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: space.sm,
    right: space.sm,
    flexDirection: 'row',
  },
  pad: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  frog: { position: 'absolute', top: 0, alignItems: 'center' },
});
