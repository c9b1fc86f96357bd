const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');
const path = require('node:path');

const INTERNET_PERMISSION = 'android.permission.INTERNET';

/** Gradle merges this manifest into release builds only, so debug builds still reach Metro. */
const RELEASE_MANIFEST = {
  manifest: {
    $: {
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'xmlns:tools': 'http://schemas.android.com/tools',
    },
    'uses-permission': [{ $: { 'android:name': INTERNET_PERMISSION, 'tools:node': 'remove' } }],
  },
};

function withoutReleaseInternet(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const manifestPath = path.join(
        modConfig.modRequest.platformProjectRoot,
        'app/src/release/AndroidManifest.xml',
      );
      await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, RELEASE_MANIFEST);
      return modConfig;
    },
  ]);
}

/** A right-to-left system language would otherwise mirror H, M and S, but not the digits. */
function withLeftToRightLayout(config) {
  return withAndroidManifest(config, (modConfig) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults).$[
      'android:supportsRtl'
    ] = 'false';
    return modConfig;
  });
}

module.exports = function withAndroidManifests(config) {
  return withLeftToRightLayout(withoutReleaseInternet(config));
};
