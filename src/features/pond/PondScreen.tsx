import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore } from 'zustand';
import { currentSkill, skillsAt, totalStars, trickyFacts, type Level, type Skill } from '@/core';
import { startReplay, useStart } from '@/features/practice';
import { progressOf, type Player } from '@/services/players';
import {
  Button,
  Column,
  Dialog,
  palette,
  Pinned,
  radius,
  Readout,
  RoundButton,
  Row,
  space,
  Txt,
  useViewport,
  words,
} from '@/ui';
import { DressingPanel, DressingRoom, PANEL_WIDTH } from './DressingRoom';
import { PadSheet } from './PadSheet';
import { PondPath } from './PondPath';
import { StretchCard, StretchChoices } from './StretchCard';
import { t } from './strings';

interface Props {
  player: Player;
  onStarted: () => void;
  onBack: () => void;
}

export function PondScreen({ player, onStarted, onBack }: Props): ReactNode {
  const { width, height, tablet, wide, low, tight } = useViewport();
  const insets = useSafeAreaInsets();
  const { recall } = progressOf(player);
  const current = currentSkill(recall, player.profile.startSkill);
  const [sight, setSight] = useState({ skill: current });
  // A store, so that scrolling into a stretch redraws only its card.
  const [inView] = useState(() => createStore<Level>(() => current.level));
  const [open, setOpen] = useState<Skill | 'stretches' | 'wardrobe' | null>(null);
  const { start, question } = useStart(player, onStarted);
  const close = (): void => setOpen(null);

  const [stars, tricky] = [totalStars(recall), trickyFacts(recall).length];
  const withPanel = tablet && wide;
  const top = Math.max(insets.top + space.xs, space.gap);
  const bottom = Math.max(insets.bottom, space.gap);
  const sides = { paddingLeft: insets.left + space.gap, paddingRight: insets.right + space.gap };

  function visit(chosen: Level): void {
    setSight({ skill: chosen === current.level ? current : skillsAt(chosen)[0]! });
    close();
  }

  const stretchCard = (
    <StretchCard inView={inView} recall={recall} onPress={() => setOpen('stretches')} />
  );
  return (
    <View role="main" style={styles.page}>
      <View style={styles.water}>
        <Column
          gap="sm"
          style={[
            styles.controls,
            styles.header,
            withPanel && styles.joined,
            sides,
            { paddingTop: top },
          ]}
        >
          <Row style={styles.bar}>
            <RoundButton icon="chevron-back" label={words('back')} onPress={onBack} />
            <Txt role="heading" look="title" maxFontSizeMultiplier={1.2}>
              {t('title')}
            </Txt>
            {low && <Column grow>{stretchCard}</Column>}
            <Readout
              picture="plainStar"
              text={String(stars)}
              spoken={t('stars', { count: stars })}
            />
          </Row>
          {!low && stretchCard}
        </Column>
        <Pinned>
          <Row style={[styles.controls, styles.bar, styles.footer, sides, { bottom }]}>
            {!withPanel && (
              <Button
                hue="white"
                picture="crown"
                label={t('wardrobe.title')}
                onPress={() => setOpen('wardrobe')}
                style={styles.action}
              />
            )}
            {tricky > 0 && (
              <Button
                hue="white"
                picture="puzzle"
                label={t(withPanel ? 'fix' : tight ? 'fixShortest' : 'fixShort', { count: tricky })}
                spoken={t('fix', { count: tricky })}
                onPress={() => start(() => startReplay(player.id))}
                style={styles.action}
              />
            )}
          </Row>
        </Pinned>
        <PondPath
          width={withPanel ? width - PANEL_WIDTH : width}
          height={height}
          coverTop={top + (low ? 58 : 122)}
          coverBottom={bottom + 60}
          recall={recall}
          current={current}
          outfit={player.profile.outfitId}
          sight={sight}
          onOpen={setOpen}
          onReach={inView.setState}
        />
      </View>
      {withPanel && <DressingPanel player={player} />}
      {open === 'wardrobe' && !withPanel && (
        <Dialog title={t('wardrobe.title')} onClose={close}>
          <DressingRoom player={player} />
        </Dialog>
      )}
      {open === 'stretches' && (
        <Dialog title={t('stretch.all')} onClose={close}>
          <StretchChoices level={inView.getState()} recall={recall} onChoose={visit} />
        </Dialog>
      )}
      {open && typeof open === 'object' && (
        <PadSheet player={player} skill={open} onStarted={onStarted} onClose={close} />
      )}
      {question}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: 'row', backgroundColor: palette.page },
  water: { flex: 1 },
  // The controls come first for a screen reader, and lie over the path for the eye.
  controls: { position: 'absolute', zIndex: 1, left: 0, right: 0 },
  header: {
    top: 0,
    paddingBottom: space.sm + 2,
    borderBottomLeftRadius: radius.xl,
    borderBottomRightRadius: radius.xl,
    backgroundColor: palette.page,
  },
  joined: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  footer: { pointerEvents: 'box-none' },
  bar: { justifyContent: 'space-between' },
  action: { flexShrink: 1 },
});
