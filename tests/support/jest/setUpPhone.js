const { configure } = require('@testing-library/react-native');

configure({ asyncUtilTimeout: 10_000 });
