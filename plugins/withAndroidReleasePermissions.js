const { withAndroidSourceFile } = require('./withAndroidSourceFile');

const RELEASE_MANIFEST = `<?xml version="1.0" encoding="utf-8"?>
<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
    <uses-permission android:name="android.permission.ACCESS_NETWORK_STATE" tools:node="remove" />
    <uses-permission android:name="android.permission.SYSTEM_ALERT_WINDOW" tools:node="remove" />
</manifest>
`;

// android.blockedPermissions also applies to debug builds, which need these to reach Metro.
module.exports = function withAndroidReleasePermissions(config) {
    return withAndroidSourceFile(config, {
        relativePath: 'release/AndroidManifest.xml',
        content: RELEASE_MANIFEST,
    });
};
