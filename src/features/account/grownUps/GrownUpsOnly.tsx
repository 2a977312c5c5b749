import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { isPinLost, pinRecord, signOutAdult, useAdult, useLock } from '@/services/accounts';
import { ScreenInUse } from '@/ui';
import { RoleChoice } from '../RoleChoice';
import { GrownUpsCheck } from './GrownUpsCheck';
import { PinLost } from './PinLost';
import { PinSetup } from './PinSetup';

interface Props {
  /** Only the screen in front asks; those under it just stay hidden. */
  inFront: boolean;
  onBack: () => void;
  children: ReactNode;
}

/** Stands before a grown-ups' screen: the check, then whatever a new sign-in still has to set. */
export function GrownUpsOnly({ inFront, onBack, children }: Props): ReactNode {
  const adult = useAdult();
  const hasPin = useStore(pinRecord).hash !== null;
  const pinLost = useStore(pinRecord, isPinLost);
  const { passed, freshSignIn } = useLock();

  // Only a fresh sign-in may set a PIN, so one that was left before that step starts over.
  const leftUnfinished = adult !== null && !hasPin && !freshSignIn;
  useEffect(() => {
    if (leftUnfinished) void signOutAdult();
  }, [leftUnfinished]);

  let step: ReactNode = null;
  if (!passed || leftUnfinished)
    step = pinLost ? <PinLost onBack={onBack} /> : <GrownUpsCheck onBack={onBack} />;
  else if (adult && !adult.role) step = <RoleChoice />;
  else if (adult && (freshSignIn || !hasPin)) step = <PinSetup hasPin={hasPin && !pinLost} />;

  // Once opened, a screen stays mounted while locked, so that nothing typed into it is lost.
  const [opened, setOpened] = useState(false);
  if (!step && !opened) setOpened(true);

  return (
    <>
      {inFront && step}
      {opened && (
        <View collapsable={false} style={step ? styles.hidden : styles.shown}>
          <ScreenInUse value={inFront && !step}>{children}</ScreenInUse>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' }, shown: { flex: 1 } });
