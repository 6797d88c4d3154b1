const { AndroidConfig, withAndroidManifest, withPlugins } = require('expo/config-plugins');
const { withAndroidSourceFile } = require('./withAndroidSourceFile');

// Photos can exceed the 25 MB quota, after which Android stops backing up the records too.
const PHOTO_EXCLUSION = '<exclude domain="file" path="photos" />';

// Android 11 and older.
const FULL_BACKUP_CONTENT = {
    relativePath: 'main/res/xml/full_backup_content.xml',
    content: `<?xml version="1.0" encoding="utf-8"?>
<full-backup-content>
    ${PHOTO_EXCLUSION}
</full-backup-content>
`,
};

// Android 12 and newer. A device-to-device transfer has no rule, so it includes the photos.
const DATA_EXTRACTION_RULES = {
    relativePath: 'main/res/xml/data_extraction_rules.xml',
    content: `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
    <cloud-backup>
        ${PHOTO_EXCLUSION}
    </cloud-backup>
</data-extraction-rules>
`,
};

function withBackupAttributes(config) {
    return withAndroidManifest(config, (modConfig) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
        application.$['android:fullBackupContent'] = '@xml/full_backup_content';
        application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
        return modConfig;
    });
}

module.exports = function withAndroidBackupRules(config) {
    return withPlugins(config, [
        [withAndroidSourceFile, FULL_BACKUP_CONTENT],
        [withAndroidSourceFile, DATA_EXTRACTION_RULES],
        withBackupAttributes,
    ]);
};
