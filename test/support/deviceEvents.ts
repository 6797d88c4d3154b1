import { act } from '@testing-library/react-native';
import { AppState, BackHandler, type AppStateStatus } from 'react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';
import { create } from 'zustand';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

const backListeners = new Set<BackListener>();
const useKeyboardStore = create(() => ({ ...KeyboardController.state(), isVisible: false }));

jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_type, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
});
jest.mocked(useKeyboardState).mockImplementation(useKeyboardStore);

beforeEach(() => useKeyboardStore.setState({ isVisible: false }));

/** Calls the listeners as Android does: newest first, until one handles the event. */
export async function pressHardwareBack() {
    const event = { type: 'hardwareBackPress', timeStamp: Date.now() };
    await act(async () => [...backListeners].reverse().some((listener) => listener(event)));
}

export async function showKeyboard() {
    await act(async () => useKeyboardStore.setState({ isVisible: true }));
}

const appStateListeners = new Set<(status: AppStateStatus) => void>();

jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
});

export async function setAppState(status: AppStateStatus) {
    await act(async () => appStateListeners.forEach((listener) => listener(status)));
}
