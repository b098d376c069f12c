const resolveForEmulator = require('./emulatorResolver');
const resolveForPhone = require('./phoneResolver');

module.exports = (request, options) => resolveForEmulator(request, options, resolveForPhone);
