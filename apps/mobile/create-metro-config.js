const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Shared by the release project root and dev/. NativeWind resolves its paths against the working directory. */
function createMetroConfig(projectRoot) {
  return withNativeWind(getDefaultConfig(projectRoot), {
    input: './global.css',
    configPath: require.resolve('./tailwind.config.ts'),
    // NativeWind's default of 14 would make spacing on a phone 14/16 of the preview's.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
