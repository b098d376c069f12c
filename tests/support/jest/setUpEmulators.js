const { getEmulatorEnvironment, TEST_EMULATORS } = require('../../../dev/emulators/emulatorSets');
const { countCleanups, runCleanups } = require('../cleanup');
const { clearTimers } = require('./clearTimers');

Object.assign(process.env, getEmulatorEnvironment(TEST_EMULATORS));

for (const [name, value] of Object.entries(globalThis.nodeGlobals ?? {})) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}

// An emulator closes a keep-alive socket while Jest compiles a module, and the next request fails.
const fetchWithKeepAlive = globalThis.fetch;
globalThis.fetch = (resource, options) => {
  const headers = new Headers(options?.headers ?? resource.headers);
  headers.set('connection', 'close');
  return fetchWithKeepAlive(resource, { ...options, headers });
};

let fileCleanupCount = 0;

beforeEach(() => {
  fileCleanupCount = countCleanups();
  // Server updates arrive at any time, so they cannot be wrapped in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
afterEach(() => runCleanups(fileCleanupCount));
afterAll(async () => {
  await runCleanups();
  clearTimers();
});
