import { expect } from '@playwright/test';
import {
    expectText,
    fillFields,
    getButton,
    openTab,
    pressButtons,
    selectOption,
    selectRuns,
    test,
} from './support/preview';
import {
    disableAdjusters,
    openFirstBaseline,
    saveAndRateRun,
    startFreshInstall,
    stepFields,
} from './support/riderSteps';

test.beforeEach(({ page }) => startFreshInstall(page));

test('brackets a four-way fork over six runs', async ({ page }) => {
    test.slow();
    await pressButtons(page, 'Add your first bike');
    await fillFields(page, {
        Name: 'Trail 29',
        'Fork HSC max clicks': '8',
        'Fork LSC max clicks': '16',
        'Fork HSR max clicks': '8',
        'Fork LSR max clicks': '16',
    });
    await disableAdjusters(page, 'Fork Preload');
    await pressButtons(page, 'Save');

    await openFirstBaseline(page, 'Dry rocky');
    await fillFields(page, { 'Fork pressure': '87' });
    await stepFields(page, { 'fork HSC': 5, 'fork LSC': 8, 'fork HSR': 4, 'fork LSR': 7 });
    await pressButtons(page, 'Save and start session');

    const runs: { steps: Record<string, number>; overall: number }[] = [
        { steps: {}, overall: 3 },
        { steps: { 'fork LSC': 4 }, overall: 2 },
        { steps: { 'fork LSC': -2 }, overall: 4 },
        { steps: { 'fork LSR': 2 }, overall: 5 },
        { steps: { 'fork HSR': 1 }, overall: 3 },
        { steps: { 'fork HSR': -1, 'fork HSC': 1 }, overall: 4 },
    ];
    for (const { steps, overall } of runs) {
        await pressButtons(page, 'Add run');
        await stepFields(page, steps);
        await saveAndRateRun(page, overall);
    }
    await expectText(page, 'Multi-change');
    await selectOption(page, 'LSC F');
    await expect(page.getByRole('img', { name: 'Overall rating' })).toHaveAccessibleName(
        'Overall rating by LSC F. Run 1 at 8: 3. Run 2 at 12: 2. Run 3 at 10: 4.',
    );

    await pressButtons(page, 'Compare');
    await selectRuns(page, 1, 3, 4, 6);
    await pressButtons(page, 'Compare 4 runs');
    await expect(
        page.getByRole('group', { name: 'LSR: 7; 7; 9, differs; 9, differs' }),
    ).toBeVisible();

    await pressButtons(page, 'Back', 'Back', 'End session', 'End session');
    await expectText(page, 'HSC F 6→5');
    await expectText(page, 'LSC F 10→8');
    await expectText(page, 'LSR F 9→7');
});

test('logs a spring change and a custom dial on a coil shock', async ({ page }) => {
    await pressButtons(page, 'Add your first bike');
    await fillFields(page, { Name: 'Park bike' });
    await page
        .getByRole('radiogroup', { name: 'Shock spring' })
        .getByRole('radio', { name: 'Coil' })
        .click();
    await pressButtons(page, 'Add shock adjuster');
    await fillFields(page, {
        'Shock adjuster 6 name': 'Bottom-out',
        'Shock Bottom-out max clicks': '4',
    });
    await pressButtons(page, 'Save');

    await openFirstBaseline(page, 'Bike park');
    await selectOption(page, 'Shock');
    await expect(getButton(page, 'Increase shock pressure')).toBeHidden();
    await expect(getButton(page, 'Increase shock tokens')).toBeHidden();
    await fillFields(page, { 'Shock spring': '450' });
    await stepFields(page, { 'shock bottom-out': 2 });
    await pressButtons(page, 'Save and start session', 'Add run');

    await selectOption(page, 'Shock');
    await stepFields(page, { 'shock spring': 1 });
    await saveAndRateRun(page, 4);
    await expectText(page, 'Spring R 450→475 lb/in');

    await pressButtons(page, 'Add run');
    await stepFields(page, { 'shock bottom-out': 2 });
    await expect(getButton(page, 'Increase shock bottom-out')).toBeDisabled();
    await saveAndRateRun(page, 5);
    await expectText(page, 'Bottom-out R 2→4');

    await pressButtons(page, /^All ratings/);
    await pressButtons(page, 'Promote to baseline');
    await pressButtons(page, 'Promote');
    await expect(getButton(page, 'Same as the baseline')).toBeVisible();
});

test('shows only the front of a hardtail with one rebound dial', async ({ page }) => {
    const rearTexts = page.getByText(/rear|shock/i).filter({ visible: true });
    await pressButtons(page, 'Add your first bike');
    await selectOption(page, 'Hardtail');
    await fillFields(page, { Name: 'Winter bike', 'Front travel': '140' });
    await disableAdjusters(page, 'Fork HSC', 'Fork LSC', 'Fork HSR', 'Fork Preload');
    await pressButtons(page, 'Save', 'Sag');

    await fillFields(page, { 'Front measured': '29' });
    await expectText(page, '20.7%');
    await expect(rearTexts).toHaveCount(0);
    await pressButtons(page, 'Save');

    await openFirstBaseline(page, 'Winter mud');
    await fillFields(page, { 'Fork pressure': '78' });
    await stepFields(page, { 'fork LSR': 9 });
    await pressButtons(page, 'Save and start session', 'Add run');

    await expect(page.getByRole('button', { name: /^Increase/ })).toHaveCount(3);
    await stepFields(page, { 'fork LSR': 3 });
    await expectText(page, /^3 clicks more open/);
    await expect(rearTexts).toHaveCount(0);
    await saveAndRateRun(page, 4);
    await expectText(page, 'LSR F 9→12');
});

test('accepts decimal commas from a rider who uses bar', async ({ page }) => {
    await openTab(page, 'Settings');
    await selectOption(page, 'bar');
    await openTab(page, 'Garage');
    await pressButtons(page, 'Add your first bike');
    await fillFields(page, { Name: 'Enduro', 'Front travel': '150', 'Shock stroke': '62,5' });
    await pressButtons(page, 'Save', 'Sag');

    await fillFields(page, { 'Front measured': '37,5', 'Rear measured': '17,5' });
    await expectText(page, '−3.0');
    await pressButtons(page, 'Save');

    await openFirstBaseline(page, 'Wet roots');
    await fillFields(page, { 'Fork pressure': '27,6' });
    await expect(page.getByRole('alert')).toContainText('0 to 27.58 bar');
    await fillFields(page, { 'Fork pressure': '5,9' });
    await pressButtons(page, 'Save and start session', 'Add run');

    await stepFields(page, { 'fork pressure': 1 });
    await stepFields(page, { 'fork pressure': -1 });
    await saveAndRateRun(page, 3);
    await expectText(page, 'Baseline');

    await pressButtons(page, 'Add run');
    await fillFields(page, { 'Fork pressure': '5,75' });
    await saveAndRateRun(page, 4);
    await expectText(page, 'Pressure F 5.9→5.75 bar');
});
