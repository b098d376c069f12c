import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

/** Raises AsyncStorage's total size on Android, which is 6 MB by default. */
const withAsyncStorageSize: ConfigPlugin<{ sizeMegabytes: number }> = (config, { sizeMegabytes }) =>
  withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeMegabytes),
    );
    return gradleConfig;
  });

export default withAsyncStorageSize;
