const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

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
