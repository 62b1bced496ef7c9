const { expo } = require('../app.json');

// Expo Go and the browser ignore the native settings, so only these are taken from the release config.
const { name, slug, version, scheme, orientation, userInterfaceStyle, experiments, extra } = expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  experiments,
  extra,
  platforms: ['ios', 'android', 'web'],
};
