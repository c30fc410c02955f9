const { name, slug, scheme, version, userInterfaceStyle, plugins } = require('../app.json').expo;

// Icons, permissions and the other native settings come from a build of the root project.
module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  plugins: plugins.filter(([plugin]) => plugin === 'expo-router'),
  web: { output: 'single', favicon: '../assets/favicon.png' },
};
