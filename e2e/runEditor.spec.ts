import { expect } from '@playwright/test';
import { getButton, pressButtons, test } from './support/preview';

test.beforeEach(async ({ page }) => {
    await page.goto('/?sample');
    await pressButtons(page, /^Open session/);
});

test('opens on the row that was changed last', async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    await pressButtons(page, 'Add run', 'Increase fork tokens', 'Save', 'Add run');
    await expect(getButton(page, 'Increase fork tokens')).toBeInViewport({ ratio: 1 });
});
