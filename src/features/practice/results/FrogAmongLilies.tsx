import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FrogOutfitId } from '@/core';
import { Frog, HAT_ROOM, Lily, LilyPad, Motion, moves, type FrogMood } from '@/ui';

interface Props {
  mood: FrogMood;
  outfit: FrogOutfitId | null;
  size: number;
}

export const FrogAmongLilies = memo(function FrogAmongLilies({ mood, outfit, size }: Props) {
  const lily = (
    <View style={[styles.pad, { marginBottom: size * 0.12 }]}>
      <LilyPad width={size * 0.56} />
      <View style={[styles.standing, { bottom: size * 0.04 }]}>
        <Lily size={size * 0.32} />
      </View>
    </View>
  );
  return (
    <View style={[styles.row, { height: size * (1.2 + HAT_ROOM) }]}>
      {lily}
      <View style={[styles.pad, { marginHorizontal: -size * 0.06 }]}>
        <LilyPad width={size * 1.36} />
        <Motion move={moves.pop} style={[styles.standing, { bottom: size * 0.25 }]}>
          <Frog mood={mood} outfit={outfit} size={size} />
        </Motion>
      </View>
      {lily}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center' },
  pad: { alignItems: 'center' },
  standing: { position: 'absolute' },
});
