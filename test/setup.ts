import { BackHandler, InteractionManager } from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// React Navigation's stack reads this deprecated export on import. React Native warns only on the
// first read, so that read happens here, silently.
const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
void InteractionManager;
warnSpy.mockRestore();

let consoleSpies: jest.SpyInstance[] = [];

beforeEach(() => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation(() => ({ remove: jest.fn() }));
  jest.setSystemTime(new Date('2027-06-12T15:00:00Z'));
  consoleSpies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
});

// A test that logs a warning or an error fails.
afterEach(() => {
  const messages = consoleSpies.flatMap((spy) => spy.mock.calls.map((call) => String(call[0])));
  consoleSpies.forEach((spy) => spy.mockRestore());
  expect(messages).toEqual([]);
});
