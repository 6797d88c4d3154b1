import { expect } from '@playwright/test';
import { expectText, fillFields, getButton, pressButtons, test } from './support/preview';
import { saveAndRateRun, startFreshInstall, stepFields } from './support/riderSteps';

test('keeps a bike, its sag, a baseline and two runs after a reload', async ({ page }) => {
    await startFreshInstall(page);
    await pressButtons(page, 'Add your first bike');
    await fillFields(page, { Name: 'Trail 29', 'Front travel': '150', 'Shock stroke': '60' });
    await pressButtons(page, 'Save');

    await pressButtons(page, 'Sag');
    await fillFields(page, { 'Front measured': '37.5', 'Rear measured': '18' });
    await pressButtons(page, 'Save');

    await pressButtons(page, /^Set a baseline/);
    await fillFields(page, { 'Condition name': 'Dry rocky', 'Fork pressure': '87' });
    await stepFields(page, { 'fork LSC': 8 });
    await pressButtons(page, 'Save', 'New Session');
    await page.getByRole('dialog').getByRole('button', { name: 'Dry rocky' }).click();

    await pressButtons(page, 'Add run');
    await saveAndRateRun(page, 3);
    await pressButtons(page, 'Add run');
    await stepFields(page, { 'fork LSC': 2 });
    await saveAndRateRun(page, 4);

    await page.reload();
    await expectText(page, 'Trail 29 · Run 2');
    await pressButtons(page, /^Trail 29/);
    await expectText(page, '25.0%');
    await expectText(page, '30.0%');
    await expectText(page, '−5.0');
    await expect(getButton(page, /^Dry rocky.*Pressure 87.*LSC 8/)).toBeVisible();
    await expect(getButton(page, 'Run 1 Baseline Rated 3 of 5')).toBeVisible();
    await expect(getButton(page, 'Run 2 LSC F 8→10 Rated 4 of 5')).toBeVisible();
});

test.describe('?sample', () => {
    test('adds the sample bikes beside a bike that was entered before', async ({ page }) => {
        await startFreshInstall(page);
        await pressButtons(page, 'Add your first bike');
        await fillFields(page, { Name: 'Enduro' });
        await pressButtons(page, 'Save');
        await expect(getButton(page, 'New Session')).toBeVisible();

        await page.goto('/?sample');
        await expect(getButton(page, /^Enduro/)).toBeVisible();
        await expect(getButton(page, /^Trail 29/)).toBeVisible();
    });

    test('keeps an edit to a sample bike after a reload', async ({ page }) => {
        await page.goto('/?sample');
        await pressButtons(page, /^Park bike/, 'Edit bike');
        await fillFields(page, { Name: 'Downhill bike' });
        await pressButtons(page, 'Save');
        await expect(getButton(page, 'New Session')).toBeVisible();

        await page.reload();
        await expect(getButton(page, /^Downhill bike/)).toBeVisible();
        await expect(getButton(page, /^Park bike/)).toBeHidden();
    });
});
