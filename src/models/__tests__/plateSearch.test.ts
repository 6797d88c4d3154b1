import { getPlate, PLATES } from '../../data/plateCatalog';
import type { Plate } from '../plate';
import { searchPlates } from '../plateSearch';

function searchIds(query: string, plates: readonly Plate[] = PLATES): number[] {
    return searchPlates(plates, query).map(({ id }) => id);
}

describe('searchPlates', () => {
    it.each(['', '  '])('returns every plate for %j', (query) => {
        expect(searchIds(query)).toHaveLength(230);
    });

    it.each([
        ['230', 230],
        ['Plate 230', 230],
        ['#230', 230],
        ['007', 7],
        [' 1 ', 1],
    ])('ranks the plate numbered %j first', (query, expectedId) => {
        expect(searchIds(query)[0]).toBe(expectedId);
    });

    it('lists a plate once if both its number and its text match', () => {
        expect(searchIds('1', [{ ...getPlate(1), title: '1 click' }])).toEqual([1]);
    });

    it.each([
        ['oring', 'Reading the o-ring'],
        ['O-Ring', 'Reading the o-ring'],
        ['o ring', 'Reading the o-ring'],
        ['o-rings', 'Reading the o-ring'],
        ['bottomout hydraulic', 'Hydraulic bottom-out'],
        ['low speed reb', 'Low-speed rebound'],
        ['eye-to-eye', 'Measuring eye to eye'],
        ['pre-load', 'What preload does'],
        ['pre load', 'What preload does'],
        ['lock out', 'Climb switches and lockouts'],
        ['tires', 'The tyre is a spring too'],
        ['millimeters', 'From millimetres to percent'],
        ['rebound dampening', 'What rebound damping controls'],
        ['Cavitátion', 'Cavitation and foam'],
        ['what is sag?', 'What sag is'],
    ])('for %j ranks %j in the first three', (query, expectedTitle) => {
        const titles = searchPlates(PLATES, query).map(({ title }) => title);

        expect(titles.slice(0, 3)).toContain(expectedTitle);
    });

    it.each(["shock's stroke", 'shock’s stroke', 'shocks stroke'])(
        'ignores the apostrophe style in %j',
        (query) => {
            expect(searchIds(query)[0]).toBe(15);
        },
    );

    it('finds the introduction to tokens for "spacer"', () => {
        expect(searchIds('spacer')).toContain(136);
    });

    it('ranks each plate first for its own title', () => {
        const outrankedPlates = PLATES.filter(({ id, title }) => searchIds(title)[0] !== id);

        expect(outrankedPlates.map(({ title }) => title)).toEqual([]);
    });

    it('ranks title matches before keyword matches, and those before body matches', () => {
        const plates = [
            { ...getPlate(1), body: 'A zebra.' },
            { ...getPlate(2), keywords: ['zebra'] },
            getPlate(3),
            { ...getPlate(4), title: 'The zebra' },
        ];

        expect(searchIds('zebra', plates)).toEqual([4, 2, 1]);
    });

    it('does not read a final double s as a plural', () => {
        const plates = [
            { ...getPlate(1), title: 'Lost travel' },
            { ...getPlate(2), title: 'Pressure loss' },
        ];

        expect(searchIds('loss', plates)).toEqual([2]);
    });

    it.each(['zzzz', 'sag zzzz', '99999', '(*', '-', '🚵'])('returns no plate for %j', (query) => {
        expect(searchIds(query)).toEqual([]);
    });
});
