import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CHALLENGE_QUESTIONS as total, type ChallengeFace } from '@/core';
import {
  Avatar,
  clamp,
  Frog,
  Icon,
  LilyPad,
  Motion,
  moves,
  palette,
  radius,
  Row,
  space,
  Txt,
} from '@/ui';
import { t } from '../strings';
import { FinishFlag } from './FinishFlag';

interface Props {
  face: ChallengeFace;
  rival?: boolean;
  answered: number;
  /** The count is the last that was heard before this device went offline. */
  stale?: boolean;
  width: number;
  height: number;
}

const GLIDE = { property: 'transform', ms: moves.hop.ms } as const;
/** The frog starts on a pad, and hops to another with each answer. */
const PADS = Array.from({ length: total + 1 }, (_, place) => place);

/** One frog's way across the pond, from its pupil's avatar to the flag. */
export const Lane = memo(function Lane(props: Props): ReactNode {
  const { face, rival, answered, stale, width, height } = props;
  const name = rival ? face.nickname : t('live.you');
  const frog = Math.min(height * 0.9, width * 0.16);
  const end = clamp(24, frog * 0.7, 56);
  const step = (width - end * 1.7 - frog) / total;
  const pad = step * 1.25;
  const middleOf = (place: number): number => end + frog / 2 + place * step;
  // The label trails the frog once there is room behind it.
  const trailing = answered >= total / 2;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('live.progress', { name, answered, total })}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={answered}
      style={{ width, height }}
    >
      <View style={[styles.afloat, styles.ring]}>
        <Avatar id={face.avatarId} size={end - 4} />
      </View>
      {PADS.map((place) => (
        <View key={place} style={[styles.afloat, { left: middleOf(place) - pad / 2 }]}>
          <LilyPad width={pad} pale={place > answered} />
        </View>
      ))}
      <Motion move={answered === total && moves.pulse} style={[styles.afloat, styles.flag]}>
        <FinishFlag size={end * 0.75} />
      </Motion>
      <Motion
        glide={GLIDE}
        style={[
          styles.afloat,
          { left: end, bottom: pad * 0.14, transform: [{ translateX: answered * step }] },
        ]}
      >
        <Motion key={answered} move={answered > 0 && moves.hop}>
          <Frog
            size={frog}
            rival={rival}
            outfit={face.outfitId}
            mood={answered === total ? 'cheering' : stale ? 'thinking' : 'happy'}
          />
        </Motion>
        <View
          style={[
            styles.beside,
            { width: (step * total) / 2 },
            trailing ? { right: frog, justifyContent: 'flex-end' } : { left: frog },
          ]}
        >
          <Row gap="xs" style={styles.label}>
            {stale && <Icon name="cloud-offline" size={14} />}
            <Txt look="tag" zoom={clamp(1, frog / 60, 1.4)} numberOfLines={1} style={styles.name}>
              {stale ? t('live.offline') : name}
            </Txt>
            {!stale && (
              <Txt look="tag" zoom={clamp(1, frog / 60, 1.4)} style={styles.count}>
                {answered}
              </Txt>
            )}
          </Row>
        </View>
      </Motion>
    </View>
  );
});

const styles = StyleSheet.create({
  afloat: { position: 'absolute', bottom: 0 },
  ring: { left: 0, padding: 2, borderRadius: radius.round, backgroundColor: palette.card },
  flag: { right: 0, bottom: space.xs },
  beside: {
    position: 'absolute',
    top: 0,
    bottom: '30%',
    flexDirection: 'row',
    alignItems: 'center',
  },
  label: {
    flexShrink: 1,
    paddingHorizontal: space.sm,
    paddingVertical: 1,
    borderRadius: radius.round,
    backgroundColor: palette.card,
  },
  name: { flexShrink: 1 },
  count: { flexShrink: 0 },
});
