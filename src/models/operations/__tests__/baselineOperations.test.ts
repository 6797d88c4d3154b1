import {
    createValues,
    FORK_SPEC,
    matchRuleViolation,
    NotebookFixture,
    SHOCK_SPEC,
} from '../../__tests__/notebookFixtures';
import { getSuspension } from '../../queries/bikeQueries';
import { getSavedSetups } from '../../queries/setupQueries';
import { describeFormerParts } from '../../setup';
import { clearBaseline, deleteSavedSetup, promoteRun, setBaseline } from '../baselineOperations';
import { deleteRun } from '../runOperations';
import { endSession } from '../sessionOperations';

let notebook: NotebookFixture;

beforeEach(() => {
    notebook = new NotebookFixture();
});

describe('setBaseline', () => {
    it('restores a former baseline without copying it', () => {
        const formerBaseline = notebook.getBaseline();
        notebook.editCondition({ values: createValues({ pressureFront: 85 }) });

        notebook.applyOperation(setBaseline, {
            conditionId: notebook.conditionId,
            setupId: formerBaseline.id,
        });

        expect(notebook.getBaseline()).toBe(formerBaseline);
    });

    it("copies another condition's baseline", () => {
        const conditionId = notebook.addCondition(notebook.bikeId, 'Wet roots', {});

        notebook.applyOperation(setBaseline, { conditionId, setupId: notebook.getBaseline().id });

        expect(notebook.getBaseline(conditionId)).toMatchObject({
            ...createValues(),
            baselineConditionId: conditionId,
        });
    });

    it('rejects a setup of another bike', () => {
        const conditionId = notebook.addCondition(notebook.addHardtail().bikeId, 'Wet roots', {});
        const input = { conditionId, setupId: notebook.getBaseline().id };

        expect(() => notebook.applyOperation(setBaseline, input)).toThrow('another bike');
    });
});

describe('deleteSavedSetup', () => {
    it('is blocked for a current baseline, with the condition and both alternatives named', () => {
        expect(() => notebook.applyOperation(deleteSavedSetup, notebook.getBaseline().id)).toThrow(
            matchRuleViolation(/Dry rocky.*Pick another baseline or clear it/),
        );
    });

    it('deletes a baseline that was cleared', () => {
        const setupId = notebook.getBaseline().id;
        notebook.applyOperation(clearBaseline, notebook.conditionId);

        notebook.applyOperation(deleteSavedSetup, setupId);

        expect(getSavedSetups(notebook.collections, notebook.bikeId)).toEqual([]);
    });

    it('deletes a baseline that was replaced', () => {
        const setupId = notebook.getBaseline().id;
        notebook.editCondition({ values: createValues({ pressureFront: 85 }) });

        notebook.applyOperation(deleteSavedSetup, setupId);

        expect(getSavedSetups(notebook.collections, notebook.bikeId)).toMatchObject([
            { pressureFront: 85 },
        ]);
    });

    it("rejects a run's setup", () => {
        const { setup } = notebook.getRunDetails(notebook.addRun(notebook.sessionId));

        expect(() => notebook.applyOperation(deleteSavedSetup, setup.id)).toThrow(
            'not a current or former baseline',
        );
    });
});

describe('promoteRun', () => {
    let runId: string;

    beforeEach(() => {
        runId = notebook.addRun(notebook.sessionId, { 'fork.LSC': 10 });
    });

    it("sets the baseline to the run's values", () => {
        notebook.applyOperation(promoteRun, runId);

        expect(notebook.getBaseline()).toMatchObject(createValues({ 'fork.LSC': 10 }));
    });

    it('changes no label in the session', () => {
        notebook.applyOperation(promoteRun, runId);

        expect(notebook.getRunLabels()).toEqual(['LSC F 8→10']);
    });

    it('is allowed in a closed session', () => {
        notebook.applyOperation(endSession, notebook.sessionId);

        notebook.applyOperation(promoteRun, runId);

        expect(notebook.getBaseline().clicks['fork.LSC']).toBe(10);
    });

    it('creates a copy that remains after the run is deleted', () => {
        notebook.applyOperation(promoteRun, runId);

        notebook.applyOperation(deleteRun, runId);

        expect(notebook.getBaseline().clicks['fork.LSC']).toBe(10);
    });

    it('keeps the models that the run was recorded on', () => {
        notebook.editBike({
            fork: { ...FORK_SPEC, model: 'Lyrik' },
            shock: { ...SHOCK_SPEC, model: 'Vivid' },
        });

        notebook.applyOperation(promoteRun, runId);

        const suspension = getSuspension(notebook.collections, notebook.bikeId);
        expect(describeFormerParts(notebook.getBaseline(), suspension)).toBe(
            'Recorded on Fox 36 and Fox Float X',
        );
    });
});
