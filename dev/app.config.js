const { version } = require('../package.json');

// Expo CLI has no entry flag, so dev/ is a second project root with its own entry point.
module.exports = {
  name: 'Uptower',
  slug: 'uptower',
  scheme: 'uptower',
  version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
};
