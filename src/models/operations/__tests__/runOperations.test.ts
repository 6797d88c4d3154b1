import {
    createValues,
    FORK_SPEC,
    NotebookFixture,
    updateAdjuster,
} from '../../__tests__/notebookFixtures';
import { isMultiChange } from '../../run';
import { deleteRun, editRun } from '../runOperations';

let notebook: NotebookFixture;
let firstRunId: string;

beforeEach(() => {
    notebook = new NotebookFixture();
    firstRunId = notebook.addRun(notebook.sessionId, { 'fork.LSC': 10 });
});

describe('addRun', () => {
    it('stores run 1 as unrated, with its change from the baseline', () => {
        expect(notebook.collections.runs).toMatchObject([
            { index: 1, changedFields: ['fork.LSC'], ratings: null, ridden: false },
        ]);
    });

    it('compares a later run with the previous run', () => {
        const runId = notebook.addRun(notebook.sessionId, { pressureFront: 85 });

        expect(notebook.getRunDetails(runId).run).toMatchObject({
            index: 2,
            changedFields: ['pressureFront'],
        });
    });

    it('compares run 1 with the baseline as it was when the session started', () => {
        const sessionId = notebook.startSession(notebook.conditionId);
        notebook.editCondition({ values: createValues({ 'fork.LSC': 4 }) });

        notebook.addRun(sessionId, { 'fork.LSC': 4 });

        expect(notebook.getRunLabels(sessionId)).toEqual(['LSC F 8→4']);
    });

    it('tags only a run with more than one change as multi-change', () => {
        notebook.addRun(notebook.sessionId, { pressureFront: 85, 'fork.LSR': 7 });
        notebook.addRun(notebook.sessionId);

        expect(notebook.collections.runs.map(isMultiChange)).toEqual([false, true, false]);
    });

    it('keeps a prefilled value above a lowered maxClicks', () => {
        notebook.editBike({ fork: updateAdjuster(FORK_SPEC, 'LSC', { maxClicks: 6 }) });

        const runId = notebook.addRun(notebook.sessionId, { pressureFront: 85 });

        expect(notebook.getRunDetails(runId).setup.clicks['fork.LSC']).toBe(10);
    });
});

describe('editRun', () => {
    const values = createValues({ pressureFront: 85 });

    it('replaces the setup with a new record', () => {
        const previousSetupId = notebook.getRunDetails(firstRunId).setup.id;

        notebook.applyOperation(editRun, { runId: firstRunId, values });

        expect(notebook.getRunDetails(firstRunId).setup).toMatchObject(values);
        expect(notebook.collections.setups.map(({ id }) => id)).not.toContain(previousSetupId);
    });

    it('recomputes changedFields of the run and of the following run', () => {
        notebook.addRun(notebook.sessionId);

        notebook.applyOperation(editRun, { runId: firstRunId, values });

        expect(notebook.collections.runs.map(({ changedFields }) => changedFields)).toEqual([
            ['pressureFront'],
            ['pressureFront', 'fork.LSC'],
        ]);
    });

    it('keeps the index, creation time, ratings and impression', () => {
        const runId = notebook.addRun(notebook.sessionId, {}, { overall: 4, impression: 'Calm' });
        const { createdAt } = notebook.getRunDetails(runId).run;

        notebook.applyOperation(editRun, { runId, values });

        expect(notebook.getRunDetails(runId).run).toMatchObject({
            index: 2,
            createdAt,
            ratings: { overall: 4 },
            impression: 'Calm',
        });
    });
});

describe('deleteRun', () => {
    beforeEach(() => {
        notebook.addRun(notebook.sessionId, { pressureFront: 85 });
        notebook.applyOperation(deleteRun, firstRunId);
    });

    it('does not renumber the remaining and later runs', () => {
        notebook.addRun(notebook.sessionId);

        expect(notebook.collections.runs.map(({ index }) => index)).toEqual([2, 3]);
    });

    it('recomputes changedFields of the following run', () => {
        expect(notebook.collections.runs).toMatchObject([
            { changedFields: ['pressureFront', 'fork.LSC'] },
        ]);
    });
});
