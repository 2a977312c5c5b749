import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { nextRankGoal } from '@/core';
import { AvatarGrid, twinProblem } from '@/features/profiles';
import { players, progressOf, type Player } from '@/services/players';
import {
  Avatar,
  Card,
  Column,
  Dialog,
  Meter,
  RankPicture,
  RoundButton,
  Row,
  showToast,
  Txt,
  words,
} from '@/ui';
import { t } from '../strings';

export function RankCard({ player }: { player: Player }): ReactNode {
  const [editing, setEditing] = useState(false);
  const { id, profile } = player;
  const { rank, totalCorrect, totalAnswered } = progressOf(player);
  const goal = nextRankGoal(rank, totalCorrect, totalAnswered);
  const next = { rank: words(`rank.${goal?.rank ?? rank}`) };

  return (
    <Card center gap="sm">
      <View>
        <Avatar id={profile.avatarId} size={104} />
        <View style={styles.edit}>
          <RoundButton
            hue="sand"
            icon="pencil"
            label={t('me.changeAvatar')}
            onPress={() => setEditing(true)}
          />
        </View>
      </View>
      <Txt look="title">{words(`rank.${rank}`)}</Txt>
      <Row style={styles.path} center>
        <RankPicture rank={rank} size={36} />
        {goal && (
          <>
            <Column grow>
              <Meter
                hue="green"
                label={t('me.towards', next)}
                value={totalCorrect}
                most={goal.correctNeeded}
              />
            </Column>
            <RankPicture rank={goal.rank} size={36} />
          </>
        )}
      </Row>
      <Column gap="none">
        <Txt look="small" center>
          {goal ? t('me.answersToGo', { ...next, count: goal.correctToGo }) : t('me.top')}
        </Txt>
        {goal && goal.percentNeeded > 0 && (
          <Txt look="small" soft center>
            {t('me.accuracyNeeded', { ...next, needed: goal.percentNeeded, percent: goal.percent })}
          </Txt>
        )}
      </Column>
      {editing && (
        <Dialog title={t('me.changeAvatar')} onClose={() => setEditing(false)}>
          <AvatarGrid
            columns={4}
            chosen={profile.avatarId}
            onChoose={(avatarId) => {
              const twin = twinProblem({ ...profile, avatarId }, id);
              if (twin) showToast(twin, 'bad');
              else players.choose(id, { avatarId });
              setEditing(false);
            }}
          />
        </Dialog>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  edit: { position: 'absolute', right: -26, bottom: -2 },
  path: { alignSelf: 'stretch' },
});
