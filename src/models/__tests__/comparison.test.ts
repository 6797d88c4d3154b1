import {
    createComparison,
    filterDifferingRows,
    type Comparison,
    type ComparisonRow,
} from '../comparison';
import { updatePrefs } from '../operations/prefsOperations';
import { FORK_SPEC, NotebookFixture, updateAdjuster } from './notebookFixtures';

let notebook: NotebookFixture;
let runIds: string[];

beforeEach(() => {
    notebook = new NotebookFixture();
    runIds = [
        notebook.addRun(notebook.sessionId, {}, { overall: 3 }),
        notebook.addRun(notebook.sessionId, { 'fork.LSC': 10 }, { overall: 3 }),
        notebook.addRun(notebook.startSession(notebook.conditionId)),
    ];
});

function compareRuns(comparedRunIds = runIds): Comparison {
    return createComparison(notebook.collections, notebook.bikeId, comparedRunIds);
}

function findRow(rowKey: string): ComparisonRow | undefined {
    return compareRuns()
        .sections.flatMap(({ rows }) => rows)
        .find(({ key }) => key === rowKey);
}

describe('createComparison', () => {
    it('orders runs of different sessions oldest first, regardless of selection order', () => {
        const { columns } = compareRuns([...runIds].reverse());

        expect(columns.map(({ run }) => run.id)).toEqual(runIds);
    });

    it('lists all five ratings and every field of both ends', () => {
        const sections = compareRuns().sections.map(({ title, rows }) => [
            title,
            rows.map(({ label }) => label),
        ]);

        expect(Object.fromEntries(sections)).toEqual({
            Ratings: ['Traction', 'Support', 'Comfort', 'Bottom-out', 'Overall'],
            Fork: ['Pressure, psi', 'HSC', 'LSC', 'HSR', 'LSR', 'Tokens'],
            Shock: ['Pressure, psi', 'LSC', 'HSR', 'HBO', 'Tokens'],
        });
    });

    it('marks the cells that differ from the first column', () => {
        expect(findRow('fork.LSC')?.cells).toMatchObject([
            { text: '8', isDifferent: false },
            { text: '10', isDifferent: true },
            { text: '8', isDifferent: false },
        ]);
    });

    it('does not mark a pressure entered as 6.0 bar as different from 87 psi', () => {
        runIds.push(
            notebook.addRun(notebook.startSession(notebook.conditionId), {
                pressureFront: 87.0228,
            }),
        );

        expect(findRow('pressureFront')?.cells[3]).toMatchObject({
            text: '87',
            isDifferent: false,
        });
    });

    it('shows a missing rating as a dash', () => {
        expect(findRow('overall')?.cells.map(({ text }) => text)).toEqual(['3', '3', '–']);
    });

    it('shows pressures in the selected unit', () => {
        notebook.applyOperation(updatePrefs, { pressureUnit: 'bar' });

        expect(findRow('pressureFront')).toMatchObject({
            label: 'Pressure, bar',
            cells: runIds.map(() => ({ text: '6.0' })),
        });
    });

    it('flags a value above a lowered maxClicks', () => {
        notebook.editBike({ fork: updateAdjuster(FORK_SPEC, 'LSC', { maxClicks: 8 }) });

        expect(findRow('fork.LSC')?.cells.map(({ isFlagged }) => isFlagged)).toEqual([
            false,
            true,
            false,
        ]);
    });

    it('keeps the values of an adjuster that was disabled later', () => {
        notebook.editBike({ fork: updateAdjuster(FORK_SPEC, 'LSC', { isEnabled: false }) });

        expect(findRow('fork.LSC')?.cells.map(({ text }) => text)).toEqual(['8', '10', '8']);
    });

    it('has no shock section for a hardtail', () => {
        const { bikeId, sessionId } = notebook.addHardtail();
        const hardtailRunIds = [notebook.addRun(sessionId), notebook.addRun(sessionId)];

        const { sections } = createComparison(notebook.collections, bikeId, hardtailRunIds);

        expect(sections.map(({ title }) => title)).toEqual(['Ratings', 'Fork']);
    });
});

describe('filterDifferingRows', () => {
    it('removes equal rows and the sections that become empty', () => {
        const sections = filterDifferingRows(compareRuns().sections);

        expect(sections.map(({ rows }) => rows.map(({ key }) => key))).toEqual([
            ['overall'],
            ['fork.LSC'],
        ]);
    });
});
