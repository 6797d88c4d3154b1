import { expect, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { parseBackup } from '../src/services/backup/parseBackup';
import { HARDTAIL } from './scenes/sceneData';
import { chooseFile, choosePhoto, createCameraPhoto } from './support/files';
import { fillFields, getButton, openTab, pressButtons, test } from './support/preview';
import { openScene } from './support/scene';

async function downloadBackup(page: Page) {
    await openTab(page, 'Settings');
    const [download] = await Promise.all([
        page.waitForEvent('download'),
        pressButtons(page, /^Export backup/),
    ]);
    const path = await download.path();
    const { collections, photos } = parseBackup(await readFile(path, 'utf8'));
    return { path, content: { collections, photos } };
}

test.beforeEach(async ({ page }) => {
    await openScene(page, { name: 'garage' }, { theme: 'dark' });
    await pressButtons(page, HARDTAIL, 'Timeline', 'Add event');
    await fillFields(page, { Description: 'Öhlins seals → fitted' });
    await choosePhoto(page, await createCameraPhoto());
    await getButton(page, 'View photo').waitFor();
    await pressButtons(page, 'Save');
    await getButton(page, 'Add event').waitFor();
    await pressButtons(page, 'Back', 'Back');
});

test('restores every record and photo after all data is deleted', async ({ page }) => {
    const original = await downloadBackup(page);
    await pressButtons(page, 'Delete all data', 'Delete', 'I understand');

    await chooseFile(page, 'Restore from a backup', original.path);
    await pressButtons(page, 'Restore');
    await getButton(page, HARDTAIL).waitFor();
    await page.reload();

    expect((await downloadBackup(page)).content).toEqual(original.content);
    await openTab(page, 'Garage');
    await pressButtons(page, HARDTAIL, 'Timeline');
    await expect(page.getByAltText('Attached photo')).toHaveJSProperty('naturalWidth', 1_280);
});

test('exports a photo as a 1,280 px JPEG without EXIF data', async ({ page }) => {
    const [base64] = Object.values((await downloadBackup(page)).content.photos);
    const { format, width, exif } = await sharp(Buffer.from(base64, 'base64')).metadata();
    expect({ format, width, exif }).toEqual({ format: 'jpeg', width: 1_280, exif: undefined });
});
