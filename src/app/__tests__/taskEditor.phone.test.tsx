import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Keyboard, KeyboardAvoidingView, NativeModules, ScrollView } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { TaskEditor } from '@/features/classroom';
import { Failure } from '@/services/errors';
import { ANDROID, pressBack, tap, wait } from '../../../test/phone/system';
import { sampleTask } from '../../../test/support/samples';
import { useBackButtons } from '../navigation/useBackButtons';

let mockServer;
jest.mock('@/services/accounts/adult', () => ({
  ...jest.requireActual('@/services/accounts/adult'),
  reachAsAdult: async () => mockServer,
}));

const at = (date, hour = 9) => new Date(2027, 0, date, hour).getTime();
jest.useFakeTimers({ now: at(11) });

const onBack = jest.fn();
const saved = (changes) => ({ ...sampleTask('teacher', 'oak', changes), id: 'bonds' });
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const always = (value) => (onValue) => (onValue(value), () => {});
let tellOfTask;

function App(props) {
  useBackButtons();
  return (
    <SafeAreaProvider initialMetrics={{ insets: { top: 0, right: 0, bottom: 0, left: 0 } }}>
      <TaskEditor classId="oak" onBack={onBack} {...props} />
    </SafeAreaProvider>
  );
}

async function open(props) {
  onBack.mockClear();
  mockServer = {
    watchRoster: () => always(['Lia', 'Omar'].map((id) => ({ id, nickname: id, avatarId: 'fox' }))),
    watchClasses: always([
      { id: 'oak', name: 'Oak', createdAt: 1 },
      { id: 'elm', name: 'Elm', createdAt: 2 },
    ]),
    watchTask: () => (onValue) => ((tellOfTask = onValue), () => {}),
    countFinished: async () => 0,
    saveTask: jest.fn(),
    editTask: jest.fn(),
  };
  render(<App {...props} />);
  await wait();
}

test('the native date picker takes the keyboard’s place, and its day is saved', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  const timestamp = at(20, 23);
  NativeModules.RNCDatePicker.open.mockResolvedValue({ action: 'dateSetAction', timestamp });
  await open();
  await tap(/^Due date, Monday/);
  if (!ANDROID)
    fireEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', {
      nativeEvent: { timestamp },
    });
  expect(dismiss).toHaveBeenCalled();

  await tap('Save task');
  expect(mockServer.saveTask.mock.calls).toMatchObject([
    [{ dueDate: '2027-01-20', dueAt: at(21, 0) - 1 }],
  ]);
});

test('with the keyboard open, Save stays above it and the first tap counts', async () => {
  await open();
  expect(screen.getByLabelText('Number of questions').props.inputMode).toBe('numeric');
  const lifted = within(screen.UNSAFE_getByType(KeyboardAvoidingView));
  const scroller = lifted.UNSAFE_getByType(ScrollView);
  expect(scroller.props.keyboardShouldPersistTaps).toBe('handled');
  expect(within(scroller).queryByLabelText('Save task')).toBeNull();

  type('Number of questions', '4');
  fireEvent.press(lifted.getByLabelText('Save task'));
  expect(within(scroller).getByText(/at least 5 questions/)).toBeOnTheScreen();
  type('Number of questions', '１２');
  await tap('Save task');
  expect(mockServer.saveTask.mock.calls).toMatchObject([[{ questionCount: 12 }]]);
});

if (ANDROID) {
  test('Back asks before typed text is lost, and Back again keeps it', async () => {
    await open();
    type('Title', 'Halves');
    await pressBack();
    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
    await pressBack();
    expect(screen.queryByText('Leave without saving?')).toBeNull();
    expect(screen.getByDisplayValue('Halves')).toBeOnTheScreen();
    expect(onBack).not.toHaveBeenCalled();
    await pressBack();
    await tap('Discard');
    expect(onBack).toHaveBeenCalledTimes(1);
  });
}

test.each([
  ['Multiply, level 3', 'Divide, level 3'],
  ['Friday quiz', 'Friday quiz'],
])('a saved task called “%s” becomes “%s” with its topic', async (title, after) => {
  await open({ task: saved({ title, operation: 'mul', level: 3 }) });
  await tap('Divide', 'Save task');
  expect(mockServer.editTask.mock.calls).toMatchObject([
    ['bonds', { title: after, operation: 'div' }],
  ]);
});

test('ticks outlast All pupils, and a copy leaves out pupils who have left', async () => {
  await open({ outline: { copy: saved({ assignees: ['Lia', 'Gone'] }) } });
  await tap('All pupils', 'All pupils', 'Selected pupils', 'Save task');
  expect(mockServer.saveTask.mock.calls).toMatchObject([[{ assignees: ['Lia'] }]]);
});

test('a copy for another class is for all of it, and is not locked', async () => {
  await open({ outline: { copy: saved({ assignees: ['Lia'], locked: true }) } });
  await tap('Elm', 'Save task');
  const [[copy]] = mockServer.saveTask.mock.calls;
  expect(copy).toMatchObject({ classId: 'elm', assignees: 'all', title: 'Number bonds' });
  expect(copy).not.toHaveProperty('locked');
});

test.each([
  ['locked', { ...saved(), locked: true }, 'This task has results'],
  ['deleted', null, 'This task was deleted'],
])('changes to a task that was %s meanwhile can be set as a new one', async (_, news, refusal) => {
  await open({ task: saved() });
  type('Number of questions', '20');
  mockServer.editTask.mockRejectedValue(new Failure('denied'));
  act(() => tellOfTask(news));
  await tap('Save task');
  expect(screen.getByText(refusal)).toBeOnTheScreen();
  expect(mockServer.saveTask).not.toHaveBeenCalled();

  mockServer.saveTask.mockRejectedValueOnce(new Failure('offline'));
  await tap('Set as a new task', 'Save task');
  const [[first], [retry]] = mockServer.saveTask.mock.calls;
  expect(first.id).not.toBe('bonds');
  expect(retry).toEqual({ ...first, questionCount: 20 });
  expect(onBack).toHaveBeenCalledTimes(1);
});
