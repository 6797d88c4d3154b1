import fs from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = path.join(__dirname, '../dist');
const BYTES_PER_MB = 1_000_000;
const ANDROID_SIZE_LIMIT_MB = 10;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test)\//;

interface PlatformExport {
    bundle: string;
    assets: { path: string }[];
}

interface ExportMetadata {
    fileMetadata: Record<'android' | 'ios', PlatformExport>;
}

function readExportedJson(relativePath: string): unknown {
    return JSON.parse(fs.readFileSync(path.join(EXPORT_DIRECTORY, relativePath), 'utf8'));
}

function checkSources({ bundle }: PlatformExport): void {
    const { sources } = readExportedJson(`${bundle}.map`) as { sources: string[] };
    const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
    if (developmentSources.length > 0) {
        throw new Error(`Development code in ${bundle}: sources=${developmentSources.join(', ')}`);
    }
}

function checkAndroidSize({ bundle, assets }: PlatformExport): void {
    const relativePaths = new Set([bundle, ...assets.map((asset) => asset.path)]);
    const sizeBytes = [...relativePaths]
        .map((relativePath) => fs.statSync(path.join(EXPORT_DIRECTORY, relativePath)).size)
        .reduce((total, size) => total + size);
    const sizeMb = sizeBytes / BYTES_PER_MB;

    console.log(`Android bundle and assets: ${sizeMb.toFixed(2)} of ${ANDROID_SIZE_LIMIT_MB} MB`);
    if (sizeMb > ANDROID_SIZE_LIMIT_MB) {
        throw new Error(`Android export exceeds ANDROID_SIZE_LIMIT_MB: sizeBytes=${sizeBytes}`);
    }
}

const { android, ios } = (readExportedJson('metadata.json') as ExportMetadata).fileMetadata;
checkSources(android);
checkSources(ios);
checkAndroidSize(android);
