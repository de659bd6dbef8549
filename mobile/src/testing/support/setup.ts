import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

import { PhoneFileReader, PhoneRequest } from './standIns/http';

const mockModule = (name, standIn) => ({ __esModule: true, ...jest.requireActual(name), ...standIn });

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@react-native-community/geolocation', () => require('./standIns/location').geolocationModule);
jest.mock('@react-native-community/netinfo', () => require('./standIns/netInfo').netInfoModule);
jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = { scheme: 'homenursing', extra: { apiUrl: require('./host').host.network.url } };
  return { __esModule: true, ...actual, default: { ...actual.default, expoConfig } };
});
jest.mock('expo-crypto', () => ({
  getRandomBytes: (count) => new Uint8Array(require('node:crypto').randomBytes(count)),
}));
jest.mock('expo-image-manipulator', () =>
  mockModule(
    'expo-image-manipulator/src/ImageManipulator.types',
    require('./standIns/pictures').imageManipulatorModule,
  ),
);
jest.mock('expo-image-picker', () => require('./standIns/pictures').imagePickerModule);
jest.mock('expo-location', () => mockModule('expo-location', require('./standIns/location').locationModule));
jest.mock('expo-notifications', () => require('./standIns/notifications').notificationsModule);
jest.mock('expo-secure-store', () =>
  mockModule('expo-secure-store', require('./standIns/secureStore').secureStoreModule),
);
jest.mock('expo-sqlite', () => require('./standIns/sqlite').sqliteModule);
jest.mock('expo-task-manager', () => require('./standIns/location').taskManagerModule);
jest.mock('react-native-maps', () => require('./standIns/maps').mapsModule);
// Empty, as Metro makes it in the app. The router's test helper would swap in the second.
jest.mock('react-native-reanimated', () => ({}));
jest.mock('react-native-reanimated/mock', () => ({}));
jest.mock(
  'react-native-svg/lib/commonjs/fabric/NativeSvgViewModule',
  () => require('./standIns/drawing').svgViewModule,
);
jest.mock('react-native-webrtc', () => require('./standIns/webrtc').webrtcModule);
jest.mock('socket.io-client', () => require('./standIns/socket').socketModule);

Object.assign(globalThis, {
  XMLHttpRequest: PhoneRequest,
  FileReader: PhoneFileReader,
  FormData: require('react-native/Libraries/Network/FormData').default,
});

configure({ asyncUtilTimeout: 15_000 });

// A real server answers when it will, so the app's updates can't all fall inside `act`.
const printError = console.error;
console.error = (message, ...details) => {
  if (!String(message).includes('not wrapped in act')) printError(message, ...details);
};
