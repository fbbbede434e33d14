const { name, slug, version, scheme, orientation, userInterfaceStyle, experiments } =
  require('../app.json').expo;

// No permission is blocked here: a phone needs INTERNET to reach Metro.
module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  experiments,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: require.resolve('../assets/icon.png') },
};
