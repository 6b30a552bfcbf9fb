const { expo } = require('../app.json');

// The development client is built from the root project, so icons and plugins do not apply here.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  experiments: expo.experiments,
  platforms: [...expo.platforms, 'web'],
};
