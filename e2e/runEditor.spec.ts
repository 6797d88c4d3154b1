import { expect } from '@playwright/test';
import { expectText, getButton, pressButtons, test } from './support/preview';

test.beforeEach(async ({ page }) => {
    await page.goto('/?sample');
    await pressButtons(page, /^Open session/);
});

test('does not save a run on a double tap of Add run', async ({ page }) => {
    await getButton(page, 'Add run').dblclick({ delay: 40 });
    await expectText(page, 'No change from run 4');
    await pressButtons(page, 'Back');
    await expect(page.getByText('Run 5')).toHaveCount(0);
});

test('opens on the row that was changed last', async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    await pressButtons(page, 'Add run', 'Increase fork tokens', 'Save', 'Add run');
    await expect(getButton(page, 'Increase fork tokens')).toBeInViewport({ ratio: 1 });
});
