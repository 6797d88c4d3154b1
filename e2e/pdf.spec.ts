import { expect, type Page } from '@playwright/test';
import { extractText } from 'unpdf';
import { DISCLAIMER } from '../src/models/disclaimer';
import { TRAIL_BIKE } from './scenes/sceneData';
import { createCaseDocuments, JAPANESE_TEXT, MARKUP_TEXT, PDF_CASES } from './support/pdfCases';
import { pressButtons, test } from './support/preview';
import { openScene } from './support/scene';

const FONT_RULES = {
    'the default font': 'body {}',
    'a wide font': 'body { font-family: "DejaVu Sans", Verdana }',
};

/** Prints `html` to a PDF and returns the text of each page. */
async function printPageTexts(page: Page, html: string) {
    await page.setContent(html);
    const pdf = await page.pdf({ preferCSSPageSize: true });
    const { text } = await extractText(new Uint8Array(pdf));
    return text.map((pageText) => pageText.normalize('NFKC').replace(/\s+/g, ' '));
}

/** Returns the text of every element that is larger than the space that pagination gave it. */
function findOverflowingElements(page: Page) {
    return page
        .locator('.page-content, .page-content :is(div, p), footer')
        .evaluateAll((elements) =>
            elements
                .filter((element) => {
                    const minHeight = parseFloat(getComputedStyle(element).minHeight);
                    const isTooTall = minHeight > 0 && element.clientHeight > minHeight;
                    const isFooterTooTall =
                        element.matches('footer') && element.scrollHeight > element.clientHeight;
                    return (
                        isTooTall || isFooterTooTall || element.scrollWidth > element.clientWidth
                    );
                })
                .map(({ textContent }) => textContent.slice(0, 80)),
        );
}

for (const caseName of Object.keys(PDF_CASES)) {
    test.describe(caseName, () => {
        for (const paperSize of ['A4', 'Letter'] as const) {
            test(`has the disclaimer and page number on every ${paperSize} page`, async ({
                page,
            }) => {
                for (const html of Object.values(createCaseDocuments(caseName, paperSize))) {
                    const pageTexts = await printPageTexts(page, html);
                    for (const [pageIndex, text] of pageTexts.entries()) {
                        expect(text).toContain(DISCLAIMER);
                        expect(text).toContain(`Page ${pageIndex + 1} of ${pageTexts.length}`);
                    }
                }
            });
        }

        for (const [fontName, content] of Object.entries(FONT_RULES)) {
            test(`overflows no page section in ${fontName}`, async ({ page }) => {
                for (const html of Object.values(createCaseDocuments(caseName))) {
                    await page.setContent(html);
                    await page.addStyleTag({ content });
                    expect(await findOverflowingElements(page)).toEqual([]);
                }
            });
        }
    });
}

test('prints all four columns of a comparison', async ({ page }) => {
    const [text] = await printPageTexts(page, createCaseDocuments('air suspension').comparison);
    expect(text).toMatch(/Run 1 .* Run 2 .* Run 3 .* Run 4 .* LSC 8 10 12 11 /);
});

test('prints all 100 sessions and 200 events of a long history', async ({ page }) => {
    const text = (await printPageTexts(page, createCaseDocuments('long history').brief)).join(' ');
    expect(text.match(/3 runs · 2 rated/g)).toHaveLength(100);
    expect(text.match(/Inspection \d+/g)).toHaveLength(200);
});

test('prints Japanese text', async ({ page }) => {
    const [text] = await printPageTexts(page, createCaseDocuments('Japanese text').runCard);
    expect(text).toContain(JAPANESE_TEXT);
});

test('prints markup in rider text literally', async ({ page }) => {
    for (const html of Object.values(createCaseDocuments('markup'))) {
        const [text] = await printPageTexts(page, html);
        expect(text).toContain(MARKUP_TEXT);
        await expect(page.locator('script')).toHaveCount(0);
    }
});

test('opens the exported document in a new tab of the preview', async ({ page }) => {
    await openScene(page, { name: 'garage' }, { theme: 'dark' });
    const popupPromise = page.waitForEvent('popup');
    await pressButtons(page, TRAIL_BIKE, 'Export', /^Project brief/);
    await expect(await popupPromise).toHaveTitle(/^Trail 29 · Project brief/);
});
