import type { Page } from '@playwright/test';
import { createSampleCollections } from '../../dev/sample/sampleCollections';
import type { Collections } from '../../src/models/collections';
import { seedCollections } from './preview';

/** One screen in one state. Every scene is photographed and checked for accessibility. */
export interface Scene {
    name: string;
    /** Defaults to the sample garage. */
    createCollections?: (now: Date) => Collections;
    /** Runs after the collections are stored and before the app starts. */
    prepareStorage?: (page: Page) => Promise<void>;
    navigate?: (page: Page) => Promise<void>;
}

interface SceneOptions {
    theme: 'dark' | 'light';
    fontScale?: number;
}

const ANIMATION_DELAY_MS = 600;

export async function openScene(page: Page, scene: Scene, { theme, fontScale = 1 }: SceneOptions) {
    const collections = (scene.createCollections ?? createSampleCollections)(new Date());
    await seedCollections(page, { ...collections, prefs: { ...collections.prefs, theme } });
    await scene.prepareStorage?.(page);
    await page.goto(`/?fontScale=${fontScale}`);
    await page.getByRole('heading').first().waitFor();
    await scene.navigate?.(page);
    await page.waitForTimeout(ANIMATION_DELAY_MS);
}
