jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

let consoleSpies: jest.SpyInstance[] = [];

beforeEach(() => {
  jest.setSystemTime(new Date('2027-06-12T15:00:00Z'));
  consoleSpies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
});

// A test that logs a warning or an error fails.
afterEach(() => {
  const messages = consoleSpies.flatMap((spy) => spy.mock.calls.map((call) => String(call[0])));
  consoleSpies.forEach((spy) => spy.mockRestore());
  expect(messages).toEqual([]);
});
