const { name, slug, version, orientation, userInterfaceStyle, backgroundColor } =
  require('../app.json').expo;

// Plugins and artwork are left out: they apply to native builds, which use the root's config.
module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  backgroundColor,
  platforms: ['ios', 'android', 'web'],
};
