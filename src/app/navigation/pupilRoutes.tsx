import { ChallengeScreen } from '@/features/challenge';
import { PupilHome } from '@/features/home';
import { FirstHopScreen, PondScreen } from '@/features/pond';
import { GameScreen, ResultsScreen, SetupScreen } from '@/features/practice';
import { HomePlayerScreen, JoinScreen, PickerScreen, WelcomeScreen } from '@/features/profiles';
import { StatisticsScreen } from '@/features/progress';
import { SettingsScreen } from '@/features/settings';
import type { Player } from '@/services/players';
import { forChildren, withPlayer } from './guards';
import { backFrom, homeOf, playerIn, startAt, type RouteProps } from './routes';

/** For a screen that starts a game. The game takes its place, so that Results leads back to Home. */
function beforeGame({
  navigation,
  player,
}: {
  navigation: RouteProps<'Setup' | 'FirstHop' | 'Pond'>['navigation'];
  player: Player;
}) {
  return {
    player,
    onStarted: () => navigation.replace('Game', { playerId: player.id }),
    onBack: backFrom(navigation),
  };
}

export const pupilRoutes = {
  Welcome: forChildren<'Welcome'>(({ navigation }) => (
    <WelcomeScreen
      onPupil={() => navigation.navigate('Join', {})}
      onAdult={() => startAt(navigation, { name: 'AdultHome' })}
      onPractise={() => navigation.navigate('NewPlayer')}
      onBack={
        navigation.getState().routes[0]?.name === 'Welcome' ? undefined : backFrom(navigation)
      }
    />
  )),
  Picker: forChildren<'Picker'>(({ navigation }) => (
    <PickerScreen
      onPick={(playerId) => startAt(navigation, homeOf(playerId))}
      onRemove={(playerId) => navigation.navigate('RemoveProfile', { playerId })}
      onAdd={() => navigation.navigate('Welcome')}
      onAdult={() => navigation.navigate('AdultHome')}
      onSettings={() => navigation.navigate('Settings')}
    />
  )),
  NewPlayer: forChildren<'NewPlayer'>(({ navigation }) => (
    <HomePlayerScreen
      onReady={(playerId) => startAt(navigation, homeOf(playerId))}
      onBack={backFrom(navigation)}
    />
  )),
  Join: forChildren<'Join'>(({ navigation, route }) => (
    <JoinScreen
      playerId={route.params.playerId}
      onReady={(playerId) => startAt(navigation, homeOf(playerId))}
      onBack={backFrom(navigation)}
    />
  )),
  Settings: forChildren<'Settings'>(({ navigation }) => (
    <SettingsScreen
      playerId={playerIn(navigation.getState())}
      onGrownUps={() => navigation.navigate('GrownUpSettings')}
      onBack={backFrom(navigation)}
    />
  )),

  Home: forChildren<'Home'>(
    withPlayer(({ navigation, route, player, inFront }) => {
      const { playerId, tab = 'play' } = route.params;
      return (
        <PupilHome
          player={player}
          inFront={inFront}
          tab={tab}
          onTab={(next) => navigation.setParams({ tab: next })}
          onSetup={(operation) => navigation.navigate('Setup', { playerId, operation })}
          onStarted={() => navigation.navigate('Game', { playerId })}
          onFirstHop={() => navigation.navigate('FirstHop', { playerId })}
          onPond={() => navigation.navigate('Pond', { playerId })}
          onChallenge={() => navigation.navigate('Challenge', { playerId })}
          onStatistics={() => navigation.navigate('Statistics', { playerId })}
          onJoinClass={() => navigation.navigate('Join', { playerId })}
          onSwitch={() => startAt(navigation, { name: 'Picker' })}
          onSettings={() => navigation.navigate('Settings')}
        />
      );
    }),
  ),
  Setup: forChildren<'Setup'>(
    withPlayer((props) => (
      <SetupScreen operation={props.route.params.operation} {...beforeGame(props)} />
    )),
  ),
  FirstHop: forChildren<'FirstHop'>(
    withPlayer((props) => <FirstHopScreen {...beforeGame(props)} />),
  ),
  Pond: forChildren<'Pond'>(withPlayer((props) => <PondScreen {...beforeGame(props)} />)),
  Game: forChildren<'Game'>(
    withPlayer(({ navigation, player: { id: playerId } }) => (
      <GameScreen
        playerId={playerId}
        onEnded={(outcome) =>
          outcome ? navigation.replace('Results', { playerId, outcome }) : navigation.goBack()
        }
      />
    )),
  ),
  Results: forChildren<'Results'>(
    withPlayer(({ navigation, route, player }) => (
      <ResultsScreen
        player={player}
        outcome={route.params.outcome}
        onStarted={() => navigation.replace('Game', { playerId: player.id })}
        onHome={backFrom(navigation)}
        onNextPlayer={() => startAt(navigation, { name: 'Picker' })}
      />
    )),
  ),
  Statistics: forChildren<'Statistics'>(
    withPlayer(({ navigation, player }) => (
      <StatisticsScreen player={player} onBack={backFrom(navigation)} />
    )),
  ),
  Challenge: forChildren<'Challenge'>(
    withPlayer(({ navigation, player }) => (
      <ChallengeScreen
        player={player}
        onLobby={() => navigation.popTo('Home', { playerId: player.id, tab: 'challenge' })}
        onHome={() => navigation.popTo('Home', { playerId: player.id, tab: 'play' })}
      />
    )),
  ),
};
