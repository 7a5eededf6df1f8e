const fs = require("node:fs/promises");
const path = require("node:path");
const { withDangerousMod } = require("expo/config-plugins");

// expo-image-picker needs WRITE_EXTERNAL_STORAGE to open the camera on Android 9 and older.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
  <uses-permission android:name="android.permission.ACCESS_NETWORK_STATE" tools:node="remove"/>
  <uses-permission android:name="android.permission.SYSTEM_ALERT_WINDOW" tools:node="remove"/>
  <uses-permission android:name="android.permission.WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="28" tools:node="replace"/>
</manifest>
`;

/**
 * Narrows the permissions of the Android release variant. The debug variant keeps network access,
 * which it needs to reach Metro; android.blockedPermissions would remove it from both.
 */
module.exports = function withReleasePermissions(config) {
  return withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const outputDirectory = path.join(
        modConfig.modRequest.platformProjectRoot,
        "app/src/release",
      );
      await fs.mkdir(outputDirectory, { recursive: true });
      await fs.writeFile(path.join(outputDirectory, "AndroidManifest.xml"), RELEASE_MANIFEST);
      return modConfig;
    },
  ]);
};
