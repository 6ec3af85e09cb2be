const { hasFirebase } = require('./config/firebase');

const unlinked = { platforms: { ios: null, android: null } };

module.exports = {
  dependencies: {
    'react-native-background-actions': { platforms: { ios: null } },
    'react-native-watch-connectivity': { platforms: { android: null } },
    // Linked without its files, Firebase fails the native build.
    ...(!hasFirebase && { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked }),
  },
};
