const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

// Skips the disposal of the heap, which can exceed the 500 ms that Jest gives a worker to exit.
// An open handle still prevents `beforeExit`, so Jest still reports it.
process.once('beforeExit', () => process.exit());

/** Keeps Node's network globals, which jest-expo replaces with stubs, for setUpEmulators.js. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.global.nodeGlobals = {
      fetch,
      Headers,
      Request,
      ReadableStream,
      URL,
      URLSearchParams,
      TextDecoder,
      structuredClone,
    };
  }
};
