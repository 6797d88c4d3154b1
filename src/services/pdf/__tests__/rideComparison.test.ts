import type { NotebookBuilder } from '../../../../dev/sample/notebookBuilder';
import { extractDocumentText } from '../../../../test/support/documentText';
import { createRideComparison } from '../rideComparison';
import {
    createContext,
    createTrailNotebook,
    REPLACEMENT_FORK,
    SHORT_RANGE_FORK,
} from './documentFixtures';

function createTwoRunNotebook() {
    const notebook = createTrailNotebook();
    const sessionId = notebook.builder.startSession(notebook.conditionId);
    notebook.builder.addRun(sessionId, {}, { overall: 3 });
    notebook.builder.addRun(
        sessionId,
        { pressureFront: 85, 'fork.LSC': 10 },
        { overall: 4, impression: 'Calmer hands' },
    );
    return notebook;
}

function compareAllRuns(builder: NotebookBuilder) {
    const { bikes, runs } = builder.collections;
    const runIds = runs.map(({ id }) => id);
    return createRideComparison(createContext(builder), bikes[0].id, runIds);
}

function getComparisonText(builder: NotebookBuilder) {
    return extractDocumentText(compareAllRuns(builder));
}

describe('ride comparison', () => {
    it.each([
        ['an unchanged field', 'Pressure, psi 195 195'],
        ['ratings', 'Overall 3 4'],
        ['change labels', 'Pressure F 87→85 psi LSC F 8→10'],
        ['the multi-change tag', 'Multi-change'],
        ['impressions', 'Calmer hands'],
    ])('shows %s', (_title, expectedText) => {
        expect(getComparisonText(createTwoRunNotebook().builder)).toContain(expectedText);
    });

    it('emphasizes only the values that differ from the first column', () => {
        const { html } = compareAllRuns(createTwoRunNotebook().builder);
        expect(html.match(/[^>]+(?=<\/strong>)/g)).toEqual(['4', '85', '10']);
    });

    it('names the condition of each run if the runs are from several sessions', () => {
        const { builder, bikeId } = createTwoRunNotebook();
        const conditionId = builder.addCondition(bikeId, 'Wet roots', { pressureFront: 80 });
        builder.addRun(builder.startSession(conditionId));
        expect(getComparisonText(builder)).toContain('Run 1 Baseline Wet roots · 9 Jan 2027');
    });

    it('flags values above a lowered maxClicks', () => {
        const { builder, saveFork } = createTwoRunNotebook();
        saveFork(SHORT_RANGE_FORK);
        expect(getComparisonText(builder)).toMatch(/LSC 8\* 10\* .* \* Above the adjuster/);
    });

    it('names the part that a run was recorded on', () => {
        const { builder, saveFork } = createTwoRunNotebook();
        saveFork(REPLACEMENT_FORK);
        expect(getComparisonText(builder)).toContain('Recorded on Fox 36 GRIP2');
    });
});
