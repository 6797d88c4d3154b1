import { EMPTY_COLLECTIONS } from '../../src/models/collections';
import { getButton, pressButtons, seedDatabase } from '../support/preview';
import type { Scene } from '../support/scene';

export const STARTUP_SCENES: Scene[] = [
    { name: 'disclaimer', createCollections: () => EMPTY_COLLECTIONS },
    {
        name: 'load-error',
        prepareStorage: (page) => seedDatabase(page, 'stanchion-records', { manifest: '{' }),
    },
    {
        name: 'save-error',
        navigate: async (page) => {
            await page.evaluate(() => {
                IDBObjectStore.prototype.put = () => {
                    throw new Error('Simulated IndexedDB write failure');
                };
            });
            await pressButtons(page, 'Add run', 'Increase fork LSC', 'Save');
            await getButton(page, 'Retry').waitFor();
        },
    },
];
