import { useRef, type ReactNode } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';
import { byNickname } from '@/core';
import { useAdult } from '@/services/accounts';
import { useUnopenedCount } from '@/services/players';
import {
  Column,
  FrogOnShore,
  InfoCard,
  measure,
  PillButton,
  RoundButton,
  Row,
  Screen,
  Shore,
  space,
  SparePond,
  Tiles,
  Txt,
  useInViewFirst,
  useViewport,
  words,
} from '@/ui';
import { Departures } from './departures/Departures';
import { KeepCurrent } from './picker/KeepCurrent';
import { AddTile, PlayerTile } from './picker/tiles';
import { usePickerGroups } from './picker/usePickerGroups';
import { t } from './strings';

interface Props {
  onPick: (playerId: string) => void;
  onRemove: (playerId: string) => void;
  onAdd: () => void;
  onAdult: () => void;
  onSettings: () => void;
}

const ROW_HEIGHT = 160;
const CROWD = 8;
const WIDEST_TILE = 220;

export function PickerScreen({ onPick, onRemove, onAdd, onAdult, onSettings }: Props): ReactNode {
  const { width, wide, low, tablet, largeText } = useViewport();
  const adult = useAdult();
  const unopened = useUnopenedCount();
  const { groups, headed } = usePickerGroups();
  const everyone = groups.flatMap(({ faces }) => faces);
  const parts = headed ? groups : [{ title: '', faces: byNickname(everyone) }];
  const scroller = useRef<ScrollView>(null);
  const tops = useRef<number[]>([]);

  // A whole class gets smaller tiles, so that a child finds their own without much scrolling.
  const dense = (everyone.length >= CROWD || parts.length > 1) && !largeText;
  const fitting = Math.max(
    2,
    Math.floor(Math.min(width, 1100) / (dense ? (wide ? 140 : 125) : 190)),
  );
  const columns = Math.min(fitting, Math.max(...parts.map(({ faces }) => faces.length)) + 1);
  const tileWidth =
    Math.min((Math.min(width, measure.spread) - 2 * space.md) / columns, WIDEST_TILE) - space.gap;
  const avatarSize = dense || low ? 68 : tablet ? 140 : 104;
  const drawn = new Set(
    useInViewFirst(
      parts.flatMap(({ faces }) => faces),
      ROW_HEIGHT,
      { columns },
    ),
  );

  return (
    <Screen
      scroller={scroller}
      backdrop={parts.length === 1 && <Shore />}
      header={
        <Row style={styles.bar}>
          {adult && (
            <PillButton
              hue="white"
              icon="lock-closed"
              label={t('picker.grownUps')}
              onPress={onAdult}
            />
          )}
          <RoundButton icon="settings" label={words('settings')} onPress={onSettings} />
        </Row>
      }
    >
      <Txt role="heading" look="hero" center style={tablet && !dense && styles.lowered}>
        {t('picker.title')}
      </Txt>
      {unopened > 0 && (
        <Column style={styles.unopened}>
          <InfoCard
            hue="gold"
            icon="alert-circle"
            text={t('picker.unopened', { count: unopened })}
          />
        </Column>
      )}
      <KeepCurrent groups={groups} headed={headed} />
      <Departures />
      {parts.length > 1 && everyone.length >= CROWD && (
        <Row wrap style={styles.jumps}>
          {groups.map(({ title }, place) => (
            <PillButton
              key={title}
              hue="white"
              icon="people"
              label={title}
              onPress={() => scroller.current?.scrollTo({ y: tops.current[place] })}
            />
          ))}
        </Row>
      )}
      {parts.map(({ title, faces }, place) => (
        <Column
          key={place}
          style={[styles.tiles, { maxWidth: columns * WIDEST_TILE }]}
          onLayout={({ nativeEvent }) => (tops.current[place] = nativeEvent.layout.y)}
        >
          {headed && (
            <Txt role="heading" aria-level={2} look="name">
              {title}
            </Txt>
          )}
          <Tiles columns={columns}>
            {faces
              .filter((face) => drawn.has(face))
              .map((face) => (
                <PlayerTile
                  key={face.playerId}
                  width={tileWidth}
                  {...{ face, dense, avatarSize, onPick, onRemove }}
                />
              ))}
            {place === parts.length - 1 && drawn.size === everyone.length && (
              <AddTile onPress={onAdd} />
            )}
          </Tiles>
        </Column>
      ))}
      {parts.length === 1 ? <FrogOnShore /> : <SparePond />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  lowered: { marginTop: space.xxl * 2, marginBottom: space.md },
  bar: { justifyContent: 'flex-end' },
  unopened: { width: '100%', maxWidth: measure.dialog, alignSelf: 'center' },
  tiles: { width: '100%', alignSelf: 'center', paddingTop: space.sm },
  jumps: { justifyContent: 'center' },
});
