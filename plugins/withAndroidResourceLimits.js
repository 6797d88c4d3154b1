const {
    AndroidConfig,
    withAndroidManifest,
    withGradleProperties,
    withPlugins,
} = require('expo/config-plugins');

// The default is 6 MB. A restore of the largest backup (64 MB) holds two revisions at once.
const DATABASE_SIZE_MB = 256;

function withDatabaseSize(config) {
    return withGradleProperties(config, (modConfig) => {
        modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
            modConfig.modResults,
            'AsyncStorage_db_size_in_MB',
            String(DATABASE_SIZE_MB),
        );
        return modConfig;
    });
}

// File.text() reads a whole backup into the Java heap.
function withLargeHeap(config) {
    return withAndroidManifest(config, (modConfig) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
        application.$['android:largeHeap'] = 'true';
        return modConfig;
    });
}

module.exports = function withAndroidResourceLimits(config) {
    return withPlugins(config, [withDatabaseSize, withLargeHeap]);
};
