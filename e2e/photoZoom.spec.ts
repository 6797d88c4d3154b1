import { expect, type Page } from '@playwright/test';
import { TIMELINE_SCENES } from './scenes/timelineScenes';
import { test } from './support/preview';
import { openScene } from './support/scene';

const PHOTO_SCENE = TIMELINE_SCENES.find(({ name }) => name === 'photo-full-screen')!;

async function expectPhotoBounds(page: Page, expectedBounds: { x: number; width: number }) {
    const photo = page.getByRole('img', { name: 'Attached photo' });
    await expect.poll(() => photo.boundingBox()).toMatchObject(expectedBounds);
}

test.describe('photo zoomed by a double tap', () => {
    test.beforeEach(async ({ page }) => {
        await openScene(page, PHOTO_SCENE, { theme: 'dark' });
        await page.mouse.dblclick(195, 450);
        await expectPhotoBounds(page, { x: -292.5, width: 975 });
    });

    test('pans no further than its edge', async ({ page }) => {
        await page.mouse.move(5, 450);
        await page.mouse.down();
        await page.mouse.move(385, 450, { steps: 20 });
        await expectPhotoBounds(page, { x: 0, width: 975 });
    });

    test('fits the screen after another double tap', async ({ page }) => {
        await page.mouse.dblclick(195, 450);
        await expectPhotoBounds(page, { x: 0, width: 390 });
    });
});
