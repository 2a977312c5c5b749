import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { needRoomFor, signInWithGoogle, useAdult } from '@/services/accounts';
import { players } from '@/services/players';
import { backendSetup } from '@/services/server';
import {
  Button,
  Column,
  FrogOnPad,
  measure,
  PillButton,
  Pinned,
  Problem,
  RoundButton,
  Row,
  Screen,
  Shore,
  size,
  Txt,
  useAction,
  useViewport,
  words,
} from '@/ui';
import { Departures } from './departures/Departures';
import { t } from './strings';

interface Props {
  onPupil: () => void;
  /** Called once an adult is signed in. */
  onAdult: () => void;
  onPractise: () => void;
  onWorksheets: () => void;
  onSettings: () => void;
  onBack?: () => void;
}

const SHORT_PHONE = 660;

export function WelcomeScreen({
  onPupil,
  onAdult,
  onPractise,
  onWorksheets,
  onSettings,
  onBack,
}: Props): ReactNode {
  const { width, height, sideways, wide, tablet } = useViewport();
  const adult = useAdult();
  const canBringBack = useStore(players.removed).length > 0;
  const action = useAction();
  const beside = sideways && wide;
  const frogRoom = beside ? height / 2 : (height - 2 * size.touch) / 3;
  // On a short phone the frog gives way to a problem, so that every choice stays in view.
  const crowded = Boolean(action.problem) && !beside && height < SHORT_PHONE;

  const joinClass = async (): Promise<void> => {
    backendSetup();
    onPupil();
  };
  const signIn = async (): Promise<void> => {
    if (!adult) await signInWithGoogle();
    onAdult();
  };
  const practise = async (): Promise<void> => {
    needRoomFor(1);
    onPractise();
  };

  return (
    <Screen backdrop={<Shore height={beside ? '52%' : '62%'} />}>
      <Pinned>
        <Column style={[styles.room, beside ? styles.beside : styles.underButtons]}>
          <Column gap="none" grow={beside} style={styles.hero}>
            <Column gap="none">
              <Txt role="heading" look="logo" center zoom={tablet ? 1.5 : 1}>
                {t('welcome.name')}
              </Txt>
              <Txt look={tablet ? 'name' : 'body'} soft center>
                {t('welcome.tagline')}
              </Txt>
            </Column>
            <FrogOnPad
              mood="waving"
              size={Math.min(width * 0.66, crowded ? frogRoom / 2 : frogRoom)}
            />
          </Column>
          <Column style={[styles.choices, beside && styles.half]}>
            <Departures />
            <Problem text={action.problem} />
            <Button
              picture="backpack"
              label={t('welcome.pupil')}
              onPress={() => action.run(joinClass)}
            />
            <Button
              hue="white"
              picture="books"
              label={t('welcome.adult')}
              busy={action.busy}
              onPress={() => action.run(signIn)}
            />
            <Button
              hue="white"
              picture="house"
              label={t('welcome.home')}
              onPress={() => action.run(practise)}
            />
          </Column>
          <Row style={styles.corner}>
            <PillButton
              fitted
              hue="white"
              icon="print"
              label={t('welcome.worksheets')}
              onPress={onWorksheets}
            />
            {canBringBack && (
              <RoundButton icon="settings" label={words('settings')} onPress={onSettings} />
            )}
          </Row>
          {onBack && (
            <View style={styles.back}>
              <RoundButton icon="chevron-back" label={words('back')} onPress={onBack} />
            </View>
          )}
        </Column>
      </Pinned>
    </Screen>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1 },
  underButtons: { paddingTop: size.touch },
  beside: { flexDirection: 'row' },
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'space-evenly' },
  choices: { width: '100%', maxWidth: measure.dialog, alignSelf: 'center' },
  half: { width: '49%', marginRight: '1%', marginTop: size.button },
  back: { position: 'absolute', top: 0, left: 0 },
  corner: { position: 'absolute', top: 0, right: 0 },
});
