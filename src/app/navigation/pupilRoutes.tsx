import { ChallengeScreen } from '@/features/challenge';
import { PupilHome } from '@/features/home';
import { FirstHopScreen, PondScreen } from '@/features/pond';
import { GameScreen, ResultsScreen, SetupScreen } from '@/features/practice';
import { HomePlayerScreen, JoinScreen, PickerScreen, WelcomeScreen } from '@/features/profiles';
import { StatisticsScreen } from '@/features/progress';
import { SettingsScreen } from '@/features/settings';
import { countProfiles, type Outcome, type Player } from '@/services/players';
import type { CHILDREN_ADDRESSES } from './addresses';
import { forChildren, withPlayer } from './guards';
import { backFrom, homeOf, leave, startAt, type RouteProps } from './routes';
import { Gone, OneVisit, OpensIf } from './subjects';

/** Each player's latest. After a restart the game is in History, and its rewards wait on Home. */
const outcomes = new Map<string, Outcome>();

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
      onWorksheets={() => navigation.navigate('Worksheets')}
      onSettings={() => navigation.navigate('Settings', {})}
      onBack={countProfiles() > 0 ? () => leave(navigation) : undefined}
    />
  )),
  Picker: forChildren<'Picker'>(({ navigation }) => (
    <PickerScreen
      onPick={(playerId) => startAt(navigation, homeOf(playerId))}
      onRemove={(playerId) => navigation.navigate('RemoveProfile', { playerId })}
      onAdd={() => navigation.navigate('Welcome')}
      onAdult={() => navigation.navigate('AdultHome')}
      onSettings={() => navigation.navigate('Settings', {})}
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
  Settings: forChildren<'Settings'>(({ navigation, route }) => (
    <SettingsScreen
      playerId={route.params.playerId}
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
          onSettings={() => navigation.navigate('Settings', { playerId })}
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
    withPlayer(({ navigation, route, player: { id: playerId, round } }) => (
      <OpensIf ready={round !== null && !round.challengeId}>
        <GameScreen
          playerId={playerId}
          reopened={route.path !== undefined}
          onEnded={(outcome) => {
            if (!outcome) return navigation.goBack();
            outcomes.set(playerId, outcome);
            navigation.replace('Results', { playerId, gameId: outcome.game.id });
          }}
        />
      </OpensIf>
    )),
  ),
  Results: forChildren<'Results'>(
    withPlayer(({ navigation, route, player }) => {
      const outcome = outcomes.get(player.id);
      if (outcome?.game.id !== route.params.gameId) return <Gone />;
      return (
        <ResultsScreen
          player={player}
          outcome={outcome}
          onStarted={() => navigation.replace('Game', { playerId: player.id })}
          onHome={backFrom(navigation)}
          onNextPlayer={() => startAt(navigation, { name: 'Picker' })}
        />
      );
    }),
  ),
  Statistics: forChildren<'Statistics'>(
    withPlayer(({ navigation, player }) => (
      <StatisticsScreen player={player} onBack={backFrom(navigation)} />
    )),
  ),
  Challenge: forChildren<'Challenge'>(
    withPlayer(({ navigation, player }) => (
      <OneVisit>
        <ChallengeScreen
          player={player}
          onLobby={() => navigation.popTo('Home', { playerId: player.id, tab: 'challenge' })}
          onHome={() => navigation.popTo('Home', { playerId: player.id, tab: 'play' })}
        />
      </OneVisit>
    )),
  ),
} satisfies Record<keyof typeof CHILDREN_ADDRESSES, unknown>;
