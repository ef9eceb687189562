const {
  name,
  slug,
  version,
  platforms,
  orientation,
  userInterfaceStyle,
  experiments,
} = require('../app.config');

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  experiments,
  platforms: [...platforms, 'web'],
};
