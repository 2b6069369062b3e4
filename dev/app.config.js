const { expo } = require('../app.json');

/** The release configuration under its own identifier, with the browser as a platform and plain HTTP on the LAN. */
const config = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));

module.exports = {
  ...config,
  slug: 'lozana-dev',
  platforms: ['ios', 'android', 'web'],
  ios: { ...config.ios, bundleIdentifier: 'app.lozana.dev', infoPlist: {} },
  android: { ...config.android, package: 'app.lozana.dev' },
  web: { favicon: config.icon },
};
