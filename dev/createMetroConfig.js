const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** Without `watchFolders`, Metro ignores edits outside `projectRoot`. */
module.exports = function createMetroConfig(projectRoot) {
  return { ...getDefaultConfig(projectRoot), watchFolders: [path.resolve(__dirname, '..')] };
};
