import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Dimensions, Modal, NativeModules } from 'react-native';
import { account } from '@/services/accounts';
import { Failure } from '@/services/errors';
import { players } from '@/services/players';
import { provideBackend } from '@/services/server';
import {
  answer,
  inFront,
  navigation,
  openApp,
  openAsClassPupil,
  savePin,
  startGame,
} from '../../../test/phone/app';
import {
  adult,
  changeRace,
  classes,
  enrolment,
  requests,
  startRace,
} from '../../../test/phone/server';
import { ANDROID, dialogs, pressBack, setAppState, tap, wait } from '../../../test/phone/system';

jest.mock('@/services/server/firebase', () => jest.requireActual('../../../test/phone/server'));
provideBackend({});
// A tablet has room for a panel in place of one dialog.
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

const PIN = '2580';
const UNSAVED = 'Leave without saving?';
const END_SAVED = 'End your saved game?';
const NICKNAME = 'First name or nickname';
const CLASSES = [...classes];
let playerId;

afterEach(() => {
  requests.length = 0;
  Object.assign(classes, CLASSES);
  changeRace(null);
});

// iOS has no Back. There a dialog is left by its Close, which must do the same.
const back = () => (ANDROID ? pressBack() : tap('Close'));
const backFromScreen = () => (ANDROID ? pressBack() : tap('Back'));
const dialog = () => within(screen.UNSAFE_getByType(Modal));

/** A step is a label to tap, or a function. */
async function take(...steps) {
  for (const step of steps) {
    if (typeof step === 'function') await step();
    else fireEvent.press((dialogs() ? dialog() : screen).getByLabelText(step));
    await wait();
  }
}
const type = (label, text) => () => fireEvent.changeText(screen.getByLabelText(label), text);
const hold = (label) => () => (
  fireEvent(dialog().getAllByLabelText(label).at(-1), 'pressIn'),
  wait(1300)
);
const shows = (words) => () => {
  expect([words, dialogs()]).toEqual([words, 1]);
  expect(dialog().getByText(words)).toBeOnTheScreen();
};
const backFrom = (words) => () => take(shows(words), back);
/** Fails the request that is waiting, and any retry of it. */
const refuse = (reason) => async () => {
  do {
    requests.pop().reject(new Failure(reason));
    await wait();
  } while (requests.length > 0);
};
const race = (changes) => () => (act(() => startRace(playerId, changes)), wait(200));

const go = (name, params) => async () => {
  act(() => navigation().navigate(name, params ?? { playerId }));
  await wait(500);
  if (screen.queryByText('Enter your PIN')) await tap(...PIN);
  await wait(500);
};

async function withSavedGame() {
  playerId = await openAsClassPupil();
  await startGame();
  await answer();
  await openApp();
}

const as = (role) => async () => {
  adult.role = role;
  await AsyncStorage.setItem('tallyhop/preferences', '{');
  await openApp('Max', 'Zoe');
  act(() => players.putAside(players.getState()[1].id));
  act(() => account.change({ adult: { ...adult } }));
  await act(() => savePin(PIN));
};

const CLASS = [as('teacher'), go('Class', { classId: 'oak' })];
const REPORT = [as('teacher'), go('Report', { pupilId: 'ben' })];
const TASK = [as('teacher'), go('TaskEditor', { classId: 'oak', taskId: 'bonds' })];
const TO_SKILL = ['More', 'Set starting points', 'Tick everyone', 'Choose the skill'];
const MANAGE = 'Manage this pupil';

/**
 * A walk is a list of steps and of dialogs. A dialog is the file that draws it (null if it has a row
 * already), words that it shows, and the steps that open it.
 */
const WALKS = {
  'a pupil’s screens': [
    withSavedGame,
    ['savedGame', 'Start a new game?', /^Tasks/, /Number bonds/],
    ['RankCard', 'Change your picture', 'Me', 'Change your picture'],
    'Statistics',
    ['AnswersDialog', 'Add, level 1', /Add, level 1/],
    go('FirstHop'),
    [null, 'Start a new game?', /Tadpole Shallows/],
    go('Pond'),
    ['PondScreen', 'Dress up', 'Dress up'],
    ['PondScreen', 'The six stretches', /The six stretches$/],
    ['PadSheet', '7 times table', /^7 times table/],
    [null, 'Start a new game?', /^Fix \d+ tricky/],
    go('Game'),
    ['PauseDialog', 'Paused', 'Pause'],
    [null, 'Quit this game?', 'Pause', 'Quit'],
  ],
  'an invite': [
    withSavedGame,
    /^Challenge/,
    ['InviteDialog', 'Challenge Ben', 'Challenge Ben'],
    ['InviteDialog', 'Send invite', 'Challenge Ben', 'Send invite', backFrom(END_SAVED)],
    race({ state: 'invited' }),
    ['InviteCard', END_SAVED, 'Accept'],
  ],
  'a race': [
    withSavedGame,
    race(),
    'End it and race',
    () => wait(3000),
    ['LiveChallenge', 'Leave the challenge?', 'Leave the challenge'],
  ],
  'a race that a saved game holds up': [
    withSavedGame,
    race(),
    // It must be answered, so Back only goes between its two questions.
    ['savedGame', 'Leave the challenge?', backFrom(END_SAVED)],
    ['savedGame', END_SAVED],
    'Yes, leave',
    () => wait(5000),
    ['ResultActions', END_SAVED, 'Rematch'],
  ],
  'a parent’s screens': [
    as('parent'),
    go('GrownUpSettings', {}),
    ['UnreadableRows', 'Settings', /^Settings, Damaged/],
    ['RemovedProfiles', 'Zoe', /^Zoe/],
    ['BecomeTeacher', 'Become a teacher?', /^Become a teacher/],
    ['AccountRows', /^This deletes your account/, 'Delete account'],
    ['StartingPoint', 'Starting point', /^Starting point for Max/],
    ['ErrorLogRow', 'Error log', /^Error log/],
    go('AdultHome', {}),
    ['PupilMenu', 'Lia', 'Manage Lia'],
    ['PupilMenu', /keeps every game/, 'Manage Lia', 'Take out of the class'],
    ['PupilMenu', /^This deletes/, 'Manage Lia', 'Delete profile and all games'],
    go('AddChild', {}),
    [null, UNSAVED, type(NICKNAME, 'Ash'), backFromScreen],
    go('JoinChild', { pupilId: 'lia' }),
    [null, UNSAVED, type('Class code', 'ABC'), backFromScreen],
  ],
  'a report': [
    ...REPORT,
    ['PrintButton', 'Print', 'Print'],
    [null, 'Starting point', 'Set the starting point'],
    ['PupilMenu', NICKNAME, MANAGE, 'Rename'],
    ['PupilMenu', /can then play/, MANAGE, 'Add to this device'],
    ['PupilMenu', /^The parent loses/, MANAGE, 'Undo the parent’s link'],
  ],
  'a class': [
    ...CLASS,
    ['CodeCard', 'Replace the code?', 'New code'],
    ['ClassScreen', 'Print', 'Print'],
    ['ClassMenu', 'Oak', 'More'],
    ['ClassMenu', /^Each pupil gets/, 'More', 'Add class to this device'],
    ['ClassMenu', 'Class name', 'More', 'Rename class'],
    ['ClassMenu', /^Nobody can join/, 'More', 'End the code'],
    ['ClassMenu', /^This deletes the class/, 'More', 'Delete class'],
    ['MovePupils', 'Who moves?', 'More', 'Move pupils'],
    () => classes.pop(),
    ['MovePupils', /^This is your only class/, 'More', 'Move pupils'],
    ['StartingPoints', 'Set starting points', 'More', 'Set starting points'],
    ['StartingPoints', 'Set starting points', ...TO_SKILL, backFrom('Level 1'), 'Untick everyone'],
    () => act(() => void players.add({ nickname: 'Lia', avatarId: 'owl', enrolment })),
    ['ClassMenu', /^Its 1 profile leaves/, 'More', 'Take class off this device'],
  ],
  'a teacher’s other screens': [
    ...TASK,
    ['TaskEditor', /^This deletes the task/, 'Delete task'],
    type('Title', 'Halves'),
    ['useLeaveQuestion', UNSAVED, backFromScreen],
    ['TaskEditor', 'This task was deleted', 'Save task', refuse('denied')],
    () => expect(screen.getByDisplayValue('Halves')).toBeOnTheScreen(),
    go('AdultHome', {}),
    ['TeacherHome', 'New class', 'New class'],
    go('GrownUpSettings', {}),
    ['GrownUpSettings', /^This deletes the class/, 'Delete Oak'],
  ],
};

test.each(Object.entries(WALKS))(
  'Back closes each dialog of %s, and does no more',
  async (_, walk) => {
    const state = () => ({
      screen: inFront(),
      dialogs: dialogs(),
      players: players.getState(),
      requests: [...requests],
    });
    for (const row of walk) {
      if (!Array.isArray(row)) {
        await take(row);
        continue;
      }
      const [, words, ...steps] = row;
      const before = state();
      await take(...steps, backFrom(words));
      expect({ words, ...state() }).toEqual({ words, ...before });
    }
  },
);

test('every dialog and menu step in the source has a row', () => {
  const DRAWS = /<(Menu)?Dialog(Page|Frame)?\b|<Modal\b|\bstep: [(<]/g;
  const drawn = readdirSync('src', { recursive: true })
    .filter((path) => path.endsWith('.tsx') && !/__tests__|\/(Menu)?Dialog\./.test(path))
    .flatMap((path) =>
      (readFileSync(`src/${path}`, 'utf8').match(DRAWS) ?? []).map(() => basename(path, '.tsx')),
    );
  const walked = Object.values(WALKS)
    .flat()
    .filter(Array.isArray)
    .flatMap(([file]) => file ?? []);
  expect(walked.sort()).toEqual(drawn.sort());
});

test.each([
  ['a new class', 'Class name', 'Create class', [as('teacher'), go('AdultHome', {}), 'New class']],
  ['a class', 'Class name', 'Save', [...CLASS, 'More', 'Rename class']],
  ['a pupil', NICKNAME, 'Save', [...REPORT, MANAGE, 'Rename']],
])(
  'the name typed for %s outlasts Back and a failure, until it is discarded',
  async (_, field, save, steps) => {
    await take(...steps, type(field, 'Ash'), back, backFrom(UNSAVED));
    await take(save, back, refuse('offline'), shows(/You're offline/));
    expect(dialog().getByDisplayValue('Ash')).toBeOnTheScreen();
    const under = inFront();
    await take(back, 'Discard');
    expect([inFront(), dialogs(), requests]).toEqual([under, 0, []]);
  },
);

test('Back asks before it drops the pupils that are ticked', async () => {
  await take(...CLASS);
  for (const item of ['Move pupils', 'Set starting points']) {
    await take('More', item, 'Tick everyone', back, 'Keep editing', shows('Untick everyone'));
    await take(back, 'Discard');
    expect([inFront(), dialogs()]).toEqual(['Class', 0]);
  }
});

test('Back asks before it leaves a request unanswered, so its failure is seen', async () => {
  const SENDING = [
    ['New code', 'Replace the code'],
    ['More', 'Add class to this device', 'Add to this device'],
    ['More', 'Delete class', hold('Delete class')],
    [go('Report', { pupilId: 'ben' }), 'Set the starting point', 'Save'],
    [go('GrownUpSettings', {}), 'Delete account', hold('Delete account')],
  ];
  await take(...CLASS);
  for (const steps of SENDING) {
    await take(...steps, back, backFrom('Still working'));
    await take(back, refuse('offline'), shows(/You're offline/));
    await take(steps.at(-1), back, 'Close anyway');
    expect([dialogs(), requests.splice(0).length]).toEqual([0, 1]);
  }
});

if (ANDROID) {
  test('Back moves on from each reward’s moment, and only then leaves Results', async () => {
    await openApp('Lia');
    const unseen = [
      { kind: 'friend', id: 2 },
      { kind: 'outfit', id: 'party' },
    ];
    act(() => players.changeLedger(players.getState()[0].id, () => ({ unseen })));
    await startGame();
    await answer({ wrongly: true });
    await tap('Pause', 'Quit', 'Yes, quit');
    const seen = [];
    while (screen.queryByTestId('moment') && seen.length < 5) {
      seen.push(screen.getByTestId('moment').props['aria-label']);
      await pressBack();
    }
    expect([inFront(), seen.length]).toEqual(['Results', 2]);
    expect(players.getState()[0].profile.outfitId).toBeNull();
    await pressBack();
    expect(inFront()).toBe('Home');
  });

  test('the date picker, which takes Back itself, changes nothing and opens again', async () => {
    const { open } = NativeModules.RNCDatePicker;
    open.mockResolvedValue({ action: 'dismissedAction' });
    await take(...TASK, /^Due date/, /^Due date/);
    expect([inFront(), open.mock.calls.length]).toEqual(['TaskEditor', 2]);
    await pressBack();
    expect([inFront(), dialogs()]).toEqual(['Picker', 0]);
  });
}

test('a name that is half typed in a dialog outlasts the lock, but not Discard', async () => {
  const typed = () => screen.getByLabelText('Class name').props.value;
  await take(...CLASS, 'More', 'Rename class', type('Class name', 'El'));
  setAppState('background');
  jest.setSystemTime(Date.now() + 300_000);
  setAppState('active');
  await wait();
  expect(dialogs()).toBe(0);

  await take(...PIN, () => wait(500));
  expect(typed()).toBe('El');
  await take(back, shows(UNSAVED), 'Discard', 'More', 'Rename class');
  expect(typed()).toBe('Oak');
});
