import type { Page } from '@playwright/test';

const MAX_CAPTURE_HEIGHT = 2_400;

/** Scales text as a phone does: by `fontScale`, up to each element's maxFontSizeMultiplier. */
export async function scaleText(page: Page, fontScale: number) {
    await page.evaluate((scale) => {
        // react-native-web does not forward the prop to the DOM, so it is read from the React fiber.
        function getMaxScale(element: Element) {
            let fiber = Object.entries(element).find(([key]) =>
                key.startsWith('__reactFiber'),
            )?.[1];
            while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) {
                fiber = fiber.return;
            }
            return fiber?.memoizedProps.maxFontSizeMultiplier ?? 1;
        }

        const selector = ':is(div[dir], span, h1, input, textarea):not([data-scaled])';
        const measurements = [...document.querySelectorAll<HTMLElement>(selector)].map(
            (element) => {
                const { fontSize, lineHeight } = getComputedStyle(element);
                return { element, fontSize, lineHeight };
            },
        );
        for (const { element, fontSize, lineHeight } of measurements) {
            const factor = Math.min(scale, getMaxScale(element));
            element.dataset.scaled = '';
            element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
            element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
        }
    }, fontScale);
}

/** Enlarges the viewport to fit the scrolling content. Returns false if nothing scrolls. */
export async function expandViewport(page: Page) {
    const hiddenHeight = await page.evaluate(() => {
        const scrollViews = [...document.querySelectorAll('div')].filter(
            (element) =>
                getComputedStyle(element).overflowY === 'auto' &&
                !element.closest('[aria-hidden=true]'),
        );
        return Math.max(
            0,
            ...scrollViews.map(({ scrollHeight, clientHeight }) => scrollHeight - clientHeight),
        );
    });
    if (hiddenHeight === 0) {
        return false;
    }
    const { width, height } = page.viewportSize()!;
    await page.setViewportSize({
        width,
        height: Math.min(height + hiddenHeight, MAX_CAPTURE_HEIGHT),
    });
    await page.waitForTimeout(400);
    return true;
}
