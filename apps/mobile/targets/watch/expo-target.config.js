/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'CardShowWatch',
  displayName: 'Card Show',
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  icon: '../../assets/icon.png',
  colors: { $accent: '#3F6FF3' },
  frameworks: ['SwiftUI', 'WatchConnectivity'],
};
