import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Modal, Platform } from 'react-native';
import { faultsIn } from './faults';

export const ANDROID = Platform.OS === 'android';

// React Native's own stand-in forgets its listeners.
AppState.addEventListener.mockImplementation((_, listener) =>
  DeviceEventEmitter.addListener('appState', listener),
);

export function setAppState(state) {
  AppState.currentState = state;
  act(() => DeviceEventEmitter.emit('appState', state));
}

export async function setConnected(isConnected) {
  act(() => DeviceEventEmitter.emit('onNetworkStateChanged', { isConnected }));
  await wait();
}

export async function wait(ms = 0) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  expect(faultsIn(screen.UNSAFE_root)).toEqual([]);
}

export async function tap(...labels) {
  for (const label of labels) {
    fireEvent.press(screen.getByLabelText(label));
    await wait();
  }
}

export const dialogs = () => screen.UNSAFE_queryAllByType(Modal).length;

/** A Modal is a window of its own on Android. While one is open it gets Back, and BackHandler doesn't. */
export async function pressBack() {
  const dialog = screen.UNSAFE_queryAllByType(Modal).at(-1);
  if (dialog) fireEvent(dialog, 'requestClose');
  else act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await wait();
}
