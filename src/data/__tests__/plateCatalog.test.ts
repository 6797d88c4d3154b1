/** @jest-environment node */
import '../../../scripts/plates/__tests__/restoreTextDecoder';

import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { compilePlates, PROJECT_DIRECTORY } from '../../../scripts/plates/plateSources';
import { BRACKETING_INTRODUCTION_PLATE_ID, SAG_INTRODUCTION_PLATE_ID } from '../../models/plate';
import { createRange } from '../../utils/arrays';
import { getPlate, PLATES } from '../plateCatalog';

const IMAGE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets/plates');
const REGISTRY_PATH = path.join(PROJECT_DIRECTORY, 'src/data/plateImages.generated.ts');
const EXPECTED_IDS = createRange(1, 230);

describe('the plate catalogue', () => {
    it('has the ids 1 to 230 in ascending order', () => {
        expect(PLATES.map(({ id }) => id)).toEqual(EXPECTED_IDS);
    });

    it.each([
        [40, 'sag'],
        [55, 'damping'],
        [40, 'springs'],
        [25, 'tokens'],
        [40, 'bracketing'],
        [30, 'service'],
    ])('has %d plates in the category %s', (expectedCount, category) => {
        expect(PLATES.filter((plate) => plate.category === category)).toHaveLength(expectedCount);
    });

    it('has unique titles', () => {
        const titles = PLATES.map(({ title }) => title.toLowerCase());

        expect(titles.filter((title, index) => titles.indexOf(title) !== index)).toEqual([]);
    });

    it('equals the compiled sources', () => {
        const { plates, errors } = compilePlates();

        expect(errors).toEqual([]);
        expect(PLATES).toEqual(plates.map(({ plate }) => plate));
    });
});

describe('the plate images', () => {
    it('are one file per plate', () => {
        expect(readdirSync(IMAGE_DIRECTORY).sort()).toEqual(
            PLATES.map(({ image }) => image).sort(),
        );
    });

    it('are each registered under the id of their plate', () => {
        // Jest replaces image modules with a stub, so the test reads the registry's source.
        const matches = readFileSync(REGISTRY_PATH, 'utf8').matchAll(
            /(\d+): require\('.*\/assets\/plates\/(.+)'\)/g,
        );

        expect(Array.from(matches, ([, id, fileName]) => [Number(id), fileName])).toEqual(
            EXPECTED_IDS.map((id) => [id, `${id}.webp`]),
        );
    });

    it('total less than 3.5 MB', () => {
        const totalBytes = PLATES.reduce(
            (sum, { image }) => sum + statSync(path.join(IMAGE_DIRECTORY, image)).size,
            0,
        );

        expect(totalBytes).toBeLessThan(3_500_000);
    });
});

describe('getPlate', () => {
    it.each([
        [SAG_INTRODUCTION_PLATE_ID, 'What sag is'],
        [BRACKETING_INTRODUCTION_PLATE_ID, 'What bracketing is'],
    ])('resolves the introduction id %d to %j', (plateId, expectedTitle) => {
        expect(getPlate(plateId).title).toBe(expectedTitle);
    });

    it('throws for an unknown id', () => {
        expect(() => getPlate(231)).toThrow('plateId=231');
    });
});
