import { SCENES } from './scenes';
import { expandViewport, scaleText } from './support/capture';
import { test } from './support/preview';
import { openScene } from './support/scene';

const VARIANTS = [
    { name: 'dark-390', theme: 'dark', fontScale: 1, width: 390, height: 844 },
    { name: 'light-390', theme: 'light', fontScale: 1, width: 390, height: 844 },
    { name: 'dark-320', theme: 'dark', fontScale: 1, width: 320, height: 640 },
    { name: 'light-430', theme: 'light', fontScale: 1, width: 430, height: 932 },
    { name: 'dark-large-text', theme: 'dark', fontScale: 2, width: 390, height: 844 },
] as const;

for (const { name, width, height, ...options } of VARIANTS) {
    test.describe(name, () => {
        test.use({ viewport: { width, height } });

        for (const scene of SCENES) {
            test(scene.name, async ({ page }) => {
                await openScene(page, scene, options);
                await scaleText(page, options.fontScale);
                await page.waitForTimeout(options.fontScale > 1 ? 600 : 0);
                await page.screenshot({ path: `screenshots/${name}/${scene.name}.png` });
                if (await expandViewport(page)) {
                    await scaleText(page, options.fontScale);
                    await page.screenshot({ path: `screenshots/${name}/full/${scene.name}.png` });
                }
            });
        }
    });
}
