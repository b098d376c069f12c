import { Platform } from 'react-native';

/** Declares tests only on one preset, so that the other does not report them as skipped. */
export function describePlatform(platform: 'ios' | 'android', declareTests: () => void) {
  if (Platform.OS === platform) describe(platform, declareTests);
}
