const { GOOGLE_SERVICES_JSON: androidFile, GOOGLE_SERVICE_INFO_PLIST: iosFile } = process.env;

if (Boolean(androidFile) !== Boolean(iosFile)) {
  throw new Error('Set both GOOGLE_SERVICES_JSON and GOOGLE_SERVICE_INFO_PLIST, or neither');
}

// Firebase's config plugins and its iOS build phase fail without these files.
module.exports = { androidFile, iosFile, isCrashlyticsLinked: Boolean(androidFile) };
