// Rarely, a listener on the Firestore emulator never receives a write that commits while it
// attaches. Each failed attempt is printed, so a flaky test stays visible.
jest.retryTimes(2, { logErrorsBeforeRetry: true });
