import { expect, type Page } from '@playwright/test';
import { createLongContentCollections } from '../../test/fixtures/longContentCollections';
import { expectText, getButton, pressButtons, selectRuns } from '../support/preview';
import type { Scene } from '../support/scene';
import { BARE_BIKE, createBareBikeCollections, LONG_BIKE, TRAIL_BIKE } from './sceneData';

async function selectDocument(page: Page, bikeName: RegExp, documentName: RegExp) {
    await pressButtons(page, bikeName, 'Export');
    // A click during the opening animation would scroll the sheet's clipped container.
    await expect(getButton(page, /^Project brief/)).toBeInViewport();
    await getButton(page, documentName).dispatchEvent('click');
}

/** Drops the timer that an export awaits first, so that the export stays in progress. */
async function startStalledExport(page: Page, buttonName: RegExp) {
    await getButton(page, buttonName).evaluate((button: HTMLElement) => {
        const { setTimeout } = window;
        Object.assign(window, { setTimeout: () => 0 });
        button.click();
        Object.assign(window, { setTimeout });
    });
}

/** The preview shares a PDF with window.open. */
async function simulateSharingFailure(page: Page) {
    await page.evaluate(() => {
        window.open = () => {
            throw new Error('Simulated window.open failure');
        };
    });
}

export const EXPORT_SCENES: Scene[] = [
    { name: 'export', navigate: (page) => pressButtons(page, TRAIL_BIKE, 'Export') },
    {
        name: 'export-unavailable',
        createCollections: createBareBikeCollections,
        navigate: (page) => pressButtons(page, BARE_BIKE, 'Export'),
    },
    {
        name: 'export-choose-setup',
        navigate: (page) => selectDocument(page, TRAIL_BIKE, /^Setup card/),
    },
    {
        name: 'export-choose-setup-long',
        createCollections: createLongContentCollections,
        navigate: (page) => selectDocument(page, LONG_BIKE, /^Setup card/),
    },
    {
        name: 'export-choose-runs',
        navigate: async (page) => {
            await selectDocument(page, TRAIL_BIKE, /^Ride comparison/);
            await selectRuns(page, 1, 2, 3);
        },
    },
    {
        name: 'export-progress',
        navigate: async (page) => {
            await pressButtons(page, TRAIL_BIKE, 'Export');
            await startStalledExport(page, /^Project brief/);
            await expectText(page, 'Making the PDF…');
        },
    },
    {
        name: 'export-failure',
        navigate: async (page) => {
            await simulateSharingFailure(page);
            await selectDocument(page, TRAIL_BIKE, /^Project brief/);
            await expectText(page, 'Retry');
        },
    },
    { name: 'export-baseline', navigate: (page) => pressButtons(page, TRAIL_BIKE, /^Wet roots/) },
];
