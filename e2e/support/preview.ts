import { test as base, expect, type Locator, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import type { Collections } from '../../src/models/collections';
import { createAsyncStorageRepository } from '../../src/services/storage/asyncStorageRepository';
import { createFakeAsyncStorage } from '../../test/fakes/fakeAsyncStorage';

/** Playwright's `test`, which also fails on a console warning or error. */
export const test = base.extend<{ consoleGuard: void }>({
    consoleGuard: [
        async ({ page }, runTest) => {
            const messages: string[] = [];
            page.on('pageerror', (error) => messages.push(String(error)));
            page.on('console', (message) => {
                if (['warning', 'error'].includes(message.type())) {
                    messages.push(message.text());
                }
            });
            // Keeps a development server from reloading the page during the test.
            await page.routeWebSocket(/./, () => {});
            await runTest();
            expect(messages).toEqual([]);
        },
        { auto: true },
    ],
});

/** Writes raw entries to one of the preview's IndexedDB databases, before the app starts. */
export async function seedDatabase(
    page: Page,
    databaseName: string,
    entries: Record<string, string>,
) {
    await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
    await page.goto('/blank');
    await page.evaluate(
        ([name, values]) =>
            new Promise((resolve) => {
                const request = indexedDB.open(name);
                request.onupgradeneeded = () => request.result.createObjectStore('entries');
                request.onsuccess = () => {
                    const transaction = request.result.transaction('entries', 'readwrite');
                    for (const [key, value] of Object.entries(values)) {
                        transaction.objectStore('entries').put(value, key);
                    }
                    transaction.oncomplete = resolve;
                };
            }),
        [databaseName, entries] as const,
    );
}

export async function seedCollections(page: Page, collections: Collections) {
    const storage = createFakeAsyncStorage();
    await createAsyncStorageRepository(storage, randomUUID).commitChanges(collections);
    await seedDatabase(page, 'stanchion-records', storage.getPersistedEntries());
}

/** A string matches the whole accessible name. */
export function getButton(page: Page, name: string | RegExp): Locator {
    return page.getByRole('button', { name, exact: true }).first();
}

/** Waits for DoubleTapOverlay first, because Playwright scrolls when it retries a blocked click. */
async function clickControl(control: Locator) {
    await control.waitFor();
    await control
        .page()
        .waitForFunction(() => !document.querySelector('[data-testid=touch-blocker]'));
    await control.click();
}

export async function pressButtons(page: Page, ...names: (string | RegExp)[]) {
    for (const name of names) {
        await clickControl(getButton(page, name));
    }
}

export async function selectOption(page: Page, name: string | RegExp) {
    await clickControl(page.getByRole('radio', { name, exact: true }).first());
}

export async function fillFields(page: Page, textByLabel: Record<string, string>) {
    for (const [name, text] of Object.entries(textByLabel)) {
        const field = page.getByRole('textbox', { name, exact: true });
        await clickControl(field);
        await field.fill(text);
    }
}

export async function expectText(page: Page, text: string | RegExp) {
    await expect(
        page.getByText(text, { exact: true }).filter({ visible: true }).first(),
    ).toBeVisible();
}

export async function selectRuns(page: Page, ...runIndexes: number[]) {
    for (const runIndex of runIndexes) {
        await page
            .getByRole('checkbox', { name: new RegExp(`^Run ${runIndex} `) })
            .first()
            .click();
    }
}

export async function openTab(page: Page, name: string) {
    await page.getByRole('tab', { name }).click();
}
