const { configure } = require('@testing-library/react-native');

configure({ asyncUtilTimeout: 10_000 });

// React captures a stack trace for each element, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;
