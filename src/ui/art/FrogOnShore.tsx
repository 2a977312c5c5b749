import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBox } from '../layout/useBox';
import { space } from '../tokens';
import { FrogOnPad } from './Frog';
import type { FrogLook } from './frogArtwork';

const SMALLEST = 90;

/** Ends a screen that has a shore, in whatever height is left. It takes no room of its own. */
export function FrogOnShore({ outfit }: Pick<FrogLook, 'outfit'>): ReactNode {
  const [box, onLayout] = useBox();
  const size = box ? Math.round(Math.min(box.height * 0.68, box.width * 0.56, 320)) : 0;
  return (
    <View aria-hidden onLayout={onLayout} style={styles.spare}>
      {size >= SMALLEST && (
        <View style={styles.frog}>
          <FrogOnPad mood="waving" size={size} outfit={outfit} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  spare: { flexGrow: 1, alignItems: 'center', marginTop: -space.gap },
  frog: { position: 'absolute', bottom: space.xs },
});
