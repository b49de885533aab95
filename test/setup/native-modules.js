jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
// Selects WatermelonDB's Node dispatcher (better-sqlite3) instead of index.native.js.
jest.mock('@nozbe/watermelondb/adapters/sqlite/makeDispatcher/index.native.js', () =>
  jest.requireActual('@nozbe/watermelondb/adapters/sqlite/makeDispatcher/index.js'),
);
