require('react-native-gesture-handler/jestSetup');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);

// scriptedServer.ts plays the other end of both.
jest.mock('axios', () => ({ request: jest.fn() }));
jest.mock('socket.io-client', () => ({ io: jest.fn() }));

// Its check for the native module would log an error in every test.
jest.mock('react-native-screens', () => ({
  ...jest.requireActual('react-native-screens'),
  enableScreens: () => {},
}));

// A real build takes these from its app config.
jest.mock('@/constants/configuration', () => ({
  WEB_APP_URL: 'https://school.example/app',
}));
