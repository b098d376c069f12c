const { getEmulatorEnvironment, TEST_EMULATORS } = require('../../../dev/emulators/emulatorSets');

Object.assign(process.env, getEmulatorEnvironment(TEST_EMULATORS));

for (const [name, value] of Object.entries(globalThis.nodeGlobals ?? {})) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}

// An emulator closes a keep-alive socket while Jest compiles a module, and the next request fails.
const fetchWithKeepAlive = globalThis.fetch;
globalThis.fetch = (url, options) => {
  const headers = new Headers(options?.headers);
  headers.set('connection', 'close');
  return fetchWithKeepAlive(url, { ...options, headers });
};
