import { act, fireEvent, render, screen } from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  Dimensions,
  KeyboardAvoidingView,
  NativeModules,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
} from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import {
  DayField,
  HardwareKeys,
  Keypad,
  Screen,
  Tiles,
  TopicPicker,
  Txt,
  offerSystemBack,
  useLeaveQuestion,
} from '..';
import { ANDROID, pressBack, tap, wait } from '../../../test/phone/system';

jest.useFakeTimers();

describe('the date picker', () => {
  const onChange = jest.fn();
  const { open } = NativeModules.RNCDatePicker;
  const at = (date, hour = 0) => new Date(2027, 0, date, hour).getTime();
  const field = (day) => (
    <DayField label="Due" day={day} earliest="2027-01-15" onChange={onChange} />
  );
  beforeEach(() => jest.clearAllMocks());

  if (ANDROID) {
    test.each([
      ['dateSetAction', [['2027-01-20']]],
      ['dismissedAction', []],
    ])(
      'opens once however often the form is drawn, and again after %s',
      async (action, changes) => {
        let close;
        open.mockImplementation(() => new Promise((resolve) => (close = resolve)));
        render(field('2027-01-18'));
        await tap(/^Due, Monday,? 18 January/);
        screen.rerender(field('2027-01-18'));
        expect(open.mock.calls).toMatchObject([[{ value: at(18), minimumDate: at(15) }]]);

        close({ action, timestamp: at(20, 23) });
        await wait();
        expect(onChange.mock.calls).toEqual(changes);
        await tap(/^Due/);
        expect(open).toHaveBeenCalledTimes(2);
      },
    );
  } else {
    const calendar = () => screen.UNSAFE_queryByType('RNDateTimePicker');

    test.each([
      [18, 15],
      [11, 11],
    ])(
      'shows the %sth as chosen, and stays open until its field is tapped',
      async (date, least) => {
        render(field(`2027-01-${date}`));
        await tap(/^Due, Monday/);
        expect(calendar().props).toMatchObject({ date: at(date), minimumDate: at(least) });
        fireEvent(calendar(), 'change', { nativeEvent: { timestamp: at(20, 23) } });
        expect(onChange.mock.calls).toEqual([['2027-01-20']]);
        await tap(/^Due/);
        expect(calendar()).toBeNull();
      },
    );
  }
});

describe('a hardware keyboard', () => {
  let keys;
  const input = () => screen.UNSAFE_getByType(TextInput);
  const enter = () => fireEvent(input(), 'submitEditing');
  beforeEach(() => {
    keys = [];
    render(<HardwareKeys onKey={(key) => keys.push(key.digit ?? key.type)} />);
  });

  test('types digits and deletes them, those from the keypad too, with no keyboard on screen', () => {
    let text = input().props.defaultValue ?? '';
    for (const key of '<40<x2') {
      text = key === '<' ? text.slice(0, -1) : text + key;
      fireEvent.changeText(input(), text);
    }
    expect(keys).toEqual(['delete', 4, 0, 'delete', 2]);
    expect(input().props).toMatchObject({ autoFocus: true, showSoftInputOnFocus: false });
  });

  test('submits once for a held Enter, and again for a fresh press', async () => {
    for (const gap of [500, ...Array(40).fill(50), 1000]) {
      enter();
      await wait(gap);
    }
    expect(keys).toEqual(['submit']);
    enter();
    expect(keys).toEqual(['submit', 'submit']);
  });
});

describe('a screen', () => {
  const insets = { top: 59, right: 21, bottom: 34, left: 47 };
  const frame = () => screen.UNSAFE_getByType(KeyboardAvoidingView).findByType(View);
  const styleOf = (element, prop = 'style') => StyleSheet.flatten(element.props[prop]);
  const draw = (footer) =>
    render(
      <SafeAreaProvider initialMetrics={{ insets }}>
        <Screen footer={footer} />
      </SafeAreaProvider>,
    );

  test('keeps its content and its footer clear of the notch and the home bar', () => {
    draw();
    expect(styleOf(frame())).toMatchObject({ paddingLeft: 47, paddingRight: 21 });
    expect(styleOf(frame()).paddingTop).toBeGreaterThanOrEqual(59);
    expect(
      styleOf(screen.UNSAFE_getByType(ScrollView), 'contentContainerStyle').paddingBottom,
    ).toBe(34);
    draw(<Txt>Save</Txt>);
    expect(styleOf(screen.UNSAFE_getByType(Txt).parent).paddingBottom).toBe(34);
  });

  test('makes room for the keyboard, and takes taps while it is up', async () => {
    draw(<Txt>Save</Txt>);
    const layout = { x: 0, y: 0, width: 390, height: 844 };
    fireEvent(frame(), 'layout', { persist() {}, nativeEvent: { layout } });
    const shown = ANDROID ? 'keyboardDidShow' : 'keyboardWillShow';
    act(() => DeviceEventEmitter.emit(shown, { endCoordinates: { screenY: 544, height: 300 } }));
    await wait();
    expect(styleOf(frame()).paddingBottom).toBe(300);
    expect(screen.UNSAFE_getByType(ScrollView).props.keyboardShouldPersistTaps).toBe('handled');
  });
});

test('large text grows and gets fewer columns, while the keys’ figures keep to their keys', () => {
  const scaleText = (fontScale) =>
    act(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } }));
  const columns = () => screen.UNSAFE_getAllByType(Tiles).map(({ props }) => props.columns);
  scaleText(1);
  render(<TopicPicker topic={{ operation: 'add', level: 1 }} onChange={() => {}} />);
  expect(columns()).toEqual([5, 3, 2]);
  scaleText(2);
  expect(columns()).toEqual([5, 2, 1]);
  expect(screen.getByText('12 + 7').props).toMatchObject({
    allowFontScaling: true,
    maxFontSizeMultiplier: 2,
  });

  render(<Keypad onKey={() => {}} />);
  expect(screen.getByText('Submit').props.allowFontScaling).toBe(false);
});

if (ANDROID) {
  test('Back leaves a clean form, and asks before it leaves a changed one', async () => {
    const onLeave = jest.fn();
    const Form = ({ unsaved }) => <View>{useLeaveQuestion(unsaved, onLeave).question}</View>;
    render(<Form unsaved={false} />);
    expect(offerSystemBack()).toBe(false);

    screen.rerender(<Form unsaved />);
    act(() => void offerSystemBack());
    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
    await pressBack();
    expect(screen.queryByText('Leave without saving?')).toBeNull();
    expect(onLeave).not.toHaveBeenCalled();

    act(() => void offerSystemBack());
    await tap('Discard');
    expect(onLeave).toHaveBeenCalledTimes(1);
  });
}
