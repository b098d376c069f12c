const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveForWorklets = require('react-native-worklets/jest/resolver');

const PACKAGE_DIRECTORY = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/;

/** Firebase Auth is absent: it keeps its React Native build, which has AsyncStorage persistence. */
const NODE_PACKAGES = /^(firebase|@firebase\/(?!auth(\/|$))|@grpc|@?protobufjs|google-|@google-)/;

function getPackageName(request, basedir) {
  return request.startsWith('.') ? (PACKAGE_DIRECTORY.exec(basedir)?.[1] ?? '') : request;
}

function preferReactNativeField(manifest) {
  const entry = manifest['react-native'];
  return typeof entry === 'string' ? { ...manifest, main: entry } : manifest;
}

/** Resolves as Metro does, except for the packages that need Node's sockets to reach an emulator. */
module.exports = (request, options) => {
  if (NODE_PACKAGES.test(getPackageName(request, options.basedir))) {
    const conditions = ['node', 'require', 'default'];
    return options.defaultResolver(request, { ...options, conditions });
  }
  return resolveForWorklets(request, {
    ...options,
    packageFilter: preferReactNativeField,
    defaultResolver: (path, workletOptions) =>
      resolveForReactNative(path, { ...workletOptions, defaultResolver: options.defaultResolver }),
  });
};
