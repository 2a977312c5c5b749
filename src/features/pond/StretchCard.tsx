import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import { isPassed, LEVELS, skillsAt, stretchName, type Level, type Recall } from '@/core';
import {
  Choice,
  Column,
  Friend,
  Meter,
  radius,
  space,
  STRETCH_LOOKS,
  surfaces,
  Tappable,
  Tiles,
  Txt,
  useViewport,
  Well,
} from '@/ui';
import { t } from './strings';

interface Props {
  level: Level;
  recall: Recall;
}

function progressAt(recall: Recall, level: Level): { passed: number; pads: number } {
  const skills = skillsAt(level);
  return { passed: skills.filter(({ id }) => isPassed(recall, id)).length, pads: skills.length };
}

/** The stretch that is in view, and how much of it is passed. */
export function StretchCard({
  inView,
  recall,
  onPress,
}: Pick<Props, 'recall'> & { inView: StoreApi<Level>; onPress: () => void }): ReactNode {
  const level = useStore(inView);
  const progress = progressAt(recall, level);
  const [name, passed] = [stretchName(level), t('stretch.passed', progress)];
  return (
    <Tappable
      aria-label={`${name}, ${passed}. ${t('stretch.all')}`}
      onPress={onPress}
      style={[surfaces.card, styles.card]}
    >
      <Well hue={STRETCH_LOOKS[level].hue} size={40}>
        <Txt look="name" zoom={1}>
          {level}
        </Txt>
      </Well>
      <Column gap="none" grow>
        <Txt look="heading" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {name}
        </Txt>
        <Txt look="fine" soft numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {passed}
        </Txt>
      </Column>
      <View aria-hidden style={styles.meter}>
        <Meter
          key={level}
          hue="green"
          label={passed}
          value={progress.passed}
          most={progress.pads}
        />
      </View>
    </Tappable>
  );
}

/** All six, to jump along the path. */
export function StretchChoices({
  level,
  recall,
  onChoose,
}: Props & { onChoose: (level: Level) => void }): ReactNode {
  const { hugeText } = useViewport();
  return (
    <Tiles columns={hugeText ? 1 : 2} gap="sm" role="radiogroup" aria-label={t('stretch.all')}>
      {LEVELS.map((each) => {
        const progress = progressAt(recall, each);
        const passed = t('stretch.passed', progress);
        return (
          <Choice
            key={each}
            label={`${stretchName(each)}, ${passed}`}
            hue={STRETCH_LOOKS[each].hue}
            chosen={each === level}
            onChoose={() => onChoose(each)}
          >
            <Friend level={each} size={52} shadow={progress.passed < progress.pads} />
            <Txt look="heading" center>
              {stretchName(each)}
            </Txt>
            <Txt look="fine" soft center>
              {passed}
            </Txt>
          </Choice>
        );
      })}
    </Tiles>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm + 2,
    padding: space.sm,
    paddingRight: space.md,
    borderRadius: radius.md,
  },
  meter: { width: '24%' },
});
