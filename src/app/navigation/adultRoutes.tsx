import type { ReactNode } from 'react';
import type { AdultHomeProps } from '@/features/account';
import {
  AddPupilsScreen,
  BoardScreen,
  ClassScreen,
  TaskEditor,
  TeacherHome,
} from '@/features/classroom';
import { AddChildScreen, JoinChildScreen, ParentHome } from '@/features/family';
import { RemoveProfileScreen } from '@/features/profiles';
import { ReportScreen } from '@/features/progress';
import { GrownUpSettings } from '@/features/settings';
import { PreviewScreen, WorksheetsScreen } from '@/features/worksheets';
import type { Adult } from '@/services/server';
import { forAdult, forGrownUps, withPlayer } from './guards';
import { backFrom, homeOf, playersDoor, startAt, type RouteProps } from './routes';

type HomeNavigation = RouteProps<'AdultHome' | 'Family'>['navigation'];

function homeProps(navigation: HomeNavigation, adult: Adult): AdultHomeProps {
  return {
    adult,
    onWorksheets: () => navigation.navigate('Worksheets'),
    onSettings: () => navigation.navigate('GrownUpSettings'),
    onPlayers: () => startAt(navigation, playersDoor()),
  };
}

function family(navigation: HomeNavigation, adult: Adult, onBack?: () => void): ReactNode {
  return (
    <ParentHome
      {...homeProps(navigation, adult)}
      onAddChild={() => navigation.navigate('AddChild')}
      onPlay={(playerId) => startAt(navigation, homeOf(playerId))}
      onReport={(pupilId) => navigation.navigate('Report', { pupilId })}
      onJoinClass={(child) => navigation.navigate('JoinChild', { child })}
      onBack={onBack}
    />
  );
}

export const adultRoutes = {
  GrownUpSettings: forGrownUps<'GrownUpSettings'>(({ navigation }) => (
    <GrownUpSettings
      onAdultHome={() => startAt(navigation, { name: 'AdultHome' })}
      onWorksheets={() => navigation.navigate('Worksheets')}
      onRemove={(playerId) => navigation.navigate('RemoveProfile', { playerId })}
      onSignedOut={() => startAt(navigation, playersDoor())}
      onBack={backFrom(navigation)}
    />
  )),
  RemoveProfile: forGrownUps<'RemoveProfile'>(
    withPlayer(({ navigation, player }) => (
      <RemoveProfileScreen player={player} onBack={backFrom(navigation)} />
    )),
  ),
  Worksheets: forGrownUps<'Worksheets'>(({ navigation }) => (
    <WorksheetsScreen
      onPreview={(booklet) => navigation.navigate('Preview', { booklet })}
      onBack={backFrom(navigation)}
    />
  )),
  Preview: forGrownUps<'Preview'>(({ navigation, route }) => (
    <PreviewScreen {...route.params} onBack={backFrom(navigation)} />
  )),

  AdultHome: forAdult<'AdultHome'>(({ navigation, adult, inFront }) =>
    adult.role === 'teacher' ? (
      <TeacherHome
        {...homeProps(navigation, adult)}
        inFront={inFront}
        onClass={(classId) => navigation.isFocused() && navigation.navigate('Class', { classId })}
        onFamily={() => navigation.navigate('Family')}
      />
    ) : (
      family(navigation, adult)
    ),
  ),
  Family: forAdult<'Family'>(({ navigation, adult }) =>
    family(navigation, adult, backFrom(navigation)),
  ),
  AddChild: forAdult<'AddChild'>(({ navigation }) => (
    <AddChildScreen onBack={backFrom(navigation)} />
  )),
  JoinChild: forAdult<'JoinChild'>(({ navigation, route }) => (
    <JoinChildScreen {...route.params} onBack={backFrom(navigation)} />
  )),
  Report: forAdult<'Report'>(({ navigation, route }) => (
    <ReportScreen
      {...route.params}
      onJoinClass={({ id, nickname, classId }) =>
        navigation.navigate('JoinChild', {
          child: { pupilId: id, nickname, inClass: classId !== null },
        })
      }
      onBack={backFrom(navigation)}
    />
  )),

  Class: forAdult<'Class'>(({ navigation, route: { params } }) => (
    <ClassScreen
      {...params}
      onBoard={() => navigation.navigate('Board', params)}
      onAddPupils={() => navigation.navigate('AddPupils', params)}
      onWorksheets={() => navigation.navigate('Worksheets')}
      onTask={(task) => navigation.navigate('TaskEditor', { ...params, task })}
      onReport={(pupilId) => navigation.navigate('Report', { pupilId })}
      onBack={backFrom(navigation)}
    />
  )),
  Board: forAdult<'Board'>(({ navigation, route }) => (
    <BoardScreen {...route.params} onBack={backFrom(navigation)} />
  )),
  AddPupils: forAdult<'AddPupils'>(({ navigation, route }) => (
    <AddPupilsScreen {...route.params} onBack={backFrom(navigation)} />
  )),
  TaskEditor: forAdult<'TaskEditor'>(({ navigation, route }) => (
    <TaskEditor {...route.params} onBack={backFrom(navigation)} />
  )),
};
