const { readFileSync } = require('node:fs');
const path = require('node:path');

const MANIFEST_PATH = 'android/src/main/AndroidManifestNew.xml';

/**
 * Stops a build from an install that skipped `postinstall`. Unpatched, the library serves the
 * widget's image, amounts included, to every app on the phone.
 */
module.exports = function withWidgetPatchCheck(config) {
  const libraryDirectory = path.dirname(
    require.resolve('react-native-android-widget/package.json'),
  );
  if (readFileSync(path.join(libraryDirectory, MANIFEST_PATH), 'utf8').includes('<provider')) {
    throw new Error(
      `react-native-android-widget declares a content provider in ${MANIFEST_PATH}. Run "npx patch-package" to apply patches/.`,
    );
  }
  return config;
};
