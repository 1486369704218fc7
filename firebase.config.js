const androidFile = process.env.GOOGLE_SERVICES_JSON;
const iosFile = process.env.GOOGLE_SERVICE_INFO_PLIST;

if (Boolean(androidFile) !== Boolean(iosFile)) {
  throw new Error('Set both GOOGLE_SERVICES_JSON and GOOGLE_SERVICE_INFO_PLIST, or neither');
}

// Firebase's config plugins and its iOS build phase fail without these files.
module.exports = { androidFile, iosFile, isCrashlyticsLinked: Boolean(androidFile) };
