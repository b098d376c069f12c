import { readFirebaseSettings } from '../firebaseSettings';

beforeEach(() => {
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-project',
    EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
    EXPO_PUBLIC_FUNCTIONS_REGION: '',
    EXPO_PUBLIC_FORCE_LONG_POLLING: '',
  });
});

test('applies the defaults when only the required settings are present', () => {
  expect(readFirebaseSettings()).toEqual({
    firebaseOptions: { apiKey: 'key', projectId: 'demo-project', appId: 'app' },
    functionsRegion: 'europe-west1',
    forceLongPolling: false,
  });
});

test('names every missing or blank setting', () => {
  delete process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  process.env.EXPO_PUBLIC_FIREBASE_APP_ID = ' ';

  expect(readFirebaseSettings).toThrow(
    'Missing Firebase settings: EXPO_PUBLIC_FIREBASE_API_KEY, EXPO_PUBLIC_FIREBASE_APP_ID.',
  );
});

test('reads the functions region', () => {
  process.env.EXPO_PUBLIC_FUNCTIONS_REGION = 'europe-west4';

  expect(readFirebaseSettings().functionsRegion).toBe('europe-west4');
});

test('reads forced long polling', () => {
  process.env.EXPO_PUBLIC_FORCE_LONG_POLLING = 'true';

  expect(readFirebaseSettings().forceLongPolling).toBe(true);
});

test('rejects a long polling value that is not a boolean', () => {
  process.env.EXPO_PUBLIC_FORCE_LONG_POLLING = 'yes';

  expect(readFirebaseSettings).toThrow(
    'EXPO_PUBLIC_FORCE_LONG_POLLING (yes) must be true or false',
  );
});
