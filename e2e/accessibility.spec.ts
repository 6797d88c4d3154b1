import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { SCENES } from './scenes';
import { test } from './support/preview';
import { openScene } from './support/scene';

const CONTROL_SELECTOR =
    'button, input, textarea, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab]';
const LARGE_TARGET_PATTERN = /^(Increase|Decrease) |^[\w-]+ \d of 5$|^(Save|Add run|New Session)$/;

// These rules concern keyboard scrolling in a browser, which a phone does not have.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];

async function findUndersizedControls(page: Page) {
    const controls = await page
        .locator(CONTROL_SELECTOR)
        .filter({ visible: true })
        .evaluateAll((elements) =>
            elements.map((element) => {
                const { width, height } = element.getBoundingClientRect();
                return {
                    name: element.ariaLabel ?? element.textContent,
                    size: Math.round(Math.min(width, height)),
                };
            }),
        );
    return controls.filter(({ name, size }) => size < (LARGE_TARGET_PATTERN.test(name) ? 56 : 44));
}

async function findAxeViolations(page: Page) {
    const { violations } = await new AxeBuilder({ page })
        .withTags(['wcag2a', 'wcag2aa', 'wcag21aa'])
        .disableRules(BROWSER_ONLY_RULES)
        .analyze();
    return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const scene of SCENES) {
    test.describe(scene.name, () => {
        for (const theme of ['dark', 'light'] as const) {
            test(`has no axe violation in the ${theme} theme`, async ({ page }) => {
                await openScene(page, scene, { theme });
                expect(await findAxeViolations(page)).toEqual([]);
            });
        }

        test('has no undersized control at 320 pt', async ({ page }) => {
            await page.setViewportSize({ width: 320, height: 640 });
            await openScene(page, scene, { theme: 'dark' });
            expect(await findUndersizedControls(page)).toEqual([]);
        });
    });
}
