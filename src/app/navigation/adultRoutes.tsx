import type { ReactNode } from 'react';
import type { AdultHomeProps } from '@/features/account';
import {
  AddPupilsScreen,
  BoardScreen,
  ClassReportsScreen,
  ClassScreen,
  LettersScreen,
  PaperReportScreen,
  TaskEditor,
  TeacherHome,
} from '@/features/classroom';
import { AddChildScreen, JoinChildScreen, ParentHome, type Joiner } from '@/features/family';
import { RemoveProfileScreen } from '@/features/profiles';
import { ReportScreen } from '@/features/progress';
import { GrownUpSettings, PrivacyScreen } from '@/features/settings';
import {
  findBooklet,
  makeTailoredBooklet,
  PreviewScreen,
  WorksheetsScreen,
} from '@/features/worksheets';
import { players } from '@/services/players';
import type { Adult, ClassTask } from '@/services/server';
import type { GROWN_UP_ADDRESSES } from './addresses';
import { forAdult, forGrownUps, withPlayer } from './guards';
import { backFrom, homeOf, playersDoor, startAt, type RouteProps } from './routes';
import { Fetched, Gone } from './subjects';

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
      onJoinClass={(child) =>
        navigation.navigate('JoinChild', { pupilId: child?.pupilId, playerId: child?.playerId })
      }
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
      onPrivacy={() => navigation.navigate('Privacy')}
      onSignedOut={() => startAt(navigation, playersDoor())}
      onBack={backFrom(navigation)}
    />
  )),
  Privacy: forGrownUps<'Privacy'>(({ navigation }) => (
    <PrivacyScreen onBack={backFrom(navigation)} />
  )),
  RemoveProfile: forGrownUps<'RemoveProfile'>(
    withPlayer(({ navigation, player }) => (
      <RemoveProfileScreen player={player} onBack={backFrom(navigation)} />
    )),
  ),
  Worksheets: forGrownUps<'Worksheets'>(({ navigation }) => (
    <WorksheetsScreen
      onPreview={({ id }) => navigation.navigate('Preview', { bookletId: id })}
      onBack={backFrom(navigation)}
    />
  )),
  Preview: forGrownUps<'Preview'>(({ navigation, route }) => {
    const booklet = findBooklet(route.params.bookletId);
    return booklet ? <PreviewScreen booklet={booklet} onBack={backFrom(navigation)} /> : <Gone />;
  }),

  AdultHome: forAdult<'AdultHome'>(({ navigation, adult }) =>
    adult.role === 'teacher' ? (
      <TeacherHome
        {...homeProps(navigation, adult)}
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
  JoinChild: forAdult<'JoinChild'>(({ navigation, route }) => {
    const { pupilId, playerId } = route.params;
    const form = (child: Joiner | null) => (
      <JoinChildScreen child={child} onBack={backFrom(navigation)} />
    );
    if (pupilId) {
      return (
        <Fetched watch={(server) => server.recordsOf(pupilId).watchPupil}>
          {({ nickname, classId }) => form({ pupilId, nickname, inClass: classId !== null })}
        </Fetched>
      );
    }
    if (!playerId) return form(null);
    const player = players.find(playerId);
    return player ? form({ playerId, nickname: player.profile.nickname }) : <Gone />;
  }),
  Report: forAdult<'Report'>(({ navigation, route }) => (
    <ReportScreen
      {...route.params}
      onJoinClass={() => navigation.navigate('JoinChild', route.params)}
      onPaperReport={() => navigation.navigate('PaperReport', route.params)}
      onLetter={(classId) => navigation.navigate('Letters', { ...route.params, classId })}
      onBooklet={(pupil) =>
        navigation.navigate('Preview', { bookletId: makeTailoredBooklet([pupil]) })
      }
      onBack={backFrom(navigation)}
    />
  )),
  PaperReport: forAdult<'PaperReport'>(({ navigation, route }) => (
    <PaperReportScreen {...route.params} onBack={backFrom(navigation)} />
  )),

  Class: forAdult<'Class'>(({ navigation, route: { params } }) => (
    <ClassScreen
      {...params}
      onBoard={() => navigation.navigate('Board', params)}
      onAddPupils={() => navigation.navigate('AddPupils', params)}
      onWorksheets={() => navigation.navigate('Worksheets')}
      onPaperReports={() => navigation.navigate('ClassReports', params)}
      onLetters={() => navigation.navigate('Letters', params)}
      onBooklet={(bookletId) =>
        navigation.isFocused() && navigation.navigate('Preview', { bookletId })
      }
      onGroupTask={(skillId, pupilIds) =>
        navigation.navigate('TaskEditor', { ...params, skillId, pupilIds: pupilIds.join(',') })
      }
      onSetAgain={(task) => navigation.navigate('TaskEditor', { ...params, copyId: task.id })}
      onTask={(task) => navigation.navigate('TaskEditor', { ...params, taskId: task?.id })}
      onReport={(pupilId) => navigation.navigate('Report', { pupilId })}
      onBack={backFrom(navigation)}
    />
  )),
  ClassReports: forAdult<'ClassReports'>(({ navigation, route }) => (
    <ClassReportsScreen {...route.params} onBack={backFrom(navigation)} />
  )),
  Letters: forAdult<'Letters'>(({ navigation, adult, route: { params } }) => (
    <LettersScreen
      {...params}
      teacher={adult.displayName}
      onBoard={() => navigation.navigate('Board', { classId: params.classId })}
      onBack={backFrom(navigation)}
    />
  )),
  Board: forAdult<'Board'>(({ navigation, route }) => (
    <BoardScreen {...route.params} onBack={backFrom(navigation)} />
  )),
  AddPupils: forAdult<'AddPupils'>(({ navigation, route }) => (
    <AddPupilsScreen {...route.params} onBack={backFrom(navigation)} />
  )),
  TaskEditor: forAdult<'TaskEditor'>(({ navigation, route }) => {
    const { classId, taskId, copyId, skillId, pupilIds } = route.params;
    const editor = (found?: ClassTask) => (
      <TaskEditor
        classId={found?.classId ?? classId}
        task={taskId ? found : undefined}
        outline={{ copy: found, skillId, pupilIds: pupilIds?.split(',') }}
        onBack={backFrom(navigation)}
      />
    );
    const wanted = taskId ?? copyId;
    if (!wanted) return editor();
    return <Fetched watch={(server) => server.watchTask(wanted)}>{editor}</Fetched>;
  }),
} satisfies Record<keyof typeof GROWN_UP_ADDRESSES, unknown>;
