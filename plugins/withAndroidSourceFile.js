const fs = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

/** Writes `content` to `relativePath` under android/app/src. Expo has no safe mod for a new file. */
function withAndroidSourceFile(config, { relativePath, content }) {
    return withDangerousMod(config, [
        'android',
        async (modConfig) => {
            const { platformProjectRoot } = modConfig.modRequest;
            const filePath = path.join(platformProjectRoot, 'app', 'src', relativePath);
            await fs.mkdir(path.dirname(filePath), { recursive: true });
            await fs.writeFile(filePath, content);
            return modConfig;
        },
    ]);
}

module.exports = { withAndroidSourceFile };
