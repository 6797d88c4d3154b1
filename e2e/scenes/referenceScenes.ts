import type { Page } from '@playwright/test';
import { fillFields, openTab, pressButtons } from '../support/preview';
import type { Scene } from '../support/scene';

async function searchReference(page: Page, query: string) {
    await openTab(page, 'Reference');
    await fillFields(page, { 'Search plates': query });
}

async function openPlate(page: Page, plateId: number) {
    await searchReference(page, String(plateId));
    await pressButtons(page, new RegExp(`^Plate ${plateId} `));
}

export const REFERENCE_SCENES: Scene[] = [
    { name: 'reference', navigate: (page) => openTab(page, 'Reference') },
    { name: 'reference-search', navigate: (page) => searchReference(page, 'spacer') },
    { name: 'reference-no-results', navigate: (page) => searchReference(page, 'unicycle') },
    { name: 'plate', navigate: (page) => openPlate(page, 3) },
    { name: 'plate-last', navigate: (page) => openPlate(page, 230) },
];
