const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withSentryConfig} = require('@sentry/react-native/metro');

const serverDirectory = path.join(__dirname, 'server', path.sep);
const escapedServerDirectory = serverDirectory.replace(/[^\w/]/g, '\\$&');

const config = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {blockList: [new RegExp(`^${escapedServerDirectory}`)]},
});

// Adds the debug ID that matches a crash report to its source map, and omits Sentry's browser-only modules.
module.exports = withSentryConfig(config, {
  enableSourceContextInDevelopment: false,
  optionsFile: false,
});
