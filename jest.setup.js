// Only the mocks that libraries publish belong here. The app's own modules are never mocked: tests
// pass a fake platform instead.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

afterEach(() => {
  const { takeTableScans } = require('./src/testing/tableScans');
  // A query that has to read a whole table belongs in WHOLE_TABLE_QUERIES there.
  expect(takeTableScans()).toEqual([]);
});
