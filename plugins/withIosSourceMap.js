const { withXcodeProject } = require('expo/config-plugins');

/**
 * Makes a release build write ios/main.jsbundle.map. Without SOURCEMAP_FILE, the Hermes compiler leaves the debug
 * information inside the bundle. Gradle writes a source map by default.
 */
module.exports = function withIosSourceMap(config) {
  return withXcodeProject(config, (modConfig) => {
    modConfig.modResults.addBuildProperty('SOURCEMAP_FILE', '"$(SRCROOT)/main.jsbundle.map"', 'Release');
    return modConfig;
  });
};
