import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Level } from '@/core';
import { line } from './artwork';
import { Drawing } from './Drawing';
import { REEDS, RIPPLES } from './pondArtwork';
import { STRETCH_LOOKS } from './stretchLooks';

/** About how long one bend of a bank is. Each is its own picture: a phone keeps a bitmap of each. */
const BEND = 380;
const WAVE = 64;
/** How far each bank reaches into the water at the ends of a bend, and in its middle. */
const REACH = { left: [16, 40], right: [40, 16] } as const;

function bank([ends, middle]: readonly [number, number], rim: number): string {
  const [end, mid] = [ends + rim, middle + rim];
  return `M0 0H${end}C${end} 22 ${mid} 28 ${mid} 50S${end} 78 ${end} 100H0z`;
}

/** From above, neighbouring stretches take their light and deep water by turns, to stand apart. */
function waterOf(level: Level): string {
  const { water, night } = STRETCH_LOOKS[level];
  return water[night || (level > 1 && level % 2 === 1) ? 1 : 0];
}

interface Props {
  level: Level;
  /** The stretch above, whose water laps into this one. */
  above?: Level;
  width: number;
  height: number;
  bankWidth: number;
}

/** One stretch seen from above: its water between two winding banks. It fills its parent. */
export const River = memo(function River({ level, above, width, height, bankWidth }: Props) {
  const [shallows, grass] = STRETCH_LOOKS[level].hills;
  const bends = Math.round(height / BEND);
  const length = Math.ceil(height / bends);
  const waves = `M0 8q${WAVE / 4} 12 ${WAVE / 2} 0${`t${WAVE / 2} 0`.repeat(Math.ceil((2 * width) / WAVE))}`;
  return (
    <View aria-hidden style={[styles.river, { backgroundColor: waterOf(level) }]}>
      {above && (
        <Svg width={width} height={20}>
          <Path d={`${waves}V0H0z`} fill={waterOf(above)} />
          <Path d={waves} fill="none" stroke="#fff" strokeOpacity={0.6} strokeWidth={3} />
        </Svg>
      )}
      {(['left', 'right'] as const).map((side) => (
        <View key={side} style={[styles[side], { width: bankWidth * 1.4 }]}>
          {Array.from({ length: bends }, (_, bend) => (
            <View key={bend} style={{ position: 'absolute', top: bend * length }}>
              <Svg
                width={bankWidth}
                height={length + 1}
                viewBox="0 0 50 100"
                preserveAspectRatio="none"
              >
                <Path d={bank(REACH[side], 10)} fill={shallows} />
                <Path d={bank(REACH[side], 0)} fill={grass} />
              </Svg>
              <Drawing
                artwork={REEDS}
                width={bankWidth * (bend % 2 ? 0.8 : 1)}
                style={{
                  position: 'absolute',
                  left: bankWidth * 0.15,
                  top: length * (side === 'left' ? 0.36 : 0.02),
                }}
              />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
});

/** What floats in a stretch, between its pads. */
export const Flotsam = memo(function Flotsam({ level, width }: { level: Level; width: number }) {
  return (
    <>
      <Drawing artwork={STRETCH_LOOKS[level].afloat} width={width} />
      <Drawing artwork={RIPPLES} width={width * 0.7} style={styles.ripples} />
    </>
  );
});

const DOT_GAP = 21;

/** A line of dots on the water, from one point of its parent to another. */
export function Trail({ from, to }: Record<'from' | 'to', { x: number; y: number }>): ReactNode {
  const [across, down] = [to.x - from.x, to.y - from.y];
  // The dots nearest each end would lie under a pad.
  const dots = Math.round(Math.hypot(across, down) / DOT_GAP) - 3;
  const width = dots * DOT_GAP;
  const body = line(`M${-DOT_GAP / 2} 4${`m${DOT_GAP} 0h0.1`.repeat(dots)}`, '#fff', 7);
  return (
    <Drawing
      artwork={{ width, height: 8, body }}
      width={width}
      style={{
        position: 'absolute',
        left: from.x + (across - width) / 2,
        top: from.y + down / 2 - 4,
        transform: [{ rotate: `${Math.atan2(down, across)}rad` }],
      }}
    />
  );
}

const styles = StyleSheet.create({
  river: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  left: { position: 'absolute', top: 0, left: 0 },
  right: { position: 'absolute', top: 0, right: 0, transform: [{ scaleX: -1 }] },
  ripples: { marginTop: 8 },
});
