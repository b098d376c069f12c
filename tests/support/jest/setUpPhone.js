const { configure } = require('@testing-library/react-native');

const { WAIT_TIMEOUT_MS } = require('../waitUntil');

configure({ asyncUtilTimeout: WAIT_TIMEOUT_MS });

// React captures a stack trace for each element, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;
