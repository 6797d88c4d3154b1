import type { Page } from '@playwright/test';
import { createSampleCollections } from '../../dev/sample/sampleCollections';
import { chooseFile } from '../support/files';
import { expectText, openTab, pressButtons, seedDatabase } from '../support/preview';
import type { Scene } from '../support/scene';
import { createEmptyCollections } from './sceneData';

const BACKUP_PATH = 'test/fixtures/backup-v1.json';

async function pressSettingsRow(page: Page, name: string | RegExp) {
    await openTab(page, 'Settings');
    await pressButtons(page, name);
}

function createPhotoPerRunCollections(now: Date) {
    const collections = createSampleCollections(now);
    return {
        ...collections,
        runs: collections.runs.map((run) => ({ ...run, photoUri: `${run.id}.jpg` })),
    };
}

const WITH_PHOTO_PER_RUN = {
    createCollections: createPhotoPerRunCollections,
    prepareStorage: (page: Page) => {
        const { runs } = createPhotoPerRunCollections(new Date());
        const entries = runs.map(({ photoUri }) => [photoUri, 'AAAA']);
        return seedDatabase(page, 'stanchion-photos', Object.fromEntries(entries));
    },
};

/** Every IndexedDB read after the first `completedCount` stays pending. */
async function suspendReads(page: Page, completedCount: number) {
    await page.evaluate((remainingCount) => {
        const { get } = IDBObjectStore.prototype;
        IDBObjectStore.prototype.get = function (key) {
            return remainingCount-- > 0 ? get.call(this, key) : ({} as IDBRequest);
        };
    }, completedCount);
}

/** The preview measures a photo by decoding it, so this sets the size of every photo. */
async function stubPhotoSize(page: Page, sizeBytes: number) {
    await page.evaluate((length) => {
        window.atob = () => ' '.repeat(length);
    }, sizeBytes);
}

export const SETTINGS_SCENES: Scene[] = [
    { name: 'settings', navigate: (page) => openTab(page, 'Settings') },
    { name: 'settings-about', navigate: (page) => pressSettingsRow(page, 'About') },
    {
        name: 'settings-license',
        navigate: async (page) => {
            await pressSettingsRow(page, 'About');
            await pressButtons(page, /^Plus Jakarta Sans/);
        },
    },
    { name: 'settings-delete-all', navigate: (page) => pressSettingsRow(page, 'Delete all data') },
    {
        name: 'backup-progress',
        ...WITH_PHOTO_PER_RUN,
        navigate: async (page) => {
            await suspendReads(page, 5);
            await pressSettingsRow(page, /^Export backup/);
            await expectText(page, /^5 of \d+ photos/);
        },
    },
    {
        name: 'backup-too-large',
        ...WITH_PHOTO_PER_RUN,
        navigate: async (page) => {
            await stubPhotoSize(page, 5_000_000);
            await pressSettingsRow(page, /^Export backup/);
            await expectText(page, 'Too large with photos');
        },
    },
    {
        name: 'backup-confirm-replace',
        navigate: async (page) => {
            await openTab(page, 'Settings');
            await chooseFile(page, /^Import backup/, BACKUP_PATH);
            await expectText(page, 'Restore this backup?');
        },
    },
    {
        name: 'backup-confirm-empty-garage',
        createCollections: createEmptyCollections,
        navigate: async (page) => {
            await chooseFile(page, 'Restore from a backup', BACKUP_PATH);
            await expectText(page, 'Restore this backup?');
        },
    },
    {
        name: 'backup-rejected',
        navigate: async (page) => {
            await openTab(page, 'Settings');
            await chooseFile(page, /^Import backup/, {
                name: 'truncated.json',
                mimeType: 'application/json',
                buffer: Buffer.from('{"appId":"stanchion",'),
            });
            await expectText(page, 'Can’t import this file');
        },
    },
];
