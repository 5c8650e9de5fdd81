const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// jschardet needs Node's zlib, except in the build that it exports under the `browser` condition.
config.resolver.unstable_conditionNames.push('browser');

module.exports = config;
