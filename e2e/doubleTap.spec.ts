import { expect, type Locator, type Page } from '@playwright/test';
import { expectText, getButton, openTab, pressButtons, test } from './support/preview';

const TAP_INTERVAL_MS = 150;

/** Taps `firstControl`, then the position of `secondControl`, which the first tap reveals. */
async function tapTwice(page: Page, firstControl: Locator, secondControl: Locator) {
    await firstControl.click({ trial: true });
    await page.clock.pauseAt(Date.now() + 600_000);
    await firstControl.click();
    await page.clock.runFor(TAP_INTERVAL_MS);
    await secondControl.click({ force: true });
    await page.clock.resume();
}

function getRadio(page: Page, name: string) {
    return page.getByRole('radio', { name });
}

test.beforeEach(async ({ page }) => {
    await page.clock.install();
    await page.goto('/?sample');
});

test.describe('the second tap of a double tap', () => {
    test('does not press the primary action of the next screen', async ({ page }) => {
        await tapTwice(page, getButton(page, 'Add run'), getButton(page, 'Save'));
        await pressButtons(page, 'Increase fork LSC');
        await expectText(page, '1 click more open than run 4');
    });

    test('does not press the content of the next screen', async ({ page }) => {
        await tapTwice(page, getButton(page, 'Add run'), getButton(page, 'Increase fork LSC'));
        await pressButtons(page, 'Increase fork LSC');
        await expectText(page, '1 click more open than run 4');
    });

    test('does not confirm a dialog that has just opened', async ({ page }) => {
        await openTab(page, 'Settings');
        await tapTwice(page, getButton(page, 'Delete all data'), getButton(page, 'Delete'));
        await pressButtons(page, 'Cancel');
        await openTab(page, 'Garage');
        await expectText(page, 'Trail 29 · Run 4');
    });

    test('does not press a control under a dialog that has just closed', async ({ page }) => {
        await pressButtons(page, /^Open session/, /^Run 2/, 'Promote to baseline');
        await tapTwice(page, getButton(page, 'Promote'), getRadio(page, 'Bottom-out 3 of 5'));
        // Commits run in order, so this one resolves after any that the second tap started.
        await getRadio(page, 'Traction 1 of 5').click();
        await expect(getRadio(page, 'Traction 1 of 5')).toBeChecked();
        await expect(getRadio(page, 'Bottom-out 4 of 5')).toBeChecked();
    });
});
