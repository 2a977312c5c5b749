import { StatusBar } from 'expo-status-bar';
import { memo, type ComponentProps } from 'react';
import { PondScenery, STRETCH_LOOKS } from '../art';

/** Scenery that reaches the top of the glass, where a night sky needs a light clock and battery. */
export const PondBackdrop = memo(function PondBackdrop(props: ComponentProps<typeof PondScenery>) {
  return (
    <>
      <PondScenery {...props} />
      {STRETCH_LOOKS[props.level].night && <StatusBar style="light" />}
    </>
  );
});
