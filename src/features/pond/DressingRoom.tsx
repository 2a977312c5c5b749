import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { totalStars } from '@/core';
import { players, progressOf, type Player } from '@/services/players';
import { space, Txt, useViewport } from '@/ui';
import { FrogAtHome } from './FrogAtHome';
import { t } from './strings';
import { Wardrobe } from './Wardrobe';

export const PANEL_WIDTH = 348;

/** The frog as it looks now, over all that it could wear. */
export function DressingRoom({ player }: { player: Player }): ReactNode {
  const { low } = useViewport();
  return (
    <>
      {!low && <FrogAtHome player={player} minHeight={140} />}
      <Wardrobe
        stars={totalStars(progressOf(player).recall)}
        worn={player.profile.outfitId}
        onWear={(outfitId) => players.choose(player.id, { outfitId })}
      />
    </>
  );
}

/** A tablet has room to keep the dressing room open beside the path. */
export const DressingPanel = memo(function DressingPanel({
  player,
}: {
  player: Player;
}): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      tabIndex={0}
      style={[styles.panel, { marginTop: top, marginBottom: bottom }]}
      contentContainerStyle={styles.content}
    >
      <Txt role="heading" aria-level={2} look="title" center style={styles.title}>
        {t('wardrobe.title')}
      </Txt>
      <DressingRoom player={player} />
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  panel: { width: PANEL_WIDTH, flexGrow: 0 },
  content: { flexGrow: 1, gap: space.gap, padding: space.md },
  title: { marginVertical: space.xs },
});
