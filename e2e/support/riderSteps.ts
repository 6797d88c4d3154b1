import { expect, type Page } from '@playwright/test';
import { fillFields, pressButtons, selectOption } from './preview';

export async function startFreshInstall(page: Page) {
    await page.goto('/');
    await pressButtons(page, 'I understand');
}

/** A negative count presses the decrement button. Names are as spoken, for example `fork LSC`. */
export async function stepFields(page: Page, stepCountByName: Record<string, number>) {
    for (const [name, stepCount] of Object.entries(stepCountByName)) {
        const label = `${stepCount > 0 ? 'Increase' : 'Decrease'} ${name}`;
        await pressButtons(page, ...Array<string>(Math.abs(stepCount)).fill(label));
    }
}

export async function disableAdjusters(page: Page, ...names: string[]) {
    for (const name of names) {
        await page.getByRole('switch', { name, exact: true }).uncheck();
    }
}

/** From Bike Detail of a bike without conditions, opens the baseline editor of a first session. */
export async function openFirstBaseline(page: Page, conditionName: string) {
    await pressButtons(page, 'New Session');
    await fillFields(page, { 'Condition name': conditionName });
}

export async function saveAndRateRun(page: Page, overall: number) {
    const name = `Overall ${overall} of 5`;
    await pressButtons(page, 'Save');
    await selectOption(page, name);
    await expect(page.getByRole('radio', { name })).toBeChecked();
}
