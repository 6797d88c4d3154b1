import type { Page } from '@playwright/test';
import { BARE_BIKE, createBareBikeCollections } from './scenes/sceneData';
import { expectText, pressButtons, test } from './support/preview';
import { openScene } from './support/scene';

// At each of these times, the local day differs from the UTC day.
const TIME_ZONE_CASES = [
    {
        timezoneId: 'America/Los_Angeles',
        currentTime: '2027-02-01T07:30:00Z',
        expectedDay: '31 Jan',
    },
    { timezoneId: 'Pacific/Auckland', currentTime: '2027-01-31T11:30:00Z', expectedDay: '1 Feb' },
];

const EVENT_FORM_SCENE = {
    name: 'event-form',
    createCollections: createBareBikeCollections,
    navigate: (page: Page) => pressButtons(page, BARE_BIKE, 'Timeline', 'Add event'),
};

for (const { timezoneId, currentTime, expectedDay } of TIME_ZONE_CASES) {
    test.describe(timezoneId, () => {
        test.use({ timezoneId });

        test.beforeEach(async ({ page }) => {
            await page.clock.setSystemTime(currentTime);
            await openScene(page, EVENT_FORM_SCENE, { theme: 'dark' });
        });

        test('dates a new event with the local day', async ({ page }) => {
            await pressButtons(page, 'Save');
            await expectText(page, `Fork · ${expectedDay}`);
        });

        test('keeps the first day of a month in that month', async ({ page }) => {
            await pressButtons(page, /^Date/);
            await page.getByLabel('Date picker').fill('2026-03-01');
            await pressButtons(page, 'Save');
            await expectText(page, 'March 2026');
            await expectText(page, 'Fork · 1 Mar');
        });
    });
}
