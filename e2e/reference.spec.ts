import { expect } from '@playwright/test';
import { getButton, openTab, pressButtons, test } from './support/preview';

test('keeps the plate list virtualised while a plate covers it', async ({ page }) => {
    await page.goto('/?sample');
    await openTab(page, 'Reference');
    await pressButtons(page, /^Plate 3 /, 'Next', 'Next', 'Back');
    await expect(getButton(page, /^Plate 3 /)).toBeInViewport();
    expect(await page.getByRole('button', { name: /^Plate / }).count()).toBeLessThan(30);
});
