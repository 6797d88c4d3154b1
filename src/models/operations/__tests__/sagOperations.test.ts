import { createValues, NotebookFixture } from '../../__tests__/notebookFixtures';
import { getSuspension } from '../../queries/bikeQueries';
import { clearBaseline, deleteSavedSetup } from '../baselineOperations';
import { deleteBike } from '../bikeOperations';
import { deleteCondition } from '../conditionOperations';
import { deleteRun, editRun } from '../runOperations';
import { addSagReading, deleteSagReading, type SagInput } from '../sagOperations';
import { deleteSession } from '../sessionOperations';

let notebook: NotebookFixture;

beforeEach(() => {
    notebook = new NotebookFixture();
});

function addReading(overrides: Partial<SagInput> = {}): void {
    notebook.applyOperation(addSagReading, {
        bikeId: notebook.bikeId,
        setupId: null,
        front: { measuredMm: 46, travelMm: 160 },
        rear: { measuredMm: 13, travelMm: 65 },
        ...overrides,
    });
}

describe('addSagReading', () => {
    it('stores the lengths, the rounded percentages and the time', () => {
        addReading();

        expect(notebook.collections.sagReadings).toMatchObject([
            {
                frontMeasuredMm: 46,
                frontTravelMm: 160,
                frontPct: 28.8,
                rearMeasuredMm: 13,
                rearStrokeMm: 65,
                rearPct: 20,
                takenAt: notebook.now.toISOString(),
            },
        ]);
    });

    it("does not overwrite the bike's travel and stroke", () => {
        const { components } = notebook.collections;

        addReading();

        expect(notebook.collections.components).toEqual(components);
    });

    it('stores travel and stroke on components that lack them', () => {
        const bikeId = notebook.addBike({ name: 'New bike' });

        addReading({ bikeId });

        expect(getSuspension(notebook.collections, bikeId)).toMatchObject({
            fork: { travelMm: 160 },
            shock: { travelMm: null, strokeMm: 65 },
        });
    });

    it('stores null rear fields for a hardtail', () => {
        addReading({ bikeId: notebook.addHardtail().bikeId, rear: null });

        expect(notebook.collections.sagReadings).toMatchObject([
            { rearMeasuredMm: null, rearStrokeMm: null, rearPct: null },
        ]);
    });

    it('rejects a rear measurement for a hardtail', () => {
        const { bikeId } = notebook.addHardtail();

        expect(() => addReading({ bikeId })).toThrow('hardtail');
    });

    it('rejects a reading for a deleted bike', () => {
        notebook.applyOperation(deleteBike, notebook.bikeId);

        expect(() => addReading()).toThrow(notebook.bikeId);
    });
});

describe('deleteSagReading', () => {
    it('removes only that reading', () => {
        addReading();
        addReading();
        const [deletedReading, keptReading] = notebook.collections.sagReadings;

        notebook.applyOperation(deleteSagReading, deletedReading!.id);

        expect(notebook.collections.sagReadings).toEqual([keptReading]);
    });
});

describe('a reading that links to a saved setup', () => {
    it('loses only its setupId when the setup is deleted', () => {
        const setupId = notebook.getBaseline().id;
        addReading({ setupId });
        notebook.applyOperation(clearBaseline, notebook.conditionId);

        notebook.applyOperation(deleteSavedSetup, setupId);

        expect(notebook.collections.sagReadings).toMatchObject([{ frontPct: 28.8, setupId: null }]);
    });
});

describe('a reading that links to a run', () => {
    let runId: string;
    let setupId: string;

    beforeEach(() => {
        runId = notebook.addRun(notebook.sessionId);
        setupId = notebook.getRunDetails(runId).setup.id;
        addReading({ setupId });
    });

    it.each([
        [
            'run is edited',
            () =>
                notebook.applyOperation(editRun, {
                    runId,
                    values: createValues({ 'fork.LSC': 9 }),
                }),
        ],
        ['run is deleted', () => notebook.applyOperation(deleteRun, runId)],
        ['session is deleted', () => notebook.applyOperation(deleteSession, notebook.sessionId)],
        [
            'condition is deleted',
            () => notebook.applyOperation(deleteCondition, notebook.conditionId),
        ],
    ])('loses only its setupId when the %s', (_description, removeSetup) => {
        removeSetup();

        expect(notebook.collections.sagReadings).toMatchObject([{ frontPct: 28.8, setupId: null }]);
    });

    it('keeps its setupId when the run is saved without a change', () => {
        notebook.applyOperation(editRun, { runId, values: createValues() });

        expect(notebook.collections.sagReadings).toMatchObject([{ setupId }]);
    });
});
