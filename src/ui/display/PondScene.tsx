import type { ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { FrogOnPad, Pond, type FrogMood } from '../art';
import { useBox } from '../layout/useBox';
import { useViewport } from '../layout/useViewport';
import { hues, radius, space } from '../tokens';

/** The pond, along the bottom of its parent. */
export function Shore({ height = '20%' }: { height?: DimensionValue }): ReactNode {
  return (
    <View style={[styles.shore, { height }]}>
      <Pond />
    </View>
  );
}

/** The pond under an `EmptyState`, where the screen is tall enough to keep the words off the water. */
export function NoticeShore(): ReactNode {
  const { height, largeText } = useViewport();
  return height >= (largeText ? 1000 : 720) && <Shore height={largeText ? '22%' : '30%'} />;
}

interface Props {
  /** Null leaves the frog out, where the screen has one already. */
  mood: FrogMood | null;
  frogSize: number;
  style: StyleProp<ViewStyle>;
}

/** The frog at home, as a framed picture for screens with room to spare. */
export function PondScene({ mood, frogSize, style }: Props): ReactNode {
  return (
    <View style={[styles.scene, style]}>
      <Shore height="66%" />
      <View style={{ marginTop: frogSize / 8 }}>
        {mood && <FrogOnPad mood={mood} size={frogSize} />}
      </View>
    </View>
  );
}

const LEAST_SPARE = 190;
/** A pond that is wider than a phone looks well as a low strip too. */
const STRIP = { width: 420, height: 120 };

/** Ends a column with the pond, if the rest leaves enough height for it. It takes none of its own. */
export function SparePond({ mood = 'waving' }: { mood?: Props['mood'] }): ReactNode {
  const [box, onLayout] = useBox();
  const side = box ? Math.min(box.width, box.height) : 0;
  const least = box && box.width >= STRIP.width ? STRIP.height : LEAST_SPARE;
  return (
    <View onLayout={onLayout} style={styles.spare}>
      {side >= least && <PondScene mood={mood} frogSize={side * 0.45} style={styles.filling} />}
    </View>
  );
}

const styles = StyleSheet.create({
  spare: { flexGrow: 1, marginTop: -space.gap },
  filling: { position: 'absolute', top: space.gap, left: 0, right: 0, bottom: 0 },
  shore: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  scene: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: hues.blue.tint,
    overflow: 'hidden',
  },
});
