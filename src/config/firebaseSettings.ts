import { DEFAULT_FUNCTIONS_REGION } from '@/domain/api/callables';

export interface FirebaseSettings {
  firebaseOptions: { apiKey: string; projectId: string; appId: string };
  functionsRegion: string;
  forceLongPolling: boolean;
}

/** Throws an error that names each setting that is missing or invalid. */
export function readFirebaseSettings(): FirebaseSettings {
  // Expo inlines a variable only where the source spells out `process.env.EXPO_PUBLIC_…`.
  const requiredValues = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY?.trim() ?? '',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID?.trim() ?? '',
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID?.trim() ?? '',
  };
  const missingNames = Object.entries(requiredValues)
    .filter(([, value]) => value === '')
    .map(([name]) => name);
  if (missingNames.length > 0) {
    throw new Error(
      `Missing Firebase settings: ${missingNames.join(', ')}. ` +
        'Set them in .env (see .env.example) and build the app again.',
    );
  }

  const forceLongPolling = process.env.EXPO_PUBLIC_FORCE_LONG_POLLING?.trim() || 'false';
  if (forceLongPolling !== 'true' && forceLongPolling !== 'false') {
    throw new Error(`EXPO_PUBLIC_FORCE_LONG_POLLING (${forceLongPolling}) must be true or false`);
  }

  return {
    firebaseOptions: {
      apiKey: requiredValues.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: requiredValues.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: requiredValues.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    functionsRegion: process.env.EXPO_PUBLIC_FUNCTIONS_REGION?.trim() || DEFAULT_FUNCTIONS_REGION,
    forceLongPolling: forceLongPolling === 'true',
  };
}
