import { expect, type Page } from '@playwright/test';
import { TIMELINE_SCENES } from './scenes/timelineScenes';
import { test } from './support/preview';
import { openScene } from './support/scene';

const PHOTO_SCENE = TIMELINE_SCENES.find(({ name }) => name === 'photo-full-screen')!;
const PINCH_STEP_COUNT = 20;

async function expectPhotoBounds(page: Page, expectedBounds: { x?: number; width: number }) {
    const photo = page.getByRole('img', { name: 'Attached photo' });
    await expect.poll(() => photo.boundingBox()).toMatchObject(expectedBounds);
}

/** Moves two touch points horizontally, from `startDistance` to `endDistance` pixels apart. */
async function pinchPhoto(page: Page, startDistance: number, endDistance: number) {
    const session = await page.context().newCDPSession(page);
    for (let stepIndex = 0; stepIndex <= PINCH_STEP_COUNT; stepIndex += 1) {
        const distance =
            startDistance + ((endDistance - startDistance) * stepIndex) / PINCH_STEP_COUNT;
        await session.send('Input.dispatchTouchEvent', {
            type: stepIndex === 0 ? 'touchStart' : 'touchMove',
            touchPoints: [
                { x: 195 - distance / 2, y: 450 },
                { x: 195 + distance / 2, y: 450 },
            ],
        });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.describe('photo zoomed by a pinch', () => {
    test.use({ hasTouch: true });

    test.beforeEach(async ({ page }) => {
        await openScene(page, PHOTO_SCENE, { theme: 'dark' });
        await pinchPhoto(page, 20, 380);
    });

    test('stops at four times the screen width', async ({ page }) => {
        await expectPhotoBounds(page, { width: 1_560 });
    });

    test('fits the screen after a reverse pinch', async ({ page }) => {
        await pinchPhoto(page, 380, 20);
        await expectPhotoBounds(page, { x: 0, width: 390 });
    });
});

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
