import { useIsFocused, useRoute } from '@react-navigation/native';
import { memo, useEffect, useState, type ComponentType, type ReactNode } from 'react';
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
type Guarded<Route extends Name, Given = unknown> = (props: RouteProps<Route> & Given) => ReactNode;

// Each guard memoises its screen, so that a long list is not drawn again when it is covered.

/** A screen that children use. Arriving at one locks the grown-ups' screens again. */
export function forChildren<Route extends Name>(
  draw: Guarded<Route>,
): ComponentType<RouteProps<Route>> {
  const Drawn: ComponentType<RouteProps<Route>> = memo(draw);
  return function ChildrenRoute(props) {
    const inFront = useIsFocused();
    useEffect(() => {
      if (inFront) handToChildren();
    }, [inFront]);
    return (
      <ScreenInUse value={inFront}>
        <Drawn {...props} />
      </ScreenInUse>
    );
  };
}

/** Hands a screen its player. */
export function withPlayer<Route extends PlayerRoute>(
  draw: Guarded<Route, { player: Player; inFront: boolean }>,
): Guarded<Route> {
  function PlayerRoute(props: Parameters<Guarded<Route>>[0]): ReactNode {
    const { playerId } = useRoute<RouteProps<PlayerRoute>['route']>().params;
    const inFront = useIsFocused();
    // A screen under the Game keeps the player that it last showed, or each answer would redraw it.
    const current = usePlayer(inFront ? playerId : undefined);
    const [shown, setShown] = useState(current);
    if (inFront && shown !== current) setShown(current);
    return shown ? draw({ ...props, inFront, player: shown }) : <Gone />;
  }
  return function drawPlayerRoute(props) {
    return <PlayerRoute {...props} />;
  };
}

/** A screen behind the grown-ups check. */
export function forGrownUps<Route extends Name>(
  draw: Guarded<Route>,
): ComponentType<RouteProps<Route>> {
  const Drawn: ComponentType<RouteProps<Route>> = memo(draw);
  return function GrownUpsRoute(props) {
    const inFront = useIsFocused();
    return (
      <GrownUpsOnly inFront={inFront} onBack={() => leaveGrownUps(props.navigation)}>
        <Drawn {...props} />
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
