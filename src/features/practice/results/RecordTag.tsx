import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { hues, Picture, radius, Row, space, Txt } from '@/ui';
import { t } from '../strings';

export function RecordTag(): ReactNode {
  return (
    <Row accessible role="img" aria-label={t('game.record')} gap="xs" style={styles.tag}>
      <Picture name="star" size={20} />
      <Txt look="strong">{t('game.record')}</Txt>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    paddingHorizontal: space.gap,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    backgroundColor: hues.gold.tint,
  },
});
