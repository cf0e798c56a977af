const { expo } = require('../app.json');

// The dev entry is served to a development build of the root project, so it needs no native settings.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  scheme: expo.scheme,
  version: expo.version,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: [...expo.platforms, 'web'],
  web: { output: 'single' },
};
