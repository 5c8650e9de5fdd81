import 'react-native-gesture-handler/jestSetup';
import { UIManager } from 'react-native';

// Hermes has no Buffer. On seeing one, @exodus/bytes would take Expo's TextDecoder for Node's.
const nodeBuffer = Buffer;
globalThis.Buffer = undefined;
jest.requireActual('@exodus/bytes/encoding.js');
globalThis.Buffer = nodeBuffer;

jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets/src/mock'),
  // An animation ends in its own time, so no test can wrap what follows from that in `act`.
  scheduleOnRN: (task, ...args) =>
    queueMicrotask(() => {
      jest.requireActual('@testing-library/react-native').act(() => void task(...args));
    }),
}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// react-native-screens checks that its native view is linked.
const { getViewManagerConfig } = UIManager;
UIManager.getViewManagerConfig = (name) => (name === 'RNSScreen' ? {} : getViewManagerConfig(name));
