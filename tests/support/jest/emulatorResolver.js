/**
 * Gives Firestore its browser build, which listens over WebChannel as the phones do. The Node build
 * uses gRPC, where the emulator fails a commit while any client's listen stream is being closed.
 */
module.exports = (request, options, resolveOthers = options.defaultResolver) =>
  request === '@firebase/firestore'
    ? options.defaultResolver(request, { ...options, conditions: ['browser', 'require'] })
    : resolveOthers(request, options);
