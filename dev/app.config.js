const rootConfig = require('../app.config');

// Only what the dev server needs. Native projects are generated from the root's configuration.
const { name, slug, scheme, version, userInterfaceStyle } = rootConfig;

module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  platforms: [...rootConfig.platforms, 'web'],
};
