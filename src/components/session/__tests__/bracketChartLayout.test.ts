import { createField, NotebookFixture } from '../../../models/__tests__/notebookFixtures';
import type { SetupField } from '../../../models/setupFields';
import {
    createBracketChartLayout,
    MARKER_RADIUS,
    PLOT,
    type BracketChartLayout,
} from '../bracketChartLayout';

const CHART_WIDTH = 256;
const CLICK_FIELD = createField('fork.LSC');

/** Lays out one run per value. A run without an entry in `overallRatings` is unrated. */
function createLayout(
    values: number[],
    overallRatings: (number | undefined)[],
    field: SetupField = CLICK_FIELD,
): BracketChartLayout {
    const notebook = new NotebookFixture();
    const points = values.map((value, index) => {
        const runId = notebook.addRun(
            notebook.sessionId,
            { [field.key]: value },
            { overall: overallRatings[index] },
        );
        return { run: notebook.getRunDetails(runId).run, value };
    });
    return createBracketChartLayout(field, points, CHART_WIDTH);
}

function getTextsLeftToRight(labels: BracketChartLayout['ticks']): string[] {
    return [...labels].sort((left, right) => left.x - right.x).map(({ text }) => text);
}

describe('createBracketChartLayout', () => {
    it('numbers one marker per rated run and orders them by value', () => {
        const { markers } = createLayout([8, 10, 9, 6], [3, 4, undefined, 2]);

        expect(getTextsLeftToRight(markers)).toEqual(['4', '1', '2']);
    });

    it('maps rating 1 to the bottom of the plot and rating 5 to the top', () => {
        expect(createLayout([8, 10], [1, 5]).markers.map(({ y }) => y)).toEqual([
            PLOT.bottom,
            PLOT.top,
        ]);
    });

    it('aligns a marker with the tick of its value', () => {
        const { markers, ticks } = createLayout([8, 10], [3, 4]);

        expect(ticks).toContainEqual({ x: markers[1]!.x, text: '10' });
    });

    it('merges the markers of runs with the same value and rating', () => {
        expect(createLayout([8, 8, 8], [3, 4, 3]).markers.map(({ text }) => text)).toEqual([
            '1,3',
            '2',
        ]);
    });

    it('marks the newest run as pending only while it is unrated', () => {
        expect(createLayout([8, 10], [3]).pendingRun?.text).toBe('Run 2');
        expect(createLayout([8, 10], [undefined, 3]).pendingRun).toBeNull();
    });

    it('adds ticks for the clicks between and next to the tried values', () => {
        expect(getTextsLeftToRight(createLayout([8, 10], []).ticks)).toEqual([
            '7',
            '8',
            '9',
            '10',
            '11',
        ]);
    });

    it.each([
        [0, ['0', '1']],
        [12, ['11', '12']],
    ])('adds no tick beyond the limit of %d clicks', (value, expectedTexts) => {
        expect(getTextsLeftToRight(createLayout([value], []).ticks)).toEqual(expectedTexts);
    });

    it('labels only the tried pressures, in the selected unit', () => {
        const { ticks } = createLayout([87, 85], [], createField('pressureFront', 'bar'));

        expect(getTextsLeftToRight(ticks)).toEqual(['5.86', '6.0']);
    });

    it('omits a tick that would overlap another', () => {
        const { ticks } = createLayout([80, 80.5, 120], [], createField('pressureFront'));

        expect(getTextsLeftToRight(ticks)).toEqual(['80', '120']);
    });

    it.each([
        ['a single value', [8]],
        ['both limits', [0, 12]],
        ['values above a lowered maxClicks', [16, 20]],
    ])('keeps the markers inside the plot for %s', (_description, values) => {
        const xCoordinates = createLayout(values, [3, 4]).markers.map(({ x }) => x);

        expect(xCoordinates).toHaveLength(values.length);
        expect(Math.min(...xCoordinates)).toBeGreaterThanOrEqual(PLOT.left + MARKER_RADIUS);
        expect(Math.max(...xCoordinates)).toBeLessThanOrEqual(CHART_WIDTH - MARKER_RADIUS);
    });
});
