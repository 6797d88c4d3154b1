import 'react-native-gesture-handler/jestSetup';

// Only native UI libraries are mocked. The app's own dependencies are injected as fakes.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () =>
    jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
    'react-native-safe-area-context',
    () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
    __esModule: true,
    ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

// FlashList's own jestSetup refers to an export that version 2.0.2 does not have.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
    measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

beforeEach(() => {
    jest.spyOn(console, 'warn').mockClear();
    jest.spyOn(console, 'error').mockClear();
});

afterEach(() => {
    expect(console.warn).not.toHaveBeenCalled();
    expect(console.error).not.toHaveBeenCalled();
});
