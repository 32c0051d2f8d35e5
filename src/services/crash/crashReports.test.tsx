import { NativeModules } from 'react-native';
import { reportFailure, startCrashReports } from './crashReports';

const mockSdk = { getCrashlytics: jest.fn(), recordError: jest.fn() };
jest.mock('@react-native-firebase/crashlytics', () => mockSdk);

test('a build without Firebase never loads it', () => {
  startCrashReports();
  reportFailure(new Error('lost'));
  expect(mockSdk.getCrashlytics).not.toHaveBeenCalled();
});

test('a build with Firebase reports an error without its message', () => {
  NativeModules.NativeRNFBTurboCrashlytics = {};
  startCrashReports();
  reportFailure(new TypeError('weighs 74 kg'));
  const [[, reported]] = mockSdk.recordError.mock.calls;
  expect(reported).toBeInstanceOf(Error);
  expect(reported.name).toBe('TypeError');
  expect(reported.message + reported.stack).not.toContain('74 kg');
});
