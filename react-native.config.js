const { isCrashlyticsLinked } = require('./firebase.config');

const UNLINKED = { platforms: { android: null, ios: null } };

module.exports = {
  dependencies: isCrashlyticsLinked
    ? {}
    : { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED },
};
