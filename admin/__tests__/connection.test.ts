import { getProjectEnvironment } from '../connection';

it('selects the local emulators for a demo project', () => {
  expect(getProjectEnvironment('demo-showday', {})).toEqual({
    FIREBASE_AUTH_EMULATOR_HOST: '127.0.0.1:9099',
    FIRESTORE_EMULATOR_HOST: '127.0.0.1:8080',
    METADATA_SERVER_DETECTION: 'none',
  });
});

it('keeps a configured emulator host', () => {
  const environment = { FIRESTORE_EMULATOR_HOST: '127.0.0.1:8090' };
  expect(getProjectEnvironment('demo-showday', environment)).toMatchObject(environment);
});

it('sets no emulator host for a real project', () => {
  expect(getProjectEnvironment('acme', {})).toEqual({});
});

it('rejects a real project while an emulator host is set', () => {
  expect(() => getProjectEnvironment('acme', { FIRESTORE_EMULATOR_HOST: 'localhost' })).toThrow(
    'FIRESTORE_EMULATOR_HOST is set',
  );
});
