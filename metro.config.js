const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const serverDirectory = path.join(__dirname, 'server', path.sep);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // The Rust build directory holds more files than the file watcher can follow.
    blockList: [new RegExp(`^${serverDirectory.replace(/\W/g, '\\$&')}`)],
  },
});
