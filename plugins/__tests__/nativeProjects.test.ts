import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { dependencies } from '../../package.json';
import { getPhotoDirectory } from '../../src/services/device/directories';

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';
const INFO_PLIST = 'ios/Stanchion/Info.plist';
const PREBUILD_TIMEOUT_MS = 180_000;

let projectRoot: string;

function readProjectFile(relativePath: string) {
    return fs.readFileSync(path.join(projectRoot, relativePath), 'utf8');
}

function findLibraryManifests() {
    return Object.keys(dependencies)
        .map((packageName) => `node_modules/${packageName}/android/src/main/AndroidManifest.xml`)
        .filter((relativePath) => fs.existsSync(path.join(projectRoot, relativePath)));
}

function mergePermissions(manifestPaths: string[]) {
    const elements = manifestPaths.flatMap(
        (manifestPath) => readProjectFile(manifestPath).match(/<uses-permission[^>]*>/g) ?? [],
    );
    const getName = (element: string) => /android:name="([^"]+)"/.exec(element)?.[1];
    const removedNames = elements
        .filter((element) => element.includes('tools:node="remove"'))
        .map(getName);
    return [...new Set(elements.map(getName))].filter((name) => !removedNames.includes(name));
}

beforeAll(() => {
    projectRoot = fs.mkdtempSync(path.join(os.tmpdir(), 'stanchion-prebuild-'));
    for (const entry of ['app.json', 'package.json', 'plugins', 'assets/branding']) {
        fs.cpSync(path.join(REPOSITORY_ROOT, entry), path.join(projectRoot, entry), {
            recursive: true,
        });
    }
    fs.symlinkSync(
        path.join(REPOSITORY_ROOT, 'node_modules'),
        path.join(projectRoot, 'node_modules'),
        'junction',
    );
    execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
        cwd: projectRoot,
        env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
        stdio: 'pipe',
    });
}, PREBUILD_TIMEOUT_MS);

afterAll(() => fs.rmSync(projectRoot, { recursive: true }));

describe('the generated Android project', () => {
    it('requests only VIBRATE in a release build', () => {
        const permissions = mergePermissions([
            ...findLibraryManifests(),
            MAIN_MANIFEST,
            RELEASE_MANIFEST,
        ]);

        expect(permissions).toEqual(['android.permission.VIBRATE']);
    });

    it('keeps INTERNET in a debug build', () => {
        expect(mergePermissions([MAIN_MANIFEST])).toContain('android.permission.INTERNET');
    });

    it('raises the AsyncStorage database limit', () => {
        expect(readProjectFile('android/gradle.properties')).toMatch(
            /^AsyncStorage_db_size_in_MB=256$/m,
        );
    });

    it.each(['largeHeap', 'allowBackup'])('enables %s', (attributeName) => {
        expect(readProjectFile(MAIN_MANIFEST)).toContain(`android:${attributeName}="true"`);
    });

    it.each(['fullBackupContent', 'dataExtractionRules'])(
        'excludes the photo directory in %s',
        (attributeName) => {
            const resourcePattern = new RegExp(`android:${attributeName}="@(xml/\\w+)"`);
            const resourceName = resourcePattern.exec(readProjectFile(MAIN_MANIFEST))?.[1];

            expect(readProjectFile(`android/app/src/main/res/${resourceName}.xml`)).toContain(
                `<exclude domain="file" path="${getPhotoDirectory().name}" />`,
            );
        },
    );
});

describe('the generated iOS project', () => {
    it('includes AsyncStorage in the device backup', () => {
        expect(readProjectFile(INFO_PLIST)).toMatch(
            /<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/,
        );
    });

    it('declares no camera or microphone usage', () => {
        expect(readProjectFile(INFO_PLIST)).not.toMatch(/NS(Camera|Microphone)UsageDescription/);
    });
});
