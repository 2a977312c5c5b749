import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Keyboard, KeyboardAvoidingView, ScrollView } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AddPupilsScreen } from '@/features/classroom';
import { Failure } from '@/services/errors';
import { ANDROID, pressBack, tap, wait } from '../../../test/phone/system';
import { useBackButtons } from '../navigation/useBackButtons';

const mockAdd = jest.fn();
let mockRoster;
jest.mock('@/services/accounts/adult', () => ({
  ...jest.requireActual('@/services/accounts/adult'),
  callAsAdult: (_, input) => mockAdd(input),
  reachAsAdult: async () => ({
    call: async () => [{ pupilId: 'left', nickname: 'Niamh' }],
    watchRoster: () => (onValue) => ((mockRoster = onValue), () => {}),
  }),
}));
jest.useFakeTimers();

const LIST = 'First names or nicknames';
const leave = jest.fn();
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const classHas = (...names) => act(() => mockRoster(names.map((nickname) => ({ nickname }))));

function Form() {
  useBackButtons();
  return <AddPupilsScreen classId="oak" onBack={leave} />;
}

async function paste(list) {
  jest.clearAllMocks();
  const insets = { top: 44, right: 0, bottom: 34, left: 0 };
  render(
    <SafeAreaProvider initialMetrics={{ insets }}>
      <Form />
    </SafeAreaProvider>,
  );
  await wait();
  classHas('Ben');
  type(LIST, list);
}

test('each step’s button stays above the keyboard, which goes for the check', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await paste('Ava Price');
  expect(screen.getByLabelText(LIST).props).toMatchObject({ multiline: true, autoCorrect: false });
  for (const label of ['Check the names', 'Add 1 pupil']) {
    const above = within(screen.UNSAFE_getByType(KeyboardAvoidingView));
    expect(within(above.UNSAFE_getByType(ScrollView)).queryByLabelText(label)).toBeNull();
    fireEvent.press(above.getByLabelText(label));
    await wait();
  }
  expect(dismiss).toHaveBeenCalled();
  expect(leave).toHaveBeenCalledTimes(1);
});

test('only the checked nicknames are sent, and a removed pupil comes back', async () => {
  await paste('Mary Jane Page\nBen Hart\nOmar Ali\nNiamh Byrne');
  await tap('Check the names', 'Leave out Omar Ali');
  const field = 'Nickname for Mary Jane Page';
  fireEvent(screen.getByLabelText(field), 'focus');
  // The field, and so the keyboard, must outlast a name that the class has.
  type(field, 'Ben');
  type(field, 'Mary Jane');
  await tap('Add 2 pupils');
  expect(mockAdd.mock.calls).toMatchObject([
    [{ nicknames: ['Mary Jane'], returningIds: ['left'] }],
  ]);
  expect(JSON.stringify(mockAdd.mock.calls)).not.toMatch(/Page|Hart|Ali|Byrne/);
});

test('after a lost reply it sends the same request, or carries on as done', async () => {
  await paste('Ava\nNiamh');
  mockAdd
    .mockRejectedValueOnce(new Failure('offline'))
    .mockRejectedValueOnce(new Failure('offline'));
  await tap('Check the names', /^Bring Niamh back/, 'Add 2 pupils', 'Add 2 pupils');
  const [[first], [second]] = mockAdd.mock.calls;
  expect(second).toEqual({ ...first, nicknames: ['Ava', 'Niamh'] });

  classHas('Ava', 'Ben', 'Niamh');
  expect(screen.queryByText(/offline/)).toBeNull();
  await tap('Done');
  expect([mockAdd.mock.calls.length, leave.mock.calls.length]).toEqual([2, 1]);
});

if (ANDROID) {
  test('Back returns to the list with corrections kept, and then asks before leaving', async () => {
    await paste('Ava Price');
    await tap('Check the names');
    type('Nickname for Ava Price', 'Avie');
    await pressBack();
    await pressBack();
    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
    await pressBack();
    await tap('Check the names');
    expect(screen.getByDisplayValue('Avie')).toBeOnTheScreen();
    expect(leave).not.toHaveBeenCalled();
  });
}
