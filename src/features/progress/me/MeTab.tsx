import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { progressOf, type Player } from '@/services/players';
import { hasBackend } from '@/services/server';
import { sync, waitingGames } from '@/services/sync';
import { Column, InfoCard, MenuRow, Picture, Problem, useViewport } from '@/ui';
import { t } from '../strings';
import { BadgeGrid } from './BadgeGrid';
import { RankCard } from './RankCard';

interface Props {
  player: Player;
  /** Stands beside the rank on a tablet. */
  scene: ReactNode;
  onStatistics: () => void;
  onJoinClass: () => void;
}

export function MeTab({ player, scene, onStatistics, onJoinClass }: Props): ReactNode {
  const waiting = waitingGames(player);
  const signedOut = useStore(sync.signedOut)[player.id];
  const { tablet, twoColumns } = useViewport();
  const badges = <BadgeGrid summary={progressOf(player)} />;
  const standing = (
    <Column>
      <RankCard player={player} />
      <MenuRow
        lead={<Picture name="chart" size={30} />}
        label={t('statistics.title')}
        onPress={onStatistics}
      />
      {hasBackend() && !player.profile.enrolment?.classId && (
        <MenuRow
          lead={<Picture name="school" size={30} />}
          label={t('me.join')}
          detail={t('me.joinDetail')}
          onPress={onJoinClass}
        />
      )}
      {waiting > 0 && <InfoCard icon="cloud-upload" text={t('me.waiting', { count: waiting })} />}
      <Problem text={signedOut ? t('me.signedOut') : null} />
    </Column>
  );

  return (
    <>
      <Column gap={twoColumns ? 'md' : 'gap'} style={twoColumns && styles.beside}>
        <Column grow={twoColumns}>{standing}</Column>
        {twoColumns && <Column grow>{tablet ? scene : badges}</Column>}
      </Column>
      {(tablet || !twoColumns) && badges}
    </>
  );
}

const styles = StyleSheet.create({ beside: { flexDirection: 'row' } });
