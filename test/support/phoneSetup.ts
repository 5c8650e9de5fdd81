import 'react-native-gesture-handler/jestSetup';

// Hermes has no Buffer. On seeing one, @exodus/bytes would take Expo's TextDecoder for Node's.
const nodeBuffer = Buffer;
globalThis.Buffer = undefined;
jest.requireActual('../../apps/mobile/src/device/textDecoder');
globalThis.Buffer = nodeBuffer;

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// FlashList's own Jest set-up swaps the list for an export that this version does not have.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(900),
    measureFirstChildLayout: box(900),
    measureItemLayout: box(100),
  };
});
