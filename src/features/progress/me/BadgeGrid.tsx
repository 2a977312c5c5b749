import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BADGE_IDS, badgeProgress, BADGES, type BadgeId, type Summary } from '@/core';
import {
  BadgePicture,
  Card,
  Icon,
  Row,
  Section,
  space,
  Tiles,
  Txt,
  useViewport,
  words,
} from '@/ui';
import { badgeTitle, t } from '../strings';

export const BadgeGrid = memo(function BadgeGrid({ summary }: { summary: Summary }): ReactNode {
  const { tight, tablet, hugeText, width } = useViewport();
  const columns = tablet ? (tight ? 3 : 5) : tight ? 2 : 3;
  const earned = BADGE_IDS.filter((id) => id in summary.badges);
  const locked = BADGE_IDS.filter((id) => !earned.includes(id));
  return (
    <Section
      large
      title={t('me.badges')}
      aside={words('outOf', { part: earned.length, whole: BADGE_IDS.length })}
    >
      <Tiles columns={hugeText && width < 380 ? 1 : columns} gap="sm">
        {[...earned, ...locked].map((id) => (
          <BadgeTile key={id} id={id} summary={summary} />
        ))}
      </Tiles>
    </Section>
  );
});

function BadgeTile({ id, summary }: { id: BadgeId; summary: Summary }): ReactNode {
  const locked = !(id in summary.badges);
  const how = t(`badges.${id}.how`);
  const state = locked
    ? words('outOf', { part: badgeProgress(summary, id), whole: BADGES[id].threshold })
    : t('me.earned');
  const spoken = [badgeTitle(id), locked && t('me.locked'), state, how].filter(Boolean).join(', ');
  return (
    <Card accessible role="img" aria-label={spoken} gap="xs" style={styles.tile}>
      <BadgePicture id={id} size={68} locked={locked} />
      <Txt look="heading" center>
        {badgeTitle(id)}
      </Txt>
      <Txt look="fine" soft center style={styles.how}>
        {how}
      </Txt>
      <Row gap="xs">
        <Icon name={locked ? 'lock-closed' : 'checkmark-circle'} size={14} />
        <Txt look="tag">{state}</Txt>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: 'center', paddingHorizontal: 6, paddingVertical: space.gap },
  how: { flexGrow: 1 },
});
