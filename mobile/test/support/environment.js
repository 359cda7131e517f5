const { testEnvironment } = require('jest-expo/jest-preset');
const withPlainGlobals = require('../../../testing/plain-globals.cjs');

module.exports = withPlainGlobals(require(testEnvironment));
