import { useIsFocused, useRoute } from '@react-navigation/native';
import {
  memo,
  useDeferredValue,
  useEffect,
  useState,
  type ComponentType,
  type ReactNode,
} from 'react';
import { GrownUpsOnly } from '@/features/account';
import { handToChildren, useAdult } from '@/services/accounts';
import { usePlayer, type Player } from '@/services/players';
import type { Adult } from '@/services/server';
import { ScreenInUse } from '@/ui';
import { leaveGrownUps, startAt, type RouteProps, type Routes } from './routes';
import { Gone } from './subjects';

type Name = keyof Routes;
type PlayerRoute = {
  [Each in Name]: Routes[Each] extends { playerId: string } ? Each : never;
}[Name];
type Guarded<Route extends Name, Given = unknown> = (
  props: RouteProps<Route> & Given & { inFront: boolean },
) => ReactNode;

/** A screen that children use. Arriving at one locks the grown-ups' screens again. */
export function forChildren<Route extends Name>(
  draw: Guarded<Route>,
): ComponentType<RouteProps<Route>> {
  return function ChildrenRoute(props) {
    const inFront = useIsFocused();
    useEffect(() => {
      if (inFront) handToChildren();
    }, [inFront]);
    return <ScreenInUse value={inFront}>{draw({ ...props, inFront })}</ScreenInUse>;
  };
}

/** Hands a screen its player. */
export function withPlayer<Route extends PlayerRoute>(
  draw: Guarded<Route, { player: Player }>,
): Guarded<Route> {
  function PlayerRoute(props: Parameters<Guarded<Route>>[0]): ReactNode {
    const { playerId } = useRoute<RouteProps<PlayerRoute>['route']>().params;
    // A screen under the Game keeps the player that it last showed, or each answer would redraw it.
    const current = usePlayer(props.inFront ? playerId : undefined);
    const [shown, setShown] = useState(current);
    if (props.inFront && shown !== current) setShown(current);
    return shown ? draw({ ...props, player: shown }) : <Gone />;
  }
  return function drawPlayerRoute(props) {
    return <PlayerRoute {...props} />;
  };
}

/** A screen behind the grown-ups check. */
export function forGrownUps<Route extends Name>(
  draw: Guarded<Route>,
): ComponentType<RouteProps<Route>> {
  const Drawn: ComponentType<Parameters<typeof draw>[0]> = memo(draw);
  return function GrownUpsRoute(props) {
    const inFront = useIsFocused();
    // A long list that has just been covered must not hold up the screen that covers it.
    const wasInFront = useDeferredValue(inFront);

    return (
      <GrownUpsOnly inFront={inFront} onBack={() => leaveGrownUps(props.navigation)}>
        <Drawn {...props} inFront={inFront || wasInFront} />
      </GrownUpsOnly>
    );
  };
}

/** A screen for the signed-in adult. */
export function forAdult<Route extends Name>(
  draw: Guarded<Route, { adult: Adult }>,
): ComponentType<RouteProps<Route>> {
  const Checked = forGrownUps(draw as Guarded<Route>) as ComponentType<
    RouteProps<Route> & { adult: Adult }
  >;
  return function AdultRoute(props) {
    const adult = useAdult();

    // "Forgot the PIN?" can sign in someone else, who must not get the screens that were left open.
    const [opener] = useState(adult?.uid);
    const replaced = useIsFocused() && adult !== null && adult.uid !== opener;
    useEffect(() => {
      if (replaced) startAt(props.navigation, { name: 'AdultHome' });
    }, [replaced, props.navigation]);

    if (!adult) return <Gone />;
    return adult.uid === opener && <Checked {...props} adult={adult} />;
  };
}
